/** Buttons side by side; the last one, the primary action, takes the remaining width. */

import { Children } from 'react';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../spacing';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  secondary: { flexShrink: 1, maxWidth: '45%' },
  expanded: { flex: 1 },
});

function ButtonRow({ hasEqualWidths = false, children }) {
  const buttons = Children.toArray(children);
  const isExpanded = index => hasEqualWidths || index === buttons.length - 1;
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View key={button.key} style={isExpanded(index) ? styles.expanded : styles.secondary}>
          {button}
        </View>
      ))}
    </View>
  );
}

ButtonRow.propTypes = {
  hasEqualWidths: PropTypes.bool,
  children: PropTypes.node.isRequired,
};

export default ButtonRow;
