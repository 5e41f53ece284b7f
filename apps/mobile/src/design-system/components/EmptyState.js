/** Fills a screen that has no content, and says what to do next. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../spacing';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  texts: { gap: spacing.sm },
  action: { paddingHorizontal: spacing.xl },
});

function EmptyState({ icon, title, message, actionLabel = undefined, onAction = undefined }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={72} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title2" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  actionLabel: PropTypes.string,
  onAction: PropTypes.func,
};

export default EmptyState;
