import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { readRecords } from '../../../dev/storedRecords';
import {
  enterCode,
  pressText,
  renderProfile,
  renderSignIn,
  submitEmail,
} from '../../../test/accountScreens';
import { EMAIL } from '../../../test/sync/createSyncedDevice';

jest.useFakeTimers();

const REJECTED_PUTT = { targetDistanceM: 50 };

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const setConnectionType = ({ network }, type) =>
  act(async () => network.controls.setConnectionType(type));

it('shows that guest putts have synced', async () => {
  const { server } = await renderProfile();

  expectText(/All putts synced/);
  expect(server.getRecords(EMAIL).putts).toHaveLength(1);
});

it('shows that the phone is offline', async () => {
  const { services } = await renderProfile();

  await setConnectionType(services, 'none');

  expectText('Offline · saved on this phone');
});

it('counts the changes that are still uploading', async () => {
  const { server } = await renderSignIn([{}, {}]);
  server.queueFault('delayedReply', { prefix: 'PUT /putts' });
  await submitEmail();
  await enterCode(server.getCode(EMAIL));

  await pressText('Profile');

  expectText('Uploading 2 changes…');
});

it('lists a putt that the server rejected', async () => {
  await renderProfile({ puttFields: [REJECTED_PUTT] });

  await pressText("1 item wasn't backed up");

  expectText(/^Putt · Today/);
});

it('applies preferences and saves them to the account', async () => {
  const { server } = await renderProfile();

  await pressText('Imperial');
  await pressText('Left');
  await pressText('Language');
  await pressText('한국어');

  expectText('무료 플랜');
  expect(server.getAccount(EMAIL).user).toMatchObject({
    locale: 'ko',
    units: 'imperial',
    handedness: 'left',
  });
});

it('deletes a clip that is not backed up only after a confirmation', async () => {
  const { services } = await renderProfile({ puttFields: [{}, REJECTED_PUTT] });
  await pressText('Clip storage');
  await pressText('Remove backed-up clips');
  await pressText('Clip storage');
  await pressText('Delete all clips');
  expectText(/^1 clip isn't backed up/);
  expect(await services.files.listClips()).toHaveLength(1);

  await pressText('Delete');

  expectText('0 MB');
  expect((await readRecords(services)).putts).toHaveLength(2);
});

it('shares the putts as a CSV file', async () => {
  const { services } = await renderProfile({ isSignedIn: false, puttFields: [{ speedMps: 1.75 }] });

  await pressText('Export my data');

  expect(services.sharing.controls.shares).toMatchObject([
    { mimeType: 'text/csv', text: expect.stringContaining(',1.75,') },
  ]);
});

it("deletes a guest's records and clips", async () => {
  const { services } = await renderProfile({ isSignedIn: false });

  await pressText('Delete my data');
  await pressText('Delete');
  await pressText('Export my data');

  expectText('No putts to export yet');
  expect(await services.files.listClips()).toEqual([]);
});

it("deletes the last export with a guest's data", async () => {
  const { services } = await renderProfile({ isSignedIn: false });
  await pressText('Export my data');

  await pressText('Delete my data');
  await pressText('Delete');

  expect(services.sharing.controls.shares).toEqual([]);
});

it('erases an account from the phone only once the server has deleted it', async () => {
  const { server, services } = await renderProfile();
  await setConnectionType(services, 'none');
  await pressText('Delete my account and data');
  await pressText('Delete');
  expectText(/^Couldn't delete your account/);
  expect(await services.files.listClips()).toHaveLength(1);

  await setConnectionType(services, 'wifi');
  await pressText('Delete');

  expectText(/^Your account was deleted/);
  expect(server.getAccount(EMAIL)).toBeUndefined();
  expect(await services.files.listClips()).toEqual([]);
});

it("hides the account's putts after a sign-out", async () => {
  await renderProfile();

  await pressText('Sign out');
  await pressText('Sign out');
  await pressText('Continue as guest');

  expectText('No putts yet — start a session');
});

it('closes an open capture when a refresh is refused', async () => {
  const { server, services } = await renderProfile();
  await fireEventAsync.press(screen.getByTestId('tab-Practice'));
  await fireEventAsync.press(screen.getByTestId('start-session'));
  expect(services.keepAwake.controls.isActive()).toBe(true);
  server.revokeAllTokens();

  await act(async () => services.lifecycle.controls.enterForeground());

  expectText(/^You were signed out/);
  expect(services.keepAwake.controls.isActive()).toBe(false);
});
