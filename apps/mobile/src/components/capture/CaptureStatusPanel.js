/** The capture state in letters that can be read from the ball, with the last putt below it. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import ButtonRow from '../../design-system/components/ButtonRow';
import { radii, spacing } from '../../design-system/spacing';
import { typography } from '../../design-system/typography';
import { isMeasuring, isPaused } from '../../domain/capture/captureSelectors';
import { selectAnalysedPutts } from '../../domain/statistics';
import useIsShortScreen from '../../hooks/capture/useIsShortScreen';
import useFormatter from '../../hooks/useFormatter';
import CameraPanel from './CameraPanel';
import CaptureNotices from './CaptureNotices';
import LastPuttSummary from './LastPuttSummary';
import { capturePropType } from './propTypes';
import getStatusColors from './statusColors';

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.dense,
    paddingTop: spacing.sm,
    paddingBottom: spacing.dense,
    borderRadius: radii.card,
  },
  // Every state's banner is as tall as that of `armed`, so the camera above keeps its size.
  word: { justifyContent: 'center' },
  longWord: { fontSize: 52, lineHeight: 64 },
});

function StatusBanner({ capture }) {
  const { t } = useTranslation('capture');
  const { colors, controlEdge } = useTheme();
  const { formatTargetDistance } = useFormatter();
  const variant = useIsShortScreen() ? 'hero' : 'display';
  const isLongWord = variant === 'display' && capture.status !== 'armed';
  const { background, content } = getStatusColors(capture.status);
  const stateKey = capture.reason ?? capture.status;
  return (
    <View accessible style={[styles.banner, controlEdge, { backgroundColor: colors[background] }]}>
      <View style={[styles.word, { height: typography[variant].lineHeight }]}>
        <AppText
          variant={variant}
          style={isLongWord ? styles.longWord : undefined}
          color={content}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
        >
          {t(`status.${stateKey}`)}
        </AppText>
      </View>
      <AppText variant="headline" color={content} align="center">
        {t(`statusHint.${stateKey}`, {
          index: capture.nextPuttIndex,
          distance: formatTargetDistance(capture.targetDistanceM).text,
        })}
      </AppText>
    </View>
  );
}

StatusBanner.propTypes = {
  capture: capturePropType.isRequired,
};

function CaptureStatusPanel({ capture, accessory = undefined, onEndSession }) {
  const { t } = useTranslation('capture');
  const lastPutt = selectAnalysedPutts(capture.putts).pop();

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
        onPress={onEndSession}
      />
    </ButtonRow>
  );

  return (
    <CameraPanel variant="overlay" actions={actions}>
      <StatusBanner capture={capture} />
      {accessory}
      {lastPutt && <LastPuttSummary putt={lastPutt} onPress={() => capture.openPutt(lastPutt)} />}
      <CaptureNotices store={capture.store} />
    </CameraPanel>
  );
}

CaptureStatusPanel.propTypes = {
  capture: capturePropType.isRequired,
  accessory: PropTypes.node,
  onEndSession: PropTypes.func.isRequired,
};

export default CaptureStatusPanel;
