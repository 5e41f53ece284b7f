/** Drives the virtual green. `t` is the fixture of that name. */

import { getNextLie } from '../../src/domain/green/roundRules';
import { planIdealPutt } from '../../src/domain/green/strokes';
import { toRecords } from '../../test/greenBuilders';
import { aimAndStart, strikePutt } from './capture';
import { expect, getButton } from './fixtures';
import { readRecords, seedRecords } from './records';

/** Starts a round from the tabs, and completes Setup. */
export async function startRound(page, mode) {
  await page.getByTestId('tab-Green').click();
  await page.getByTestId(`green-mode-${mode}`).click();
  await page.getByTestId('start-round').click();
  await aimAndStart(page);
}

/** Resumes the round in progress from the tabs, and completes Setup. */
export async function resumeRound(page, t) {
  await page.getByTestId('tab-Green').click();
  await getButton(page, t('green:resume')).click();
  await aimAndStart(page);
}

/** Strikes the ball at the speed that holes the next putt of an 18-hole round. */
export async function strikeIdealPutt(page) {
  const { rounds, putts } = await readRecords(page);
  const { speedMps } = planIdealPutt(getNextLie(rounds.at(-1), putts));
  await strikePutt(page, { speedMps, startAngleDeg: 0 });
}

/** Stores a game of test/greenBuilders.js, and opens its summary from Progress. */
export async function openRoundSummary(page, game) {
  await seedRecords(page, toRecords(game));
  await page.getByTestId('tab-Progress').click();
  await page.getByTestId(`session-row-${game.session.id}`).click();
  await expect(page.getByTestId('round-summary')).toBeVisible();
}

/** Waits until the round holds every analysed putt, and closes the result unless it timed out. */
export async function skipResult(page) {
  const countUnplayedPutts = async () => {
    const { rounds, putts } = await readRecords(page);
    const playedIds = rounds.at(-1).holes.flatMap(hole => hole.puttIds);
    return putts.filter(putt => putt.status === 'analysed').length - playedIds.length;
  };
  await expect.poll(countUnplayedPutts, { intervals: [50] }).toBe(0);
  await page.getByTestId('green-continue').evaluateAll(buttons => buttons[0]?.click());
}
