/**
 * The content of a full-screen CaptureStage: the status panel, or the result of the last putt.
 * `accessory`, such as a live score, is shown in both. Without `onEditTarget` the target distance
 * cannot be changed.
 */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OverlayTheme } from '../../context/ThemeContext';
import Chip from '../../design-system/components/Chip';
import useCaptureTempo from '../../hooks/capture/useCaptureTempo';
import useFormatter from '../../hooks/useFormatter';
import CameraTopBar from './CameraTopBar';
import CaptureStatusPanel from './CaptureStatusPanel';
import FloatingRow from './FloatingRow';
import { capturePropType } from './propTypes';
import PuttResult from './result/PuttResult';
import VoiceButton from './VoiceButton';

function CaptureView({ capture, accessory = undefined, onEditTarget = undefined, onEndSession }) {
  const { t } = useTranslation('capture');
  const distance = useFormatter().formatTargetDistance(capture.targetDistanceM).text;
  const tempo = useCaptureTempo(capture);

  if (capture.putt) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <PuttResult
          capture={capture}
          accessory={accessory}
          onEditTarget={onEditTarget}
          onEndSession={onEndSession}
        />
      </View>
    );
  }
  return (
    <OverlayTheme>
      <CameraTopBar store={capture.store}>
        <VoiceButton variant="overlay" />
      </CameraTopBar>
      <FloatingRow>
        {onEditTarget ? (
          <Chip
            testID="edit-target"
            variant="overlay"
            icon="flag"
            iconColor="primary"
            aria-label={t('target', { distance })}
            label={distance}
            trailingIcon="chevron-down"
            onPress={onEditTarget}
          />
        ) : (
          <Chip
            variant="overlay"
            icon="scan"
            aria-label={t('moveLine')}
            label={t('line')}
            onPress={capture.openSetup}
          />
        )}
        <Chip
          role="switch"
          aria-label={t('tempo.label')}
          aria-checked={tempo.isEnabled}
          variant="overlay"
          icon={tempo.isEnabled ? 'timer' : 'timer-outline'}
          iconColor={tempo.isEnabled ? 'success' : 'onOverlayMuted'}
          label={t(tempo.isEnabled ? 'tempo.on' : 'tempo.off')}
          onPress={tempo.toggleTempo}
        />
      </FloatingRow>
      <CaptureStatusPanel capture={capture} accessory={accessory} />
    </OverlayTheme>
  );
}

CaptureView.propTypes = {
  capture: capturePropType.isRequired,
  accessory: PropTypes.node,
  onEditTarget: PropTypes.func,
  onEndSession: PropTypes.func.isRequired,
};

export default CaptureView;
