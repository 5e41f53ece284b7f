import { forEachInSeries } from '../src/services/iteration';
import { aimAndStart, listUtterances, lowerFrameRate, strikePutt } from './support/capture';
import { expect, getButton, test } from './support/fixtures';
import { readRecords } from './support/records';

// 2° passes the first gates and misses the last.
const START_ANGLES_DEG = [2, -2, 0, -4, 1, 0, 0, 0, 2, 0];

test('a Gate drill of ten putts is spoken and finished with no touch after Setup', async ({
  page,
  openAppAsGuest,
}) => {
  test.slow();
  await openAppAsGuest();
  await lowerFrameRate(page);
  await page.getByTestId('drill-gate').click();
  await page.getByTestId('start-drill').click();
  await aimAndStart(page);

  await forEachInSeries(START_ANGLES_DEG, startAngleDeg => strikePutt(page, { startAngleDeg }));

  await expect(page.getByTestId('drill-score')).toHaveText('8 of 10');
  await expect(page.getByTestId('drill-result')).toContainText('Personal best');
  expect(await listUtterances(page)).toEqual([
    'Gate drill. 10 putts. Start within 3 degrees of your line. Ready.',
    'Through. 1 out of 1.',
    'Within 3 degrees. Ready.',
    'Through. 2 out of 2.',
    'Within 2.5 degrees. Ready.',
    'Through. 3 out of 3.',
    'Within 2.5 degrees. Ready.',
    expect.stringMatching(/^Missed\. (3\.[5-9]|4|4\.[1-5]) degrees left\. 3 out of 4\.$/),
    'Within 2 degrees. Ready.',
    'Through. 4 out of 5.',
    'Within 2 degrees. Ready.',
    'Through. 5 out of 6.',
    'Within 1.5 degrees. Ready.',
    'Through. 6 out of 7.',
    'Within 1.5 degrees. Ready.',
    'Through. 7 out of 8.',
    'Within 1 degree. Ready.',
    expect.stringMatching(/^Missed\. (1\.[5-9]|2|2\.[1-5]) degrees right\. 7 out of 9\.$/),
    'Last putt. Within 1 degree. Ready.',
    'Through. Drill complete. You scored 8 out of 10. A new personal best!',
  ]);
  expect((await readRecords(page)).sessions).toMatchObject([{ drillType: 'gate', drillScore: 8 }]);

  await getButton(page, 'Done').click();
  await expect(page.getByTestId('drill-gate')).toContainText('Best 8');
});
