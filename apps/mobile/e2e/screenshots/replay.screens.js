import { POSES } from '../../dev/scene/pinholeCamera';
import { getButton, test } from '../support/fixtures';
import { buildPuttWithClip, openSessionSummary, scrubReplay, seedSession } from '../support/review';

const STROKE = { speedMps: 2.02, startAngleDeg: 1.4 };

test('replay', async ({ page, t, openAppAsGuest, saveScreenshot }) => {
  await openAppAsGuest();
  const putt = await buildPuttWithClip(page, STROKE);
  const putts = {
    local: putt,
    side: await buildPuttWithClip(
      page,
      { startAngleDeg: -3, captureFps: 30 },
      { pose: POSES.side },
    ),
    none: STROKE,
    remote: { startAngleDeg: -4, clipRemoteKey: 'clip' },
    failed: { status: 'failed' },
  };
  const openReplay = name =>
    page.getByTestId(`putt-row-${Object.keys(putts).indexOf(name) + 1}`).click();
  const switchReplay = async name => {
    await getButton(page, t('close')).click();
    await openReplay(name);
  };
  await openSessionSummary(page, await seedSession(page, Object.values(putts)));

  await openReplay('local');
  await scrubReplay(page, t, 0.76);
  await saveScreenshot('replay');

  await page.evaluate(() => window.fakes.billing.controls.grantEntitlement());
  await switchReplay('side');
  await saveScreenshot('replay-playing-premium');

  await switchReplay('none');
  await saveScreenshot('replay-no-clip');
  await switchReplay('failed');
  await saveScreenshot('replay-failed-putt');

  await switchReplay('remote');
  await saveScreenshot('replay-remote');
  await getButton(page, t('replay:download')).click();
  await saveScreenshot('replay-download-error');

  await page.evaluate(name => window.fakes.files.controls.writeClip(name, [0]), putt.clipLocalUri);
  await switchReplay('local');
  await saveScreenshot('replay-playback-error');

  await page.evaluate(() => {
    window.fakes.files.getClipSize = () => new Promise(() => {});
  });
  await switchReplay('local');
  await saveScreenshot('replay-loading');
});
