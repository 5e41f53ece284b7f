import createFakeKeyValueStorage from '../../dev/fakes/createFakeKeyValueStorage';
import createFakeLocale from '../../dev/fakes/createFakeLocale';
import createSettingsStore from '../../src/stores/settingsStore';

let keyValueStorage;

beforeEach(() => {
  keyValueStorage = createFakeKeyValueStorage();
});

async function loadStore({ locale = createFakeLocale(), onSaveError } = {}) {
  const store = createSettingsStore({ keyValueStorage, locale, onSaveError });
  await store.getState().loadSettings();
  return store;
}

describe('settingsStore', () => {
  it("defaults to the phone's language, region and units", async () => {
    const phoneLocale = { language: 'ko', region: 'US', units: 'imperial' };

    const store = await loadStore({ locale: createFakeLocale(phoneLocale) });

    expect(store.getState()).toMatchObject(phoneLocale);
  });

  it('keeps a choice across a restart', async () => {
    await (await loadStore()).getState().updateSettings({ tempoBpm: 88 });

    expect((await loadStore()).getState().tempoBpm).toBe(88);
  });

  it('replaces only the invalid values of a stored object', async () => {
    await keyValueStorage.setItem('v1/settings', '{"tempoBpm":500,"theme":"dark"}');

    expect((await loadStore()).getState()).toMatchObject({ tempoBpm: 75, theme: 'dark' });
  });

  it('opens with defaults when the stored JSON is corrupt', async () => {
    await keyValueStorage.setItem('v1/settings', '{"theme":');

    expect((await loadStore()).getState().theme).toBe('system');
  });

  it('stores a choice on the retry of a failed write', async () => {
    const onSaveError = jest.fn();
    const store = await loadStore({ onSaveError });
    keyValueStorage.controls.setWritesFailing(true);
    await store.getState().updateSettings({ handedness: 'left' });
    keyValueStorage.controls.setWritesFailing(false);

    await onSaveError.mock.lastCall[0].retrySave();

    expect((await loadStore()).getState().handedness).toBe('left');
  });
});
