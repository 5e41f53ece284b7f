/** A radio row of the green speed sheet; `children` are its buttons. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Divider from '../../design-system/components/Divider';
import ListRow from '../../design-system/components/ListRow';
import { spacing } from '../../design-system/spacing';

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  option: { flex: 1 },
});

function SurfaceOption({ title, subtitle, isSelected, onSelect, children }) {
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <View style={styles.option}>
          <ListRow
            role="radio"
            aria-checked={isSelected}
            icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            title={title}
            subtitle={subtitle}
            onPress={onSelect}
          />
        </View>
        {children}
      </View>
    </>
  );
}

SurfaceOption.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string.isRequired,
  isSelected: PropTypes.bool.isRequired,
  onSelect: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

export default SurfaceOption;
