/**
 * The image that `useShareCard` exports, mounted off screen. `children` is the picture between
 * the titles and the statistics. The card's size is fixed, so its text ignores the font scale.
 */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OverlayTheme } from '../../context/ThemeContext';
import AppIcon from '../../design-system/components/AppIcon';
import AppText from '../../design-system/components/AppText';
import { spacing } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';
import { createNumeralStyle } from '../../design-system/typography';
import useFormatter from '../../hooks/useFormatter';

export const SHARE_PICTURE_SIZE = { width: 360, height: 216 };

const CARD_SIZE = { width: 360, height: 450 };
const CARD_MARGIN = 20;
const MAX_LARGE_TITLE_LENGTH = 20;

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -4 * CARD_SIZE.width, pointerEvents: 'none' },
  card: { ...CARD_SIZE, backgroundColor: fixedColors.overlay },
  header: { flex: 1, padding: CARD_MARGIN, paddingBottom: spacing.dense },
  brand: { marginBottom: 'auto', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { marginLeft: 'auto' },
  picture: { ...SHARE_PICTURE_SIZE, overflow: 'hidden' },
  statistics: {
    height: 98,
    paddingHorizontal: CARD_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: { marginTop: 6, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  numeral: createNumeralStyle(32),
});

function CardText(textProps) {
  return <AppText allowFontScaling={false} numberOfLines={1} {...textProps} />;
}

function ShareCard({ date, title, subtitle, statistics, children, ref }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <OverlayTheme>
          <View style={styles.header}>
            <View style={styles.brand}>
              <AppIcon size={28} />
              <CardText variant="headline">{t('appName')}</CardText>
              <CardText variant="caption" color="onOverlayMuted" style={styles.date}>
                {formatDate(date)}
              </CardText>
            </View>
            <CardText
              adjustsFontSizeToFit
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title2' : 'title1'}
            >
              {title}
            </CardText>
            <CardText variant="label" color="onOverlayMuted">
              {subtitle}
            </CardText>
          </View>
          <View style={styles.picture}>{children}</View>
          <View style={styles.statistics}>
            {statistics.map(({ label, labelSuffix, value, unit, color }) => (
              <View key={label}>
                <CardText variant="caption" color="onOverlayMuted">
                  {label} {labelSuffix}
                </CardText>
                <View style={styles.value}>
                  <CardText color={color} style={styles.numeral}>
                    {value}
                  </CardText>
                  <CardText variant="captionStrong" color="onOverlayMuted">
                    {unit}
                  </CardText>
                </View>
              </View>
            ))}
          </View>
        </OverlayTheme>
      </View>
    </View>
  );
}

ShareCard.propTypes = {
  date: PropTypes.oneOfType([PropTypes.string, PropTypes.instanceOf(Date)]).isRequired,
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.node.isRequired,
  statistics: PropTypes.arrayOf(
    PropTypes.shape({
      label: PropTypes.string.isRequired,
      labelSuffix: PropTypes.node,
      value: PropTypes.oneOfType([PropTypes.string, PropTypes.number]).isRequired,
      unit: PropTypes.string,
      color: PropTypes.string,
    }),
  ).isRequired,
  children: PropTypes.node.isRequired,
  ref: PropTypes.shape({}).isRequired,
};

export default ShareCard;
