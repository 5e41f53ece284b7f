/** An error message beside the field that it concerns. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import { spacing } from '../spacing';
import AppText from './AppText';
import Icon from './Icon';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});

function InlineError({ message }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={20} color="error" />
      <AppText variant="label" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

InlineError.propTypes = {
  message: PropTypes.string.isRequired,
};

export default InlineError;
