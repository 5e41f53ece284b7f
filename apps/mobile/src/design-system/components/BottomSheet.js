/**
 * A modal sheet as tall as its content. The scrim, the close button, Android's back button and a
 * downward drag call `onClose`. Set `isDraggable` to false when `onClose` may leave it open.
 *
 * iOS cannot present a modal while another is closing: show a second step in the same sheet.
 */

import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppTheme } from '../../context/ThemeContext';
import createThemedStyles from '../createThemedStyles';
import { radii, spacing } from '../spacing';
import AppText from './AppText';
import IconButton from './IconButton';

const SHEET_TIMING = { duration: 280 };

const useStyles = createThemedStyles(({ colors, controlEdge }) => ({
  scrim: { flex: 1, backgroundColor: 'rgba(5, 10, 20, 0.66)' },
  fill: { flex: 1 },
  background: {
    ...StyleSheet.absoluteFillObject,
    ...controlEdge,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    marginVertical: 10,
    alignSelf: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: spacing.md, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));

// The library's own background and handle have English-only labels for screen readers.
function SheetBackground() {
  return <View style={useStyles().background} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetPanel({ title, eyebrow = undefined, isDraggable = true, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <GestureHandlerRootView style={styles.fill}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <Sheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SHEET_TIMING}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose={isDraggable}
          enableContentPanningGesture={false}
          topInset={insets.top}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom }]}>
              <View style={styles.header}>
                <View style={styles.fill}>
                  {Boolean(eyebrow) && (
                    <AppText variant="label" color="primaryText">
                      {eyebrow}
                    </AppText>
                  )}
                  <AppText role="heading" variant="title2">
                    {title}
                  </AppText>
                </View>
                <IconButton variant="tonal" icon="close" label={t('close')} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </Sheet>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}

SheetPanel.propTypes = {
  title: PropTypes.string.isRequired,
  eyebrow: PropTypes.string,
  isDraggable: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

function BottomSheet({ isOpen, onClose, ...panelProps }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onClose}
    >
      <AppTheme>
        <SheetPanel onClose={onClose} {...panelProps} />
      </AppTheme>
    </Modal>
  );
}

BottomSheet.propTypes = {
  isOpen: PropTypes.bool.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default BottomSheet;
