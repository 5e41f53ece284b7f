/** The putt's start angle and speed, inside `area`: beside `startLine`, or else in a corner. */

import PropTypes from 'prop-types';
import { View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import DirectionLabel from '../../design-system/components/DirectionLabel';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii, spacing } from '../../design-system/spacing';
import { getMissSide } from '../../domain/puttMetrics';
import { positionLabel } from '../../domain/replayGeometry';
import useFormatter from '../../hooks/useFormatter';
import useLayoutSize from '../../hooks/useLayoutSize';
import { pointsPropType, puttPropType } from './propTypes';

const useStyles = createThemedStyles(({ colors, controlEdge }) => ({
  labels: { position: 'absolute', gap: 6 },
  unmeasured: { opacity: 0 },
  pill: {
    ...controlEdge,
    paddingHorizontal: spacing.dense,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
    alignItems: 'center',
  },
}));

function computePosition(startLine, size, area) {
  return startLine
    ? positionLabel(startLine, size, area)
    : { left: area.right - size.width, top: area.bottom - size.height };
}

function ReplayMetrics({ putt, startLine = null, area }) {
  const styles = useStyles();
  const { formatAngle, formatSpeed } = useFormatter();
  const { size, onLayout } = useLayoutSize();
  const position = size && computePosition(startLine, size, area);
  const side = getMissSide(putt.offlineCm);
  const angle = formatAngle(putt.startAngleDeg);
  return (
    <View onLayout={onLayout} style={[styles.labels, position ?? styles.unmeasured]}>
      <View style={styles.pill}>
        {side === 'onLine' ? (
          <AppText variant="label" color="success">
            {angle}
          </AppText>
        ) : (
          <DirectionLabel side={side} amount={angle} />
        )}
      </View>
      <View style={styles.pill}>
        <AppText variant="label">{formatSpeed(putt.speedMps).text}</AppText>
      </View>
    </View>
  );
}

ReplayMetrics.propTypes = {
  putt: puttPropType.isRequired,
  startLine: pointsPropType,
  area: PropTypes.objectOf(PropTypes.number).isRequired,
};

export default ReplayMetrics;
