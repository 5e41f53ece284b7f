/** A screen's frame: safe areas, a fixed header and footer, and content clear of the keyboard. */

import PropTypes from 'prop-types';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useBottomInset from '../../hooks/useBottomInset';
import createThemedStyles from '../createThemedStyles';
import { spacing } from '../spacing';
import FocusedStatusBar from './FocusedStatusBar';

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.md, gap: spacing.sm },
}));

function Screen({
  header = undefined,
  footer = undefined,
  isScrollable = true,
  testID = undefined,
  children,
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingBottom = spacing.md + (footer ? 0 : bottomInset);
  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      style={[styles.screen, { paddingTop: top }]}
    >
      <FocusedStatusBar />
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

Screen.propTypes = {
  header: PropTypes.node,
  footer: PropTypes.node,
  isScrollable: PropTypes.bool,
  testID: PropTypes.string,
  children: PropTypes.node.isRequired,
};

export default Screen;
