import { screen } from '@testing-library/react-native';
import {
  getClipPath,
  launchAndSignIn,
  launchAsGuest,
  mockPhone,
  openReplay,
  pressTestId,
  restartApp,
  seedPutt,
} from '../../test/native/phoneDriver';
import { pressText } from '../../test/accountScreens';
import { EMAIL } from '../../test/sync/createSyncedDevice';

jest.useFakeTimers();

describe('Replay', () => {
  it("plays the clip's file at 0.25×", async () => {
    const phone = await mockPhone();
    const putt = await seedPutt();
    await launchAsGuest();

    await openReplay();

    expect(phone.player.props).toMatchObject({
      source: { uri: `file://${getClipPath(putt)}` },
      rate: 0.25,
      paused: false,
    });
  });

  it('says when the file cannot be played', async () => {
    await mockPhone();
    await seedPutt(Buffer.alloc(0));
    await launchAsGuest();

    await openReplay();

    expect(screen.getByText("Couldn't play the video")).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function shareSession(platform) {
    const phone = await mockPhone({ platform });
    await seedPutt();
    await launchAsGuest();
    await pressTestId('today-card');
    await pressText('Share');
    return phone;
  }

  it.each(['ios', 'android'])('sends a 1080×1350 image with text on %s', async platform => {
    const { shares } = await shareSession(platform);

    expect(shares).toMatchObject([
      {
        type: 'image/png',
        bytes: Buffer.from('png 1080x1350'),
        message: expect.stringContaining('2.00 m/s'),
      },
    ]);
  });

  it('shows no error when the user dismisses the sheet', async () => {
    await shareSession('ios');

    expect(screen.queryByText(/^Couldn't/)).toBeNull();
  });

  it('sends the same session a second time', async () => {
    const { shares } = await shareSession('ios');

    await pressText('Share');

    expect(shares).toHaveLength(2);
  });

  it("exports a premium user's clip on Android", async () => {
    const { server, shares } = await mockPhone({ platform: 'android' });
    await seedPutt(Buffer.from('stroke'));
    await launchAndSignIn();
    server.getAccount(EMAIL).user.isPremium = true;
    await restartApp();
    await openReplay();

    await pressText('Export');

    expect(shares).toMatchObject([{ type: 'video/mp4', bytes: Buffer.from('stroke') }]);
  });

  it('exports the putts as a CSV file on Android', async () => {
    const { shares } = await mockPhone({ platform: 'android' });
    const putt = await seedPutt();
    await launchAsGuest();
    await pressTestId('tab-Profile');

    await pressText('Export my data');

    expect(shares).toMatchObject([{ type: 'text/csv', url: expect.stringMatching(/\.csv$/) }]);
    expect(String(shares[0].bytes)).toContain(putt.createdAt);
  });

  it("leaves no export or clip after the user's data is deleted", async () => {
    const { files } = await mockPhone();
    await seedPutt();
    await launchAsGuest();
    await pressTestId('tab-Profile');
    await pressText('Export my data');

    await pressText('Delete my data');
    await pressText('Delete');

    expect([...files.keys()]).toEqual([]);
  });
});
