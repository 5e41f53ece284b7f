/** The stored putt that capture is showing: its measurements, or why it has none. */

import PropTypes from 'prop-types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import BottomActionBar from '../../../design-system/components/BottomActionBar';
import Button from '../../../design-system/components/Button';
import Notice from '../../../design-system/components/Notice';
import Screen from '../../../design-system/components/Screen';
import useIsShortScreen from '../../../hooks/capture/useIsShortScreen';
import CaptureNotices from '../CaptureNotices';
import { capturePropType } from '../propTypes';
import CaptionedButton from './CaptionedButton';
import FailedPutt from './FailedPutt';
import MetricsCard from './MetricsCard';
import OfflineCard from './OfflineCard';
import RearmStatus from './RearmStatus';
import ResultHeader from './ResultHeader';
import StrokeCard from './StrokeCard';

/** Shrinks the numerals so that the tip stays in view. */
function getNumeralScale(isShortScreen, hasAccessory) {
  if (isShortScreen) {
    return 0.55;
  }
  return hasAccessory ? 0.78 : 1;
}

function PuttResult({ capture, accessory = undefined, onEditTarget = undefined, onEndSession }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const hasLowStorage = useStore(capture.store, state => state.isStorageLow);
  const numeralScale = getNumeralScale(useIsShortScreen(), Boolean(accessory));
  const { putt } = capture;
  const isAnalysed = putt.status === 'analysed';

  const deleteShownPutt = () => {
    capture.deletePutt(putt);
    capture.resumeCapture();
  };

  const footer = (
    <>
      <RearmStatus capture={capture} />
      <BottomActionBar>
        <CaptionedButton
          icon="trash-outline"
          label={t('result.delete')}
          onPress={deleteShownPutt}
        />
        {isAnalysed && (
          <CaptionedButton
            icon="play-circle-outline"
            label={t('result.replay')}
            isDisabled={!putt.clipLocalUri}
            onPress={() => navigation.navigate('Replay', { puttId: putt.id, isFromCapture: true })}
          />
        )}
        <Button testID="next-putt" label={t('result.next')} onPress={capture.requestNextPutt} />
      </BottomActionBar>
    </>
  );

  return (
    <Screen
      header={<ResultHeader putt={putt} onEditTarget={onEditTarget} onEndSession={onEndSession} />}
      footer={footer}
    >
      {accessory}
      {isAnalysed ? (
        <>
          {!putt.clipLocalUri && !hasLowStorage && (
            <Notice tone="warning" message={t('notice.recordingFailed')} />
          )}
          <OfflineCard offlineCm={putt.offlineCm} numeralScale={numeralScale} />
          <MetricsCard putt={putt} numeralScale={numeralScale} />
          <StrokeCard putt={putt} />
        </>
      ) : (
        <FailedPutt />
      )}
      <CaptureNotices store={capture.store} />
    </Screen>
  );
}

PuttResult.propTypes = {
  capture: capturePropType.isRequired,
  accessory: PropTypes.node,
  onEditTarget: PropTypes.func,
  onEndSession: PropTypes.func.isRequired,
};

export default PuttResult;
