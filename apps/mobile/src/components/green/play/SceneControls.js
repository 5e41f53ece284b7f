/** The controls over the green that apply to the current phase and mode. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../design-system/components/Chip';
import IconButton from '../../../design-system/components/IconButton';
import { spacing } from '../../../design-system/spacing';
import useFormatter from '../../../hooks/useFormatter';
import VoiceButton from '../../capture/VoiceButton';
import { playPropType } from '../propTypes';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});

function SceneControls({ play, isIdealLineShown, onToggleIdealLine, onChangeDistance }) {
  const { t } = useTranslation('green');
  const { formatTargetDistance } = useFormatter();
  const { round, lie, phase, aim } = play;

  if (phase === 'rolling') {
    return null;
  }
  if (phase === 'result') {
    return (
      <IconButton
        variant="overlay"
        icon="refresh"
        label={t('play.replay')}
        onPress={play.replayRollOut}
      />
    );
  }
  return (
    <>
      {aim.isCustom && (
        <Chip variant="overlay" icon="locate" label={t('play.resetAim')} onPress={aim.resetAim} />
      )}
      <View style={styles.row}>
        <VoiceButton variant="overlay" />
        <IconButton
          variant="overlay"
          icon="scan"
          label={t('capture:moveLine')}
          onPress={play.capture.openSetup}
        />
      </View>
      {round.mode === 'practice' && (
        <>
          <Chip
            variant="overlay"
            icon="swap-vertical"
            aria-label={t('play.changeDistance')}
            label={formatTargetDistance(lie.distanceM).text}
            onPress={onChangeDistance}
          />
          <Chip
            role="switch"
            aria-checked={isIdealLineShown}
            variant="overlay"
            icon={isIdealLineShown ? 'eye' : 'eye-off-outline'}
            iconColor={isIdealLineShown ? 'ballTrace' : 'onOverlay'}
            label={t('play.idealLine')}
            onPress={onToggleIdealLine}
          />
        </>
      )}
    </>
  );
}

SceneControls.propTypes = {
  play: playPropType.isRequired,
  isIdealLineShown: PropTypes.bool.isRequired,
  onToggleIdealLine: PropTypes.func.isRequired,
  onChangeDistance: PropTypes.func.isRequired,
};

export default SceneControls;
