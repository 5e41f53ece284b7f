/** A stored putt's replay: its player, or a notice when the clip cannot play, and the actions. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import BottomActionBar from '../../design-system/components/BottomActionBar';
import Button from '../../design-system/components/Button';
import useClip from '../../hooks/useClip';
import ClipNotice from './ClipNotice';
import ExportClipButton from './ExportClipButton';
import { puttPropType } from './propTypes';
import ReplayPlayer from './ReplayPlayer';
import ReplayStage from './ReplayStage';

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

function PuttReplay({ putt, leaveLabel, onLeave }) {
  const { status, uri, downloadClip, retryPlayback, reportPlaybackError } = useClip(putt);
  const hasPlayer = status === 'checking' || status === 'local';
  return (
    <View testID="replay-screen" style={styles.screen}>
      {hasPlayer ? (
        <ReplayPlayer putt={putt} uri={uri} onError={reportPlaybackError} />
      ) : (
        <ReplayStage putt={putt}>
          <ClipNotice
            status={status === 'none' && putt.status === 'failed' ? 'failedPutt' : status}
            onAction={status === 'playbackError' ? retryPlayback : downloadClip}
          />
        </ReplayStage>
      )}
      <BottomActionBar>
        {hasPlayer && <ExportClipButton puttIndex={putt.index} uri={uri} />}
        <Button label={leaveLabel} onPress={onLeave} />
      </BottomActionBar>
    </View>
  );
}

PuttReplay.propTypes = {
  putt: puttPropType.isRequired,
  leaveLabel: PropTypes.string.isRequired,
  onLeave: PropTypes.func.isRequired,
};

export default PuttReplay;
