/** The panel below the camera after Setup: the capture state, the last putt, Pause and End. */

import PropTypes from 'prop-types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../design-system/components/Button';
import ButtonRow from '../../design-system/components/ButtonRow';
import { isMeasuring, isPaused } from '../../domain/capture/captureSelectors';
import { selectAnalysedPutts } from '../../domain/statistics';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import CameraPanel from './CameraPanel';
import CaptureNotices from './CaptureNotices';
import LastPuttSummary from './LastPuttSummary';
import { capturePropType } from './propTypes';
import StatusBanner from './StatusBanner';

function CaptureStatusPanel({ capture, accessory = undefined }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  // The camera above needs room for both the ball and the target.
  const isCompact = useIsShortScreen() || Boolean(accessory);
  const lastPutt = selectAnalysedPutts(capture.putts).pop();

  // End session appears where Start putting and Next putt were, so a repeated or late tap can hit
  // it. Going back asks first.
  const actions = (
    <ButtonRow hasEqualWidths>
      {isPaused(capture) ? (
        <Button icon="play" label={t('resume')} onPress={capture.resumeCapture} />
      ) : (
        <Button
          variant="tonal"
          icon="pause"
          label={t('pause')}
          isDisabled={isMeasuring(capture)}
          onPress={capture.pauseCapture}
        />
      )}
      <Button
        variant="tonal"
        icon="stop"
        label={t('end.action')}
        isLoading={capture.isStopped}
        onPress={() => navigation.goBack()}
      />
    </ButtonRow>
  );

  return (
    <CameraPanel variant="overlay" actions={actions}>
      <StatusBanner capture={capture} isCompact={isCompact} />
      {accessory}
      {lastPutt && (
        <LastPuttSummary
          putt={lastPutt}
          hasHole={capture.hasHole}
          isCompact={isCompact}
          onPress={() => capture.openPutt(lastPutt)}
        />
      )}
      <CaptureNotices store={capture.store} />
    </CameraPanel>
  );
}

CaptureStatusPanel.propTypes = {
  capture: capturePropType.isRequired,
  accessory: PropTypes.node,
};

export default CaptureStatusPanel;
