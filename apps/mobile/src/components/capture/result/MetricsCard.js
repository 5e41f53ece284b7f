/** Ball speed, start angle and estimated distance beside a diagram of the putt. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { OverlayTheme } from '../../../context/ThemeContext';
import AppText from '../../../design-system/components/AppText';
import Card from '../../../design-system/components/Card';
import DirectionLabel from '../../../design-system/components/DirectionLabel';
import Divider from '../../../design-system/components/Divider';
import MetricValue from '../../../design-system/components/MetricValue';
import { spacing } from '../../../design-system/spacing';
import { MISS_SIDE_COLORS } from '../../../design-system/themes';
import { getMissSide } from '../../../domain/puttMetrics';
import useFormatter from '../../../hooks/useFormatter';
import { DENSE_TEXT_PROPS } from '../../denseText';
import { puttPropType } from '../../review/propTypes';
import PuttDiagram from './PuttDiagram';

// The numeral size times the character count may be this fraction of the window width.
const NUMERALS_WIDTH_FRACTION = 0.56;

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  metrics: { width: '53%', paddingHorizontal: spacing.md },
  metric: { paddingTop: spacing.dense, paddingBottom: spacing.sm, gap: 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

function LabelledMetric({ label, side = 'onLine', ...metricProps }) {
  return (
    <View style={styles.metric}>
      <View style={styles.labels}>
        <AppText variant="label" color="textSecondary" {...DENSE_TEXT_PROPS}>
          {label}
        </AppText>
        {side !== 'onLine' && <DirectionLabel side={side} {...DENSE_TEXT_PROPS} />}
      </View>
      <MetricValue {...metricProps} />
    </View>
  );
}

LabelledMetric.propTypes = {
  label: PropTypes.string.isRequired,
  side: PropTypes.string,
};

function MetricsCard({ putt, hasHole, numeralScale }) {
  const { t } = useTranslation('capture');
  const formatter = useFormatter();
  const { width } = useWindowDimensions();
  const side = getMissSide(putt.offlineCm);
  const speed = formatter.formatSpeed(putt.speedMps);
  const angle = formatter.formatAngle(putt.startAngleDeg);
  const distance = formatter.formatDistance(putt.distanceM);
  // The angle has no unit beside it, which leaves room for one more character.
  const maxLength = Math.max(speed.value.length, angle.length - 1, distance.value.length);
  const fittingSize = (NUMERALS_WIDTH_FRACTION * width) / maxLength;
  const size = Math.round(Math.min(56 * numeralScale, fittingSize));
  return (
    <Card padding="none" style={styles.card}>
      <View style={styles.metrics}>
        <LabelledMetric
          testID="result-speed"
          label={t('result.speed')}
          size={size}
          value={speed.value}
          unit={speed.unit}
        />
        <Divider />
        <LabelledMetric
          testID="result-angle"
          label={t('result.angle')}
          side={side}
          size={size}
          value={angle}
          color={MISS_SIDE_COLORS[side]}
        />
        <Divider />
        <LabelledMetric
          testID="result-distance"
          label={t('result.distance')}
          size={size}
          value={distance.value}
          unit={distance.unit}
        />
      </View>
      <OverlayTheme>
        <PuttDiagram putt={putt} hasHole={hasHole} />
      </OverlayTheme>
    </Card>
  );
}

MetricsCard.propTypes = {
  putt: puttPropType.isRequired,
  hasHole: PropTypes.bool.isRequired,
  numeralScale: PropTypes.number.isRequired,
};

export default MetricsCard;
