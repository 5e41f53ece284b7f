/** Close, `children` and the frame rate over the camera. The middle stays clear for the target. */

import PropTypes from 'prop-types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { OverlayTheme } from '../../context/ThemeContext';
import Chip from '../../design-system/components/Chip';
import FocusedStatusBar from '../../design-system/components/FocusedStatusBar';
import IconButton from '../../design-system/components/IconButton';
import { sizes, spacing } from '../../design-system/spacing';
import { isSlowMotionRate } from '../../domain/frameRate';
import { captureStorePropType } from './propTypes';

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  controls: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

/** Returns the distance from the top of the screen to the bottom of the bar. */
export function useTopBarBottom() {
  return useSafeAreaInsets().top + spacing.sm + sizes.touchTarget;
}

function CameraTopBar({ store, children = undefined }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const fps = useStore(store, state => state.fps);
  return (
    <OverlayTheme>
      <FocusedStatusBar />
      <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
        <View style={styles.controls}>
          <IconButton
            variant="overlay"
            icon="close"
            label={t('common:close')}
            onPress={() => navigation.goBack()}
          />
          {children}
        </View>
        {fps > 0 && (
          <Chip
            testID="frame-rate"
            variant="overlay"
            icon="videocam"
            iconColor={isSlowMotionRate(fps) ? 'success' : 'primaryText'}
            label={t('frameRate', { fps })}
          />
        )}
      </View>
    </OverlayTheme>
  );
}

CameraTopBar.propTypes = {
  store: captureStorePropType.isRequired,
  children: PropTypes.node,
};

export default CameraTopBar;
