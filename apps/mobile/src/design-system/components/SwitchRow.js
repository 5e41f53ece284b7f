/** A list row that shows the platform's switch. The whole row is the control. */

import PropTypes from 'prop-types';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { themes } from '../themes';
import ListRow from './ListRow';

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

function SwitchRow({ title, isOn, onChange, ...rowProps }) {
  const { colors, isHighContrast } = useTheme();
  // The high-contrast `borderStrong` is white, like the thumb.
  const offTrackColor = (isHighContrast ? themes.dark.colors : colors).borderStrong;
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={colors.onOverlay}
            trackColor={{ false: offTrackColor, true: colors.turf500 }}
            ios_backgroundColor={offTrackColor}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

SwitchRow.propTypes = {
  title: PropTypes.string.isRequired,
  isOn: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default SwitchRow;
