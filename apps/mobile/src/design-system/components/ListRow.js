/** A row with a title, and optionally a leading icon or element, a subtitle and a trailing part. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../spacing';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.dense,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
});

function ListRow({
  title,
  subtitle = undefined,
  icon = undefined,
  color = 'textPrimary',
  leading = undefined,
  value = undefined,
  trailing = undefined,
  hasChevron = false,
  onPress = undefined,
  ...containerProps
}) {
  const Container = onPress ? PressableScale : View;
  return (
    <Container style={styles.row} onPress={onPress} {...containerProps}>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="bodySmall" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && <AppText color="textSecondary">{value}</AppText>}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Container>
  );
}

ListRow.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  icon: PropTypes.string,
  color: PropTypes.string,
  leading: PropTypes.node,
  value: PropTypes.string,
  trailing: PropTypes.node,
  hasChevron: PropTypes.bool,
  onPress: PropTypes.func,
};

export default ListRow;
