import { act, screen } from '@testing-library/react-native';
import {
  changeConnection,
  getClipPath,
  launchAndSignIn,
  mockPhone,
  openReplay,
  pressTestId,
  readPutts,
  restartApp,
  seedPutt,
} from '../../test/native/phoneDriver';
import { CHUNK_BYTES } from '../../src/services/sync/uploadClips';
import { pressText } from '../../test/accountScreens';
import changeAppState from '../../test/changeAppState';
import { recordRoutes } from '../../test/server/recordRoutes';
import { EMAIL } from '../../test/sync/createSyncedDevice';

jest.useFakeTimers();

/** Signs in on a phone that holds a guest's putt. */
async function signInWithPutt({ clipBytes, ...phoneOptions } = {}) {
  const phone = await mockPhone(phoneOptions);
  const putt = await seedPutt(clipBytes);
  await launchAndSignIn();
  return { ...phone, putt, account: phone.server.getAccount(EMAIL) };
}

describe('the keychain', () => {
  it('keeps the user signed in after a restart', async () => {
    await signInWithPutt();

    await restartApp();
    await pressTestId('tab-Profile');

    expect(screen.getByText(/All putts synced/)).toBeOnTheScreen();
  });

  it('is emptied by a sign-out', async () => {
    const { keychain } = await signInWithPutt();
    expect(keychain.size).toBe(1);

    await pressTestId('tab-Profile');
    await pressText('Sign out');
    await pressText('Sign out');

    expect(keychain.size).toBe(0);
  });
});

describe('sync', () => {
  it.each([2 * CHUNK_BYTES, CHUNK_BYTES + 1])('uploads all %i bytes of a clip', async sizeBytes => {
    const clipBytes = Buffer.alloc(sizeBytes, '00ff80107f', 'hex');

    const { account, putt } = await signInWithPutt({ platform: 'android', clipBytes });

    expect(account.clips.get(putt.clipLocalUri).bytes.equals(clipBytes)).toBe(true);
  });

  it("contacts only the app's server", async () => {
    const { requestedUrls } = await signInWithPutt();

    const hosts = new Set(requestedUrls.map(url => new URL(url).host));
    expect([...hosts]).toEqual(['localhost:8000']);
  });

  it('uploads a waiting putt when the connection returns', async () => {
    const { server } = await signInWithPutt();
    await changeConnection('none');
    await seedPutt();
    await restartApp();
    expect(server.getRecords(EMAIL).putts).toHaveLength(1);

    await changeConnection('cellular');

    expect(server.getRecords(EMAIL).putts).toHaveLength(2);
  });

  it('reads the account again on a return to the foreground', async () => {
    const { account } = await signInWithPutt();
    await changeAppState('background');
    account.user.units = 'imperial';

    await changeAppState('active');

    expect(screen.getByLabelText('Target distance, ft')).toBeOnTheScreen();
  });

  it('applies a deletion that the socket announces', async () => {
    const { account, putt } = await signInWithPutt();
    const state = { accounts: new Map() };

    await act(async () => recordRoutes['DELETE /putts/:id']({ state, account, id: putt.id }));

    expect(await readPutts()).toEqual([]);
  });
});

describe('a clip that is only on the server', () => {
  async function openRemoteClip(platform) {
    const context = await signInWithPutt({ platform, clipBytes: Buffer.from('stroke') });
    context.files.clear();
    await openReplay();
    return context;
  }

  it('is downloaded after the access token has expired', async () => {
    const { files, putt, server } = await openRemoteClip('ios');
    server.expireAccessTokens();

    await pressText('Download video');

    expect([...files]).toEqual([[getClipPath(putt), Buffer.from('stroke')]]);
  });

  it.each(['ios', 'android'])('is reported and discarded when cut off on %s', async platform => {
    const { files, server } = await openRemoteClip(platform);
    server.queueFault('lostReply', { prefix: 'GET /clips' });

    await pressText('Download video');

    expect(screen.getByText("Couldn't download the video")).toBeOnTheScreen();
    expect(files.size).toBe(0);
  });
});
