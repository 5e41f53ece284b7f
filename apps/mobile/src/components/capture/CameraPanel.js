/** The panel below the camera: content that scrolls when text is large, and fixed `actions`. */

import PropTypes from 'prop-types';
import { ScrollView, View } from 'react-native';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii, spacing } from '../../design-system/spacing';
import useBottomInset from '../../hooks/useBottomInset';

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  // Setup needs half of the screen for aiming, whatever the text size.
  surface: { maxHeight: '50%', backgroundColor: colors.surface },
  overlay: { maxHeight: '62%', backgroundColor: colors.overlay },
  content: { padding: spacing.md, paddingBottom: spacing.xs, gap: spacing.sm },
  actions: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
}));

function CameraPanel({ variant, actions, children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.dense);
  return (
    <View style={[styles.panel, styles[variant], { paddingBottom }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

CameraPanel.propTypes = {
  variant: PropTypes.oneOf(['surface', 'overlay']).isRequired,
  actions: PropTypes.node.isRequired,
  children: PropTypes.node.isRequired,
};

export default CameraPanel;
