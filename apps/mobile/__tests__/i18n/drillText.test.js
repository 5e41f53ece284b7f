import evaluateDrill from '../../src/domain/drills/evaluateDrill';
import createFormatter from '../../src/i18n/createFormatter';
import createI18n from '../../src/i18n/createI18n';
import { formatReadySpeech, formatResultSpeech } from '../../src/i18n/drillText';
import { buildPutt } from '../../test/builders';
import { buildAngleStrokes, buildSpeedStrokes } from '../../test/drillBuilders';

const buildProgress = (drillType, strokes) => evaluateDrill(drillType, strokes.map(buildPutt));
const createTranslator = language => createI18n(language).getFixedT(null, 'drills');

describe('formatReadySpeech', () => {
  it.each([
    ['gate', 2, 'en', 'Within 2.5 degrees. Ready.'],
    ['gate', 9, 'en', 'Last putt. Within 1 degree. Ready.'],
    ['gate', 9, 'ko', '마지막 퍼트예요. 1도 이내. 준비됐어요.'],
    ['ladder', 0, 'en', 'Ladder drill. Open with a gentle putt. Ready.'],
    ['ladder', 1, 'en', 'A little farther. Ready.'],
    ['streak', 0, 'en', 'Streak drill. Hole as many in a row as you can from 5 feet. Ready.'],
    ['streak', 1, 'ko', '준비됐어요.'],
  ])('prompts %s after %p putts in %s', (drillType, puttCount, language, expectedText) => {
    const formatter = createFormatter({ t: createI18n(language).t, language, units: 'imperial' });
    const progress = buildProgress(drillType, Array(puttCount).fill({}));

    expect(formatReadySpeech(createTranslator(language), formatter, progress)).toBe(expectedText);
  });
});

describe('formatResultSpeech', () => {
  const t = createTranslator('en');

  it.each([
    [[1], 'Your ladder starts there.'],
    [[1, 1.1], 'Good step. 21 percent farther. 1 out of 1.'],
    [[1, 1.01], 'Only 2 percent farther. 0 out of 1.'],
    [[1, 1], "That didn't pass the last one. 0 out of 1."],
    [[1, 1.1, 1], "That didn't pass the last one. 1 out of 2."],
    [[1, 1.2], 'Too big a step. 44 percent farther. 0 out of 1.'],
  ])('reports a Ladder of %j m/s', (speedsMps, expectedText) => {
    const progress = buildProgress('ladder', buildSpeedStrokes(speedsMps));

    expect(formatResultSpeech(t, progress, 0)).toBe(expectedText);
  });

  it.each([
    [[0], "Holed. That's one."],
    [[0, 0], 'Holed. 2 in a row.'],
    [[0, -5], 'Missed left. 2 chances left.'],
    [[5, 5], 'Missed right. Last chance.'],
    [[5, 5, 5], 'Missed right. Drill complete. Your longest run was 0.'],
  ])('reports a Streak of %j degrees', (anglesDeg, expectedText) => {
    const progress = buildProgress('streak', buildAngleStrokes(anglesDeg));

    expect(formatResultSpeech(t, progress, 0)).toBe(expectedText);
  });

  it.each([
    [0, ' A new personal best!'],
    [1, ' A new personal best!'],
    [2, ' That matches your best.'],
    [3, ''],
    [null, ''],
  ])('compares a final score of 2 with a personal best of %p', (bestScore, expectedSuffix) => {
    const progress = buildProgress('streak', buildAngleStrokes([0, 0, 5, 5, 5]));

    expect(formatResultSpeech(t, progress, bestScore)).toBe(
      `Missed right. Drill complete. Your longest run was 2.${expectedSuffix}`,
    );
  });
});
