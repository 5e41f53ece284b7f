/** The fixed row of actions at the bottom of a screen. */

import PropTypes from 'prop-types';
import { View } from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import createThemedStyles from '../createThemedStyles';
import { spacing } from '../spacing';
import ButtonRow from './ButtonRow';

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.dense,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

function BottomActionBar({ hasEqualWidths = false, children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.dense);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ButtonRow hasEqualWidths={hasEqualWidths}>{children}</ButtonRow>
    </View>
  );
}

BottomActionBar.propTypes = {
  hasEqualWidths: PropTypes.bool,
  children: PropTypes.node.isRequired,
};

export default BottomActionBar;
