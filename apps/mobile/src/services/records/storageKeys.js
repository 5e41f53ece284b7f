/** The keys of storage format version 1. An owner's keys are `v1/<owner>/<section>/<name>`. */

const FORMAT_VERSION = 'v1';

export const GUEST_OWNER_ID = 'guest';
export const ACCOUNT_KEY = `${FORMAT_VERSION}/account`;
export const SETTINGS_KEY = `${FORMAT_VERSION}/settings`;
export const JOURNAL_KEY = `${FORMAT_VERSION}/journal`;
export const REPAIR_MARKER_KEY = `${FORMAT_VERSION}/repair`;

/** @param {string} section A record type, `index`, `state` or `quarantine`. */
export function buildKey(ownerId, section, name) {
  return `${FORMAT_VERSION}/${ownerId}/${section}/${name}`;
}

/** The key of the last change-feed revision that has been applied. */
export const getRevisionKey = ownerId => buildKey(ownerId, 'state', 'revision');

/** `section` and `name` are undefined for a key that has no owner. */
export function parseKey(key) {
  const [, ownerId, section, name] = key.split('/');
  return { ownerId, section, name };
}

export const toOwnerId = user => user?.id ?? GUEST_OWNER_ID;
export const toUserId = ownerId => (ownerId === GUEST_OWNER_ID ? null : ownerId);
