/** A practice session: Setup, then putt after putt until the user ends it. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import CalibrationOffer from '../../components/capture/calibration/CalibrationOffer';
import CalibrationSheet from '../../components/capture/calibration/CalibrationSheet';
import CaptureStage from '../../components/capture/CaptureStage';
import CaptureView from '../../components/capture/CaptureView';
import EndSessionSheet from '../../components/capture/EndSessionSheet';
import TargetSheet from '../../components/capture/TargetSheet';
import { selectAnalysedPutts } from '../../domain/statistics';
import useCalibrationOffer from '../../hooks/capture/useCalibrationOffer';
import useCapture from '../../hooks/capture/useCapture';
import useEndSession from '../../hooks/capture/useEndSession';
import useSettings from '../../hooks/useSettings';

const SESSION_FIELDS = { kind: 'camera' };

function CaptureScreen({ route }) {
  const { resumeSessionId, shouldCalibrate = false } = route.params ?? {};
  const targetDistanceM = useSettings(settings => settings.targetDistanceM);
  const [sheetName, setSheetName] = useState(null);
  // A putt that is stored while the sheet is open must not replace the one that was asked about.
  const [calibrationPutt, setCalibrationPutt] = useState(null);
  const offer = useCalibrationOffer({ isRequested: shouldCalibrate });
  const capture = useCapture({
    sessionId: resumeSessionId,
    sessionFields: SESSION_FIELDS,
    targetDistanceM,
    isHeld: sheetName !== null,
    getResultSpeech: (putt, putts, defaultText) => offer.appendSpokenOffer(defaultText),
  });
  const endSession = useEndSession(capture);
  const lastPutt = selectAnalysedPutts(capture.putts).pop();
  const isCalibrationOffered = Boolean(lastPutt) && offer.isOfferedFor(lastPutt);
  const closeSheet = () => setSheetName(null);

  const openCalibration = () => {
    setCalibrationPutt(lastPutt);
    setSheetName('calibration');
  };

  const calibrationOffer = isCalibrationOffered && capture.reason !== 'puttFailed' && (
    <CalibrationOffer onAccept={openCalibration} onSkip={offer.closeOffer} />
  );

  return (
    <>
      <CaptureStage capture={capture}>
        <CaptureView
          capture={capture}
          accessory={calibrationOffer}
          onEditTarget={() => setSheetName('target')}
          onEndSession={endSession}
        />
      </CaptureStage>
      <TargetSheet
        isOpen={sheetName === 'target'}
        onMoveLine={capture.openSetup}
        onClose={closeSheet}
      />
      {calibrationPutt && (
        <CalibrationSheet
          key={calibrationPutt.id}
          isOpen={sheetName === 'calibration'}
          putt={calibrationPutt}
          onClose={closeSheet}
          onSaved={() => {
            closeSheet();
            offer.closeOffer();
          }}
        />
      )}
      <EndSessionSheet capture={capture} onEndSession={endSession} />
    </>
  );
}

CaptureScreen.propTypes = {
  route: PropTypes.shape({
    params: PropTypes.shape({ resumeSessionId: PropTypes.string, shouldCalibrate: PropTypes.bool }),
  }).isRequired,
};

export default CaptureScreen;
