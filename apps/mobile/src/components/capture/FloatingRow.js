/** A row of controls over the bottom of the camera. It precedes the panel and takes no height. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { OverlayTheme } from '../../context/ThemeContext';
import { sizes, spacing } from '../../design-system/spacing';

const ROW_HEIGHT = sizes.touchTarget + spacing.sm;

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    marginTop: -ROW_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});

function FloatingRow({ children }) {
  return (
    <View style={styles.row}>
      <OverlayTheme>{children}</OverlayTheme>
    </View>
  );
}

FloatingRow.propTypes = {
  children: PropTypes.node.isRequired,
};

export default FloatingRow;
