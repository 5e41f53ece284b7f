/** Shows the toast store's toast above the action bar and the tab bar. */

import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '../context/RuntimeContext';
import { OverlayTheme } from '../context/ThemeContext';
import AppText from '../design-system/components/AppText';
import Button from '../design-system/components/Button';
import Icon from '../design-system/components/Icon';
import createThemedStyles from '../design-system/createThemedStyles';
import { radii, sizes, spacing } from '../design-system/spacing';
import useAnnouncement from '../hooks/useAnnouncement';

const TOAST_DURATION_MS = 4000;
const BOTTOM_BARS_HEIGHT = 144;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
  info: { name: 'information-circle', color: 'onOverlayMuted' },
};

const useStyles = createThemedStyles(({ colors, controlEdge, isDark }) => ({
  position: { position: 'absolute', left: spacing.md, right: spacing.md },
  toast: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    // In a dark theme, `overlay` is almost the colour of the cards behind it.
    backgroundColor: isDark ? colors.surfaceMuted : colors.overlay,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.dense,
    ...controlEdge,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));

export default function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, expireToast, runToastAction } = useStore(useStores().toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(expireToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, expireToast]);

  if (!toast) {
    return null;
  }
  return (
    <Animated.View
      key={toast.id}
      entering={FadeInDown.duration(200)}
      style={[styles.position, { bottom: insets.bottom + BOTTOM_BARS_HEIGHT }]}
    >
      <View role="status" style={styles.toast}>
        <OverlayTheme>
          <Icon {...TONE_ICONS[toast.tone]} />
          <AppText variant="label" color="onOverlay" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.actionLabel && (
            <Button variant="text" label={toast.actionLabel} onPress={runToastAction} />
          )}
        </OverlayTheme>
      </View>
    </Animated.View>
  );
}
