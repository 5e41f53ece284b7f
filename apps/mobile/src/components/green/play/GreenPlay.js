/** A round being played: Setup first, then the green with the camera as an inset. */

import { memo, useState } from 'react';
import PropTypes from 'prop-types';
import FocusedStatusBar from '../../../design-system/components/FocusedStatusBar';
import { spacing } from '../../../design-system/spacing';
import { isMeasuring } from '../../../domain/capture/captureSelectors';
import useLeaveGuard from '../../../hooks/capture/useLeaveGuard';
import useGreenPlay from '../../../hooks/green/useGreenPlay';
import useLayoutSize from '../../../hooks/useLayoutSize';
import CaptureStage from '../../capture/CaptureStage';
import { roundPropType } from '../propTypes';
import EndRoundSheet from './EndRoundSheet';
import PlayField from './PlayField';
import PlayPanel from './PlayPanel';
import PracticeDistanceSheet from './PracticeDistanceSheet';
import SceneControls from './SceneControls';

// The inset could cover a rolling ball, but its camera has to stay mounted.
const OFF_SCREEN = { right: '110%' };

function GreenPlay({ loadedRound }) {
  /** @type {['end' | 'distance' | null, Function]} */
  const [openSheet, setOpenSheet] = useState(null);
  const [isIdealLineShown, setIsIdealLineShown] = useState(false);
  const play = useGreenPlay(loadedRound, openSheet !== null);
  const { isConfirming, cancelLeave } = useLeaveGuard(play.capture.hasStarted);
  const panel = useLayoutSize();
  const insetStyle = {
    ...(play.phase === 'address' ? { right: spacing.md } : OFF_SCREEN),
    bottom: (panel.size?.height ?? 0) + spacing.md,
  };

  if (isConfirming && openSheet !== 'end') {
    setOpenSheet('end');
  }
  const closeSheet = () => {
    cancelLeave();
    setOpenSheet(null);
  };

  return (
    <>
      <CaptureStage capture={play.capture} insetStyle={insetStyle}>
        <FocusedStatusBar />
        <PlayField play={play} isIdealLineShown={isIdealLineShown}>
          <SceneControls
            play={play}
            isIdealLineShown={isIdealLineShown}
            onToggleIdealLine={() => setIsIdealLineShown(!isIdealLineShown)}
            onChangeDistance={() => setOpenSheet('distance')}
          />
        </PlayField>
        <PlayPanel
          play={play}
          isIdealLineShown={isIdealLineShown}
          onEnd={() => setOpenSheet('end')}
          onLayout={panel.onLayout}
        />
      </CaptureStage>
      <PracticeDistanceSheet isOpen={openSheet === 'distance'} onClose={closeSheet} />
      <EndRoundSheet
        isOpen={openSheet === 'end'}
        round={play.round}
        isMeasuring={isMeasuring(play.capture)}
        onEnd={play.finishRound}
        onLeave={play.leaveRound}
        onClose={closeSheet}
      />
    </>
  );
}

GreenPlay.propTypes = {
  loadedRound: PropTypes.shape({ round: roundPropType.isRequired }).isRequired,
};

export default memo(GreenPlay);
