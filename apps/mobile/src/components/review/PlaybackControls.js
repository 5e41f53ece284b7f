/** Play and pause, single-frame steps and the playback rate. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../design-system/components/IconButton';
import SegmentedControl from '../../design-system/components/SegmentedControl';
import { sizes, spacing } from '../../design-system/spacing';
import { PLAYBACK_RATES } from '../../domain/replayTimeline';
import { playbackPropType } from './propTypes';

const RATE_OPTIONS = PLAYBACK_RATES.map(rate => ({ value: rate, label: `${rate}×` }));

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rates: { flexGrow: 1 },
});

function PlaybackControls({ playback }) {
  const { t } = useTranslation('replay');
  const { isLoaded, isPlaying, rate, setRate, stepFrames, togglePlayback } = playback;
  return (
    <View style={styles.row}>
      <View style={styles.buttons}>
        <IconButton
          variant="tonal"
          icon="play-skip-back"
          label={t('previousFrame')}
          isDisabled={!isLoaded}
          onPress={() => stepFrames(-1)}
        />
        <IconButton
          variant="filled"
          size={sizes.button}
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'pause' : 'play')}
          isDisabled={!isLoaded}
          onPress={togglePlayback}
        />
        <IconButton
          variant="tonal"
          icon="play-skip-forward"
          label={t('nextFrame')}
          isDisabled={!isLoaded}
          onPress={() => stepFrames(1)}
        />
      </View>
      <SegmentedControl
        label={t('rate')}
        options={RATE_OPTIONS}
        value={rate}
        onChange={setRate}
        style={styles.rates}
      />
    </View>
  );
}

PlaybackControls.propTypes = {
  playback: playbackPropType.isRequired,
};

export default PlaybackControls;
