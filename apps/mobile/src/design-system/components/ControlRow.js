/** A list row with the control `children` beside its text, or below it when text is large. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../../hooks/useIsLargeText';
import { spacing } from '../spacing';
import ListRow from './ListRow';

const styles = StyleSheet.create({
  beside: { marginVertical: spacing.xs },
  below: { marginBottom: spacing.dense },
});

function ControlRow({
  controlWidth = undefined,
  isAlwaysStacked = false,
  children = undefined,
  ...rowProps
}) {
  const isStacked = useIsLargeText() || isAlwaysStacked;
  if (isStacked) {
    return (
      <View>
        <ListRow {...rowProps} />
        {children && <View style={styles.below}>{children}</View>}
      </View>
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        children && <View style={[styles.beside, { width: controlWidth }]}>{children}</View>
      }
    />
  );
}

ControlRow.propTypes = {
  /** Applies while the control is beside the text. */
  controlWidth: PropTypes.number,
  isAlwaysStacked: PropTypes.bool,
  children: PropTypes.node,
};

export default ControlRow;
