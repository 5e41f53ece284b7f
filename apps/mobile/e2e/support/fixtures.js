/** Playwright fixtures shared by the browser tests and the screenshots. */

import path from 'path';
import { test as base, expect } from '@playwright/test';
import createI18n from '../../src/i18n/createI18n';
import findControlProblems from './findControlProblems';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 600;

const EXPECTED_LOG_PATTERNS = [
  // Chromium logs every failed request and non-2xx response, which several tests cause on purpose.
  /^Failed to load resource|^WebSocket connection to/,
  // Reanimated's development build reports the system setting that some tests emulate.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Opens the preview in `page`. `query` holds the parameters listed in dev/index.js. */
export async function openPreview(page, query = {}) {
  await page.goto(`/dev/app.html?${new URLSearchParams(query)}`);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export const test = base.extend({
  variant: [{ theme: 'light', language: 'en', units: 'metric' }, { option: true }],

  /** Fails the test when the page throws, or logs a warning or an error. */
  page: async ({ page }, provideFixture) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !EXPECTED_LOG_PATTERNS.some(pattern => pattern.test(message.text()))) {
        problems.push(message.text());
      }
    });
    await provideFixture(page);
    expect(problems).toEqual([]);
  },

  /** Translates a key such as `practice:title` into the variant's language. */
  t: ({ variant }, provideFixture) => provideFixture(createI18n(variant.language).t),

  /** Opens a fresh install in the variant's theme, language, units and text size. */
  openApp: async ({ page, variant: { theme, ...phoneSettings } }, provideFixture) => {
    await page.addInitScript(initialTheme => {
      localStorage['storage:v1/settings'] ??= JSON.stringify({ theme: initialTheme });
    }, theme);
    await provideFixture(query => openPreview(page, { ...phoneSettings, ...query }));
  },

  /** Opens the app and continues to Practice as a guest. */
  openAppAsGuest: ({ page, openApp }, provideFixture) =>
    provideFixture(async query => {
      await openApp(query);
      await page.getByTestId('continue-as-guest').or(page.getByTestId('tab-Practice')).click();
      await expect(page.getByTestId('tab-Practice')).toBeVisible();
    }),

  /**
   * Writes screenshots/<variant>/<name>.png once entering animations have finished, and checks the
   * size and accessible name of every control.
   */
  saveScreenshot: ({ page }, provideFixture, testInfo) =>
    provideFixture(async name => {
      const variantName = testInfo.project.name.replace('screenshots-', '');
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variantName, `${name}.png`) });
      expect.soft(await findControlProblems(page), `Controls of ${name}`).toEqual([]);
    }),
});

export { expect };
