/** Language, units, handedness and theme. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import ControlRow from '../../design-system/components/ControlRow';
import ListCard from '../../design-system/components/ListCard';
import SegmentedControl from '../../design-system/components/SegmentedControl';
import { HANDEDNESS_OPTIONS, THEME_PREFERENCES, UNIT_SYSTEMS } from '../../domain/settings';
import useSettings from '../../hooks/useSettings';
import LanguageRow from './LanguageRow';

const HANDEDNESS_LEFT_FIRST = [...HANDEDNESS_OPTIONS].reverse();

function SettingRow({ name, icon, values }) {
  const { t } = useTranslation('profile');
  const value = useSettings(settings => settings[name]);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const title = t(`${name}.title`);

  return (
    <ControlRow icon={icon} title={title} controlWidth={152} isAlwaysStacked={values.length > 2}>
      <SegmentedControl
        label={title}
        options={values.map(option => ({ value: option, label: t(`${name}.${option}`) }))}
        value={value}
        onChange={option => updateSettings({ [name]: option })}
      />
    </ControlRow>
  );
}

SettingRow.propTypes = {
  name: PropTypes.string.isRequired,
  icon: PropTypes.string.isRequired,
  values: PropTypes.arrayOf(PropTypes.string).isRequired,
};

export default function PreferencesCard() {
  return (
    <ListCard>
      <LanguageRow />
      <SettingRow name="units" icon="resize-outline" values={UNIT_SYSTEMS} />
      <SettingRow name="handedness" icon="hand-left-outline" values={HANDEDNESS_LEFT_FIRST} />
      <SettingRow name="theme" icon="contrast-outline" values={THEME_PREFERENCES} />
    </ListCard>
  );
}
