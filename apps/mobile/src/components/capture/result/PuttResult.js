/** The stored putt that capture is showing: its measurements, or why it has none. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BottomActionBar from '../../../design-system/components/BottomActionBar';
import Button from '../../../design-system/components/Button';
import Screen from '../../../design-system/components/Screen';
import { spacing } from '../../../design-system/spacing';
import useIsShortScreen from '../../../hooks/useIsShortScreen';
import usePuttReplay from '../../../hooks/capture/usePuttReplay';
import useLayoutSize from '../../../hooks/useLayoutSize';
import CaptureNotices from '../CaptureNotices';
import { capturePropType } from '../propTypes';
import CaptionedButton from './CaptionedButton';
import FailedPutt from './FailedPutt';
import MetricsCard from './MetricsCard';
import OfflineCard from './OfflineCard';
import RearmStatus from './RearmStatus';
import ResultHeader from './ResultHeader';
import StrokeCard from './StrokeCard';

const SHORT_SCREEN_NUMERAL_SCALE = 0.55;
const MIN_NUMERAL_SCALE = 0.44;
// The sum of the four numerals' heights at a scale of 1.
const NUMERALS_HEIGHT = 288;

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});

/** Shrinks the numerals by the height of the banners above them, so that the tip stays in view. */
function computeNumeralScale(isShortScreen, bannersHeight) {
  const fullScale = isShortScreen ? SHORT_SCREEN_NUMERAL_SCALE : 1;
  return Math.max(fullScale - bannersHeight / NUMERALS_HEIGHT, MIN_NUMERAL_SCALE);
}

function PuttResult({ capture, accessory = undefined, onEditTarget = undefined, onEndSession }) {
  const { t } = useTranslation('capture');
  const openReplay = usePuttReplay(capture);
  const banners = useLayoutSize();
  const { putt, hasHole } = capture;
  // Without a hole, the banners take the room of the offline card.
  const bannersHeight = hasHole ? (banners.size?.height ?? 0) : 0;
  const numeralScale = computeNumeralScale(useIsShortScreen(), bannersHeight);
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
            onPress={() => openReplay(putt)}
          />
        )}
        <Button testID="next-putt" label={t('result.next')} onPress={capture.requestNextPutt} />
      </BottomActionBar>
    </>
  );

  return (
    <Screen
      header={
        <ResultHeader
          putt={putt}
          hasHole={hasHole}
          onEditTarget={onEditTarget}
          onEndSession={onEndSession}
        />
      }
      footer={footer}
    >
      <View style={styles.banners} onLayout={banners.onLayout}>
        {accessory}
        <CaptureNotices store={capture.store} isClipMissing={isAnalysed && !putt.clipLocalUri} />
      </View>
      {isAnalysed ? (
        <>
          {hasHole && <OfflineCard offlineCm={putt.offlineCm} numeralScale={numeralScale} />}
          <MetricsCard putt={putt} hasHole={hasHole} numeralScale={numeralScale} />
          <StrokeCard putt={putt} />
        </>
      ) : (
        <FailedPutt />
      )}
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
