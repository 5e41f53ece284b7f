/** The lateral miss at the hole, with its side on a coloured panel. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import AppText from '../../../design-system/components/AppText';
import Card from '../../../design-system/components/Card';
import Icon from '../../../design-system/components/Icon';
import MetricValue from '../../../design-system/components/MetricValue';
import { spacing } from '../../../design-system/spacing';
import { MISS_SIDE_COLORS } from '../../../design-system/themes';
import { getMissSide } from '../../../domain/puttMetrics';
import useFormatter from '../../../hooks/useFormatter';

const SIDE_ICONS = { left: 'arrow-back', onLine: 'checkmark', right: 'arrow-forward' };
// A numeral of two digits and a point may be this fraction of the window's width in size.
const NUMERAL_WIDTH_FRACTION = 0.29;

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  metric: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingTop: spacing.dense,
    paddingBottom: spacing.sm,
  },
  side: { width: '29%', padding: spacing.xs, alignItems: 'center', justifyContent: 'center' },
});

function OfflineCard({ offlineCm, numeralScale }) {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { value, unit } = useFormatter().formatOffset(offlineCm);
  const side = getMissSide(offlineCm);
  const color = MISS_SIDE_COLORS[side];
  const digitCount = value.replace('.', '').length;
  const fittingSize = (2 * NUMERAL_WIDTH_FRACTION * width) / digitCount;
  return (
    <Card padding="none" style={styles.card}>
      <View style={styles.metric}>
        <AppText variant="label" color="textSecondary">
          {t('result.offline')}
        </AppText>
        <MetricValue
          testID="result-offline"
          size={Math.round(Math.min(120 * numeralScale, fittingSize))}
          value={value}
          unit={unit}
          color={color}
        />
      </View>
      <View style={[styles.side, { backgroundColor: colors[color] }]}>
        <Icon name={SIDE_ICONS[side]} size={64 * numeralScale} color="onMiss" />
        <AppText
          testID="result-side"
          variant="title2"
          color="onMiss"
          align="center"
          allowFontScaling={false}
        >
          {t(`result.side.${side}`)}
        </AppText>
      </View>
    </Card>
  );
}

OfflineCard.propTypes = {
  offlineCm: PropTypes.number.isRequired,
  numeralScale: PropTypes.number.isRequired,
};

export default OfflineCard;
