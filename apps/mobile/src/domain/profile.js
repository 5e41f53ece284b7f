/** The settings that an account shares between its phones. */

const SETTING_NAMES_BY_FIELD = {
  locale: 'language',
  units: 'units',
  handedness: 'handedness',
  region: 'region',
};
const FIELD_ENTRIES = Object.entries(SETTING_NAMES_BY_FIELD);

/** Returns the account fields in which `settings` differs from `user`; all of them by default. */
export function getProfileChanges(settings, user = {}) {
  return Object.fromEntries(
    FIELD_ENTRIES.filter(([field, name]) => settings[name] !== user[field]).map(([field, name]) => [
      field,
      settings[name],
    ]),
  );
}

/**
 * Returns the settings in which `user` differs from `settings`, except those that have changed
 * since `requestSettings`, the settings at the time when `user` was requested.
 */
export function getSettingChanges(user, settings, requestSettings = settings) {
  return Object.fromEntries(
    FIELD_ENTRIES.filter(
      ([field, name]) => user[field] !== settings[name] && settings[name] === requestSettings[name],
    ).map(([field, name]) => [name, user[field]]),
  );
}
