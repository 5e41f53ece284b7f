import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Illustration from './Illustration';

const styles = StyleSheet.create({
  mask: { overflow: 'hidden', borderWidth: 1, borderColor: 'rgba(255, 255, 255, 0.25)' },
});

function AppIcon({ size }) {
  return (
    <View aria-hidden style={[styles.mask, { width: size, height: size, borderRadius: size / 4 }]}>
      <Illustration name="app-icon" />
    </View>
  );
}

AppIcon.propTypes = {
  size: PropTypes.number.isRequired,
};

export default AppIcon;
