/** The scene with the HUD above it; `children` are the controls in its lower left corner. */

import { useMemo } from 'react';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../design-system/spacing';
import { createViewport } from '../../../domain/green/scene/framing';
import useLayoutSize from '../../../hooks/useLayoutSize';
import { playPropType } from '../propTypes';
import GreenScene from '../scene/GreenScene';
import HoleOutcomeChip from './HoleOutcomeChip';
import { PANEL_OVERLAP } from './PlayPanel';
import RoundHud from './RoundHud';

const styles = StyleSheet.create({
  field: { flex: 1 },
  hud: { paddingHorizontal: spacing.md },
  outcome: { padding: spacing.sm, alignItems: 'center' },
  controls: {
    position: 'absolute',
    left: spacing.md,
    bottom: PANEL_OVERLAP + spacing.md,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
});

function PlayField({ play, isIdealLineShown, children }) {
  const { top } = useSafeAreaInsets();
  const field = useLayoutSize();
  const hud = useLayoutSize();
  const { round, lie, phase, aim, strokes, lastStroke } = play;
  const isRolling = phase === 'rolling';

  const viewport = useMemo(
    () =>
      field.size &&
      hud.size &&
      createViewport({ ...field.size, topInset: hud.size.height, bottomInset: PANEL_OVERLAP }),
    [field.size, hud.size],
  );

  return (
    <View style={styles.field} onLayout={field.onLayout}>
      <GestureDetector gesture={aim.dragGesture}>
        <View testID="green-scene" collapsable={false} style={StyleSheet.absoluteFill}>
          {viewport && (
            <GreenScene
              viewport={viewport}
              lie={lie}
              idealPath={play.idealPutt.rollOut.path}
              aimOffsetDeg={aim.offsetDeg}
              isIdealLineShown={isIdealLineShown}
              strokes={strokes}
              stroke={phase === 'address' ? undefined : lastStroke}
              isRolling={isRolling}
            />
          )}
        </View>
      </GestureDetector>
      <View style={[styles.hud, { paddingTop: top + spacing.sm }]} onLayout={hud.onLayout}>
        <RoundHud round={round} lie={lie} strokes={strokes} isRolling={isRolling} />
      </View>
      {phase === 'result' && round.mode === 'play18' && (
        <View style={styles.outcome}>
          <HoleOutcomeChip stroke={lastStroke} />
        </View>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

PlayField.propTypes = {
  play: playPropType.isRequired,
  isIdealLineShown: PropTypes.bool.isRequired,
  children: PropTypes.node.isRequired,
};

export default PlayField;
