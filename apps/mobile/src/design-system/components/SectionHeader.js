/** A section's title, with an optional text action on the right. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../spacing';
import AppText from './AppText';
import Button from './Button';

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});

function SectionHeader({ title, actionLabel = undefined, onAction = undefined }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      {actionLabel && <Button variant="text" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

SectionHeader.propTypes = {
  title: PropTypes.string.isRequired,
  actionLabel: PropTypes.string,
  onAction: PropTypes.func,
};

export default SectionHeader;
