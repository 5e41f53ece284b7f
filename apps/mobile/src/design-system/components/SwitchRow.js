/** A list row with the platform's switch. */

import PropTypes from 'prop-types';
import { Switch } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import ListRow from './ListRow';

function SwitchRow({ title, isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.onOverlay}
          trackColor={{ false: colors.borderStrong, true: colors.turf500 }}
        />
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
