/** The first letter of `email` in a circle, or a person icon for a guest. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Icon from '../../design-system/components/Icon';
import { radii } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';

const styles = StyleSheet.create({
  circle: {
    width: 48,
    height: 48,
    borderRadius: radii.full,
    backgroundColor: fixedColors.turf100,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

function Avatar({ email = undefined }) {
  return (
    <View aria-hidden style={styles.circle}>
      {email ? (
        <AppText variant="title2" color="turf800" allowFontScaling={false}>
          {email[0].toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" color="turf800" />
      )}
    </View>
  );
}

Avatar.propTypes = {
  email: PropTypes.string,
};

export default Avatar;
