/** The panel under the green: the aim or the result, and the round's actions. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../design-system/components/Button';
import ButtonRow from '../../../design-system/components/ButtonRow';
import Notice from '../../../design-system/components/Notice';
import createThemedStyles from '../../../design-system/createThemedStyles';
import { radii, spacing } from '../../../design-system/spacing';
import { isMeasuring } from '../../../domain/capture/captureSelectors';
import { judgeStroke } from '../../../domain/green/roundRules';
import useBottomInset from '../../../hooks/useBottomInset';
import { playPropType } from '../propTypes';
import AimControl from './AimControl';
import ResultBanner from './ResultBanner';

/** The panel covers this much of the scene, which shows beside its rounded corners. */
export const PANEL_OVERLAP = radii.sheet;

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    marginTop: -PANEL_OVERLAP,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // As tall as the result banner, so that the scene keeps its size between phases.
  content: { minHeight: 104, paddingVertical: spacing.dense, justifyContent: 'center' },
}));

function getContinueLabelKey({ round, lastStroke }) {
  if (round.state !== 'in_progress') {
    return 'play.seeSummary';
  }
  const isSameHole = round.mode === 'practice' || judgeStroke(lastStroke, round.mode) === 'missed';
  return isSameHole ? 'play.puttAgain' : 'play.nextHole';
}

function PlayPanel({ play, isIdealLineShown, onEnd, onLayout }) {
  const styles = useStyles();
  const { t } = useTranslation('green');
  const paddingBottom = Math.max(useBottomInset(), spacing.dense);
  const { round, phase, lastStroke, aim, capture } = play;

  function renderContent() {
    if (phase !== 'address') {
      return <ResultBanner stroke={lastStroke} isRolling={phase === 'rolling'} />;
    }
    if (play.hasSaveError) {
      return (
        <Notice
          tone="error"
          message={t('play.saveError')}
          actionLabel={t('common:retry')}
          onAction={play.retrySave}
        />
      );
    }
    if (capture.reason === 'puttFailed') {
      return <Notice tone="warning" message={t('common:failedPutt')} />;
    }
    return (
      <AimControl
        lie={play.lie}
        offsetDeg={aim.offsetDeg}
        idealPutt={isIdealLineShown ? play.idealPutt : undefined}
        onRotate={aim.rotateAim}
      />
    );
  }

  return (
    <View style={[styles.panel, { paddingBottom }]} onLayout={onLayout}>
      <View style={styles.content}>{renderContent()}</View>
      <ButtonRow>
        <Button
          variant="tonal"
          label={t(`modes.${round.mode}.end`)}
          isDisabled={isMeasuring(capture)}
          onPress={onEnd}
        />
        {phase === 'address' && (
          <Button
            variant="tonal"
            label={t('play.replay')}
            isDisabled={!lastStroke || isMeasuring(capture)}
            onPress={play.replayRollOut}
          />
        )}
        {phase === 'rolling' && (
          <Button
            variant="tonal"
            icon="play-forward"
            label={t('play.skip')}
            onPress={play.skipRollOut}
          />
        )}
        {phase === 'result' && (
          <Button
            testID="green-continue"
            label={t(getContinueLabelKey(play))}
            onPress={play.continueRound}
          />
        )}
      </ButtonRow>
    </View>
  );
}

PlayPanel.propTypes = {
  play: playPropType.isRequired,
  isIdealLineShown: PropTypes.bool.isRequired,
  onEnd: PropTypes.func.isRequired,
  onLayout: PropTypes.func.isRequired,
};

export default PlayPanel;
