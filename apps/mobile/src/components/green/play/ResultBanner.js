/** The measured putt, under "Holed" or "Missed by X cm" once the ball has stopped. */

import PropTypes from 'prop-types';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import DirectionLabel from '../../../design-system/components/DirectionLabel';
import { spacing } from '../../../design-system/spacing';
import { createNumeralStyle } from '../../../design-system/typography';
import { getMissSide } from '../../../domain/puttMetrics';
import useFormatter from '../../../hooks/useFormatter';
import { formatMissDistance } from '../../../i18n/greenText';
import { strokePropType } from '../propTypes';

const LINE_HEIGHT = 62;

const styles = StyleSheet.create({
  headline: { height: LINE_HEIGHT, lineHeight: LINE_HEIGHT, fontSize: 30 },
  large: { ...createNumeralStyle(56), lineHeight: LINE_HEIGHT },
  holed: { fontSize: 52 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});

function Headline({ stroke, isRolling }) {
  const { t } = useTranslation('green');
  const formatter = useFormatter();
  const { isHoled, missDistanceM } = stroke.rollOut;
  const textProps = {
    variant: 'title1',
    align: 'center',
    numberOfLines: 1,
    allowFontScaling: false,
  };

  if (isRolling) {
    return (
      <AppText {...textProps} color="textSecondary" style={styles.headline}>
        {t('play.rolling')}
      </AppText>
    );
  }
  if (isHoled) {
    return (
      <AppText
        {...textProps}
        testID="green-result"
        color="success"
        style={[styles.headline, styles.holed]}
      >
        {t('result.holed')}
      </AppText>
    );
  }
  return (
    <AppText {...textProps} testID="green-result" adjustsFontSizeToFit style={styles.headline}>
      <Trans
        t={t}
        i18nKey="result.missed"
        values={formatMissDistance(formatter, missDistanceM)}
        components={{ value: <Text style={styles.large} /> }}
      />
    </AppText>
  );
}

Headline.propTypes = {
  stroke: strokePropType.isRequired,
  isRolling: PropTypes.bool.isRequired,
};

function ResultBanner({ stroke, isRolling }) {
  const { t } = useTranslation('green');
  const { formatAngle, formatSpeed } = useFormatter();
  const { speedMps, startAngleDeg, offlineCm } = stroke.putt;
  const side = getMissSide(offlineCm);
  const angle = formatAngle(startAngleDeg);
  return (
    <View>
      <Headline stroke={stroke} isRolling={isRolling} />
      <View style={styles.details}>
        <AppText variant="label" color="textSecondary">
          {t('result.speed', { speed: formatSpeed(speedMps).text })}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {`${t('result.start')} `}
          {side === 'onLine' && `${angle} `}
          <DirectionLabel side={side} amount={angle} />
        </AppText>
      </View>
    </View>
  );
}

ResultBanner.propTypes = Headline.propTypes;

export default ResultBanner;
