/** A lasting message about the current state, with an optional action. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import useAnnouncement from '../../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../spacing';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const TONES = {
  info: { background: 'surfaceMuted', iconColor: 'textSecondary', icon: 'information-circle' },
  success: { background: 'successContainer', iconColor: 'success', icon: 'checkmark-circle' },
  warning: { background: 'primaryContainer', iconColor: 'primaryText', icon: 'warning' },
  error: { background: 'errorContainer', iconColor: 'error', icon: 'alert-circle' },
};

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.dense,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});

function Notice({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  actionLabel = undefined,
  onAction = undefined,
}) {
  const { colors, controlEdge } = useTheme();
  const { background, iconColor } = TONES[tone];
  useAnnouncement(tone === 'info' ? null : message);
  return (
    <View style={[styles.notice, controlEdge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={iconColor} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {actionLabel && <Button variant="text" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

Notice.propTypes = {
  message: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(TONES)),
  icon: PropTypes.string,
  actionLabel: PropTypes.string,
  onAction: PropTypes.func,
};

export default Notice;
