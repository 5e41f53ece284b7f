const { defineConfig } = require('@playwright/test');
const findChromium = require('./e2e/support/findChromium');

// Not Metro's default port, so that the tests can run beside `npm run dev`.
const METRO_PORT = Number(process.env.E2E_METRO_PORT ?? 8181);
const BASE_URL = `http://127.0.0.1:${METRO_PORT}`;

const VIEWPORTS = { 390: { width: 390, height: 844 }, 360: { width: 360, height: 640 } };

const FONT_SCALES = { defaultText: 1, largeText: 1.5 };

// Every pair of values of width, theme, language and units occurs in at least one variant.
const SCREENSHOT_VARIANTS = [
  [390, 'light', 'en', 'metric'],
  [360, 'light', 'ko', 'imperial'],
  [390, 'dark', 'ko', 'metric'],
  [360, 'dark', 'en', 'imperial'],
  [390, 'highContrast', 'ko', 'imperial'],
  [360, 'highContrast', 'en', 'metric'],
  [360, 'light', 'en', 'metric', 'largeText'],
];

function createScreenshotProject(variant) {
  const [width, theme, language, units, textSize = 'defaultText'] = variant;
  return {
    name: ['screenshots', ...variant].join('-'),
    testDir: 'e2e/screenshots',
    testMatch: '*.screens.js',
    use: {
      viewport: VIEWPORTS[width],
      deviceScaleFactor: 1.5,
      variant: { theme, language, units, fontScale: FONT_SCALES[textSize] },
    },
  };
}

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: VIEWPORTS[390],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    ...SCREENSHOT_VARIANTS.map(createScreenshotProject),
  ],
  webServer: {
    command: `npx react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
    // Requesting the bundle builds it before the first test's timeout starts.
    url: `${BASE_URL}/dev/index.bundle?platform=web`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
