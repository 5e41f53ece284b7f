/** The putt from above: its trace, the target line and the hole. It repeats the numerals. */

import { memo, useEffect } from 'react';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import DirectionLabel from '../../../design-system/components/DirectionLabel';
import SvgLabel from '../../../design-system/components/SvgLabel';
import TurfStripes from '../../../design-system/components/TurfStripes';
import { MISS_SIDE_COLORS } from '../../../design-system/themes';
import computePuttDiagramLayout from '../../../domain/capture/puttDiagramLayout';
import { getMissSide } from '../../../domain/puttMetrics';
import useFormatter from '../../../hooks/useFormatter';
import useLayoutSize from '../../../hooks/useLayoutSize';
import { puttPropType } from '../../review/propTypes';
import { viewSizePropType } from '../propTypes';

const LABEL_INSET = 10;
const TRACE_TIMING = { duration: 400 };
const FLAG_PATH = 'M-.2 -.55l.72 .28l-.72 .28z';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const styles = StyleSheet.create({
  diagram: { flex: 1, justifyContent: 'flex-end' },
  sides: { padding: LABEL_INSET, flexDirection: 'row', justifyContent: 'space-between' },
});

function Trace({ start, end, color }) {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, TRACE_TIMING));
  }, [progress]);
  const dashProps = useAnimatedProps(() => ({ strokeDashoffset: (1 - progress.get()) * length }));
  return (
    <AnimatedPath
      d={`M${start.x} ${start.y}L${end.x} ${end.y}`}
      stroke={color}
      strokeWidth={4}
      strokeDasharray={[length, length]}
      animatedProps={dashProps}
    />
  );
}

const pointPropType = PropTypes.shape({ x: PropTypes.number, y: PropTypes.number });

Trace.propTypes = {
  start: pointPropType.isRequired,
  end: pointPropType.isRequired,
  color: PropTypes.string.isRequired,
};

function DiagramMarks({ putt, hasHole, size }) {
  const { colors } = useTheme();
  const { units, formatDistance } = useFormatter();
  const targetDistanceM = hasHole ? putt.targetDistanceM : putt.distanceM;
  const { start, end, hole, ticks } = computePuttDiagramLayout(
    { ...putt, targetDistanceM },
    size,
    units,
  );
  const { unit } = formatDistance(putt.distanceM);
  const traceColor = colors[MISS_SIDE_COLORS[getMissSide(putt.offlineCm)]];
  const areTicksOnRight = end.x < start.x;
  return (
    <Svg style={StyleSheet.absoluteFill} {...size}>
      {ticks.map(({ value, y }) => (
        <SvgLabel
          key={value}
          x={areTicksOnRight ? size.width - LABEL_INSET : LABEL_INSET}
          y={y}
          textAnchor={areTicksOnRight ? 'end' : 'start'}
          fill={colors.onTurfMuted}
        >
          {`${value} ${unit}`}
        </SvgLabel>
      ))}
      <Path
        d={`M${start.x} ${start.y}V${hole.y}L${end.x} ${end.y}z`}
        fill={traceColor}
        fillOpacity={0.18}
      />
      <Path
        d={`M${start.x} ${start.y}V${hole.y}`}
        stroke={colors.onOverlay}
        strokeWidth={1.5}
        strokeDasharray={[3, 5]}
      />
      {hasHole && (
        <G transform={`translate(${hole.x} ${hole.y}) scale(${hole.radius})`}>
          <Circle
            r={1}
            fill={colors.turf900}
            stroke={colors.onOverlay}
            strokeWidth={2 / hole.radius}
          />
          <Path d={FLAG_PATH} fill={colors.ballTrace} />
          <Path d="M-.2 -.55v1.1" stroke={colors.onOverlay} strokeWidth={0.08} />
        </G>
      )}
      <Trace start={start} end={end} color={traceColor} />
      <Circle
        cx={start.x}
        cy={start.y}
        r={5}
        fill={colors.turf900}
        stroke={colors.onOverlay}
        strokeWidth={2}
      />
      <Circle cx={end.x} cy={end.y} r={8} fill={colors.onOverlay} stroke={colors.turf900} />
    </Svg>
  );
}

DiagramMarks.propTypes = {
  putt: puttPropType.isRequired,
  hasHole: PropTypes.bool.isRequired,
  size: viewSizePropType.isRequired,
};

function PuttDiagram({ putt, hasHole }) {
  const { size, onLayout } = useLayoutSize();
  return (
    <View aria-hidden style={styles.diagram} onLayout={onLayout}>
      <TurfStripes />
      {size && <DiagramMarks putt={putt} hasHole={hasHole} size={size} />}
      <View style={styles.sides}>
        <DirectionLabel side="left" variant="captionStrong" allowFontScaling={false} />
        <DirectionLabel side="right" variant="captionStrong" allowFontScaling={false} />
      </View>
    </View>
  );
}

PuttDiagram.propTypes = {
  putt: puttPropType.isRequired,
  hasHole: PropTypes.bool.isRequired,
};

export default memo(PuttDiagram);
