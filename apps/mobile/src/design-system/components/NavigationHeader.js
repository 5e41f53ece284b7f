/** The header of a pushed screen: a back or close button, a centred title and one icon action. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../spacing';
import AppText from './AppText';
import IconButton from './IconButton';

const LEAVE_ICONS = { back: 'chevron-back', close: 'close' };

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});

function NavigationHeader({
  title = undefined,
  subtitle = undefined,
  leaveKind = 'back',
  onLeave,
  action = undefined,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon={LEAVE_ICONS[leaveKind]} label={t(leaveKind)} onPress={onLeave} />
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText role="heading" variant="headline" align="center">
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

NavigationHeader.propTypes = {
  title: PropTypes.string,
  subtitle: PropTypes.string,
  leaveKind: PropTypes.oneOf(Object.keys(LEAVE_ICONS)),
  onLeave: PropTypes.func.isRequired,
  action: PropTypes.node,
};

export default NavigationHeader;
