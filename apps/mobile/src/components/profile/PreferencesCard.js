/** Language, units, handedness and theme. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ListCard from '../../design-system/components/ListCard';
import ListRow from '../../design-system/components/ListRow';
import SegmentedControl from '../../design-system/components/SegmentedControl';
import { spacing } from '../../design-system/spacing';
import { HANDEDNESS_OPTIONS, THEME_PREFERENCES, UNIT_SYSTEMS } from '../../domain/settings';
import useSettings from '../../hooks/useSettings';
import LanguageRow from './LanguageRow';

const MAX_INLINE_FONT_SCALE = 1.15;
const HANDEDNESS_LEFT_FIRST = [...HANDEDNESS_OPTIONS].reverse();

const styles = StyleSheet.create({
  inline: { width: 156, marginVertical: spacing.xs },
  stacked: { marginBottom: spacing.md },
});

function SettingRow({ name, icon, values }) {
  const { t } = useTranslation('profile');
  const value = useSettings(settings => settings[name]);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE && values.length <= 2;
  const title = t(`${name}.title`);

  const control = (
    <SegmentedControl
      label={title}
      options={values.map(option => ({ value: option, label: t(`${name}.${option}`) }))}
      value={value}
      onChange={option => updateSettings({ [name]: option })}
      style={isInline ? styles.inline : styles.stacked}
    />
  );
  return (
    <View>
      <ListRow icon={icon} title={title} trailing={isInline && control} />
      {!isInline && control}
    </View>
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
