/** The mark of the stroke analysis. Only the server's model has the sparkles. */

import PropTypes from 'prop-types';
import { View } from 'react-native';
import Icon from '../../design-system/components/Icon';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii } from '../../design-system/spacing';

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));

function SourceIcon({ isRuleBased }) {
  return (
    <View style={useStyles().disc}>
      <Icon name={isRuleBased ? 'analytics' : 'sparkles'} color="onPrimary" />
    </View>
  );
}

SourceIcon.propTypes = {
  isRuleBased: PropTypes.bool.isRequired,
};

export default SourceIcon;
