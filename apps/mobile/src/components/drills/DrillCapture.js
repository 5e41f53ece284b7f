/** Setup and capture, with the drill's live score. */

import PropTypes from 'prop-types';
import useDrill from '../../hooks/drills/useDrill';
import CaptureStage from '../capture/CaptureStage';
import CaptureView from '../capture/CaptureView';
import EndSessionSheet from '../capture/EndSessionSheet';
import { drillTypePropType } from './propTypes';
import Scoreboard from './Scoreboard';

function DrillCapture({ drillType, sessionId = undefined }) {
  const { capture, progress, endSession } = useDrill({ drillType, sessionId });
  return (
    <>
      <CaptureStage capture={capture}>
        <CaptureView
          capture={capture}
          accessory={<Scoreboard progress={progress} shownPutt={capture.putt} />}
          onEndSession={endSession}
        />
      </CaptureStage>
      <EndSessionSheet capture={capture} onEndSession={endSession} />
    </>
  );
}

DrillCapture.propTypes = {
  drillType: drillTypePropType.isRequired,
  sessionId: PropTypes.string,
};

export default DrillCapture;
