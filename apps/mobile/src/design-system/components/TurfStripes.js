/** Mowing stripes that fill the parent, behind plots and turf cards. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { fixedColors } from '../themes';

const styles = StyleSheet.create({
  // One background under both colours leaves no gap between stripes of fractional height.
  turf: { ...StyleSheet.absoluteFillObject, backgroundColor: fixedColors.turf800 },
  even: { flex: 1, backgroundColor: fixedColors.turf700 },
  odd: { flex: 1 },
});

function TurfStripes({ stripeCount = 8 }) {
  return (
    <View style={styles.turf}>
      {Array.from({ length: stripeCount }, (_, index) => (
        <View key={index} style={index % 2 === 0 ? styles.even : styles.odd} />
      ))}
    </View>
  );
}

TurfStripes.propTypes = {
  stripeCount: PropTypes.number,
};

export default TurfStripes;
