/** The numbered disc that leads a row of instructions. */

import PropTypes from 'prop-types';
import { View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii } from '../../design-system/spacing';

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    width: 28,
    height: 28,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.secondary,
  },
}));

function StepNumber({ number }) {
  return (
    <View style={useStyles().disc}>
      <AppText variant="label" color="onSecondary" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

StepNumber.propTypes = {
  number: PropTypes.number.isRequired,
};

export default StepNumber;
