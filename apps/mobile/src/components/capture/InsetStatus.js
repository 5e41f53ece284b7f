/** The frame and status label of the camera inset. Pressing it pauses or resumes capture. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import Icon from '../../design-system/components/Icon';
import PressableScale from '../../design-system/components/PressableScale';
import { radii, spacing } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';
import { isPaused } from '../../domain/capture/captureSelectors';
import { DENSE_TEXT_PROPS } from '../denseText';
import { capturePropType } from './propTypes';
import getStatusColors from './statusColors';

export const CAMERA_INSET_STYLE = {
  position: 'absolute',
  width: 88,
  height: 124,
  borderRadius: radii.button,
};

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFillObject,
    borderWidth: 2,
    borderRadius: radii.button,
    borderColor: fixedColors.onOverlay,
    overflow: 'hidden',
  },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pausedPicture: { backgroundColor: fixedColors.overlay },
  label: { padding: spacing.xs },
});

function InsetStatus({ capture }) {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const { background, content } = getStatusColors(capture.status);
  const isCapturePaused = isPaused(capture);
  const label = t(`status.${capture.reason ?? capture.status}`);
  return (
    <PressableScale
      testID="camera-inset"
      aria-label={`${label}. ${t(isCapturePaused ? 'resume' : 'pause')}`}
      onPress={isCapturePaused ? capture.resumeCapture : capture.pauseCapture}
      style={styles.frame}
    >
      <View style={[styles.picture, isCapturePaused && styles.pausedPicture]}>
        {isCapturePaused && <Icon name="play" size={32} />}
      </View>
      <View style={[styles.label, { backgroundColor: colors[background] }]}>
        <AppText variant="captionStrong" color={content} align="center" {...DENSE_TEXT_PROPS}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

InsetStatus.propTypes = {
  capture: capturePropType.isRequired,
};

export default InsetStatus;
