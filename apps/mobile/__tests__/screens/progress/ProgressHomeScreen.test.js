/** @jest-environment ./test/newYorkEnvironment.js */

import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import createFakeServices from '../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../dev/storedRecords';
import ProgressHomeScreen from '../../../src/screens/progress/ProgressHomeScreen';
import buildHistory from '../../../test/buildHistory';
import { renderWithProviders } from '../../../test/renderHelpers';

jest.useFakeTimers();

const TWO_DAYS = [
  {
    daysAgo: 3,
    putts: [
      { speedMps: 1.8, startAngleDeg: -1 },
      { speedMps: 2.2, startAngleDeg: -3 },
    ],
  },
  {
    putts: [
      { speedMps: 1.9, startAngleDeg: -1 },
      { speedMps: 2.1, startAngleDeg: 2 },
    ],
  },
];

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getAngleChart = () => screen.getByRole('adjustable', { name: 'Start angle' });
const getCardText = (field, text) => within(screen.getByTestId(`trend-${field}`)).getByText(text);

async function renderScreen(records, { services = createFakeServices(), settings } = {}) {
  await seedRecords(services, records);
  return renderWithProviders(<ProgressHomeScreen />, { services, settings });
}

// One minute before the end of the day on which daylight saving starts.
beforeEach(() => jest.setSystemTime(new Date('2026-03-08T23:59:00-04:00')));

describe('ProgressHomeScreen', () => {
  it('shows the empty state without sessions', async () => {
    await renderScreen(buildHistory([]));

    expect(screen.getByText('Complete a session to see trends')).toBeOnTheScreen();
  });

  it('lists a session that is older than the free window', async () => {
    await renderScreen(buildHistory([{ daysAgo: 400 }]));

    expect(screen.getByText(/No practice putts in the last 7 days/)).toBeOnTheScreen();
    expect(screen.getByTestId('session-row')).toHaveTextContent(/1 Feb 2025/);
  });

  it("shows the latest day's spread and its change since the first day", async () => {
    await renderScreen(buildHistory(TWO_DAYS));

    expect(getCardText('speedSpreadMps', '±0.14')).toBeOnTheScreen();
    expect(getCardText('speedSpreadMps', '0.14 tighter')).toBeOnTheScreen();
    expect(getCardText('speedSpreadMps', 'since Thursday')).toBeOnTheScreen();
  });

  it.each([
    ['metric', '2.6', '7.9 cm'],
    ['imperial', '1.0', '3.1 in'],
  ])('shows the signed and absolute mean offline in %s units', async (units, signed, absolute) => {
    await renderScreen(buildHistory(TWO_DAYS), { settings: { units } });

    expect(getCardText('meanOfflineCm', signed)).toBeOnTheScreen();
    expect(
      getCardText('meanOfflineCm', `Average miss, either side: ${absolute}`),
    ).toBeOnTheScreen();
  });

  it('lets a screen reader step to the previous day with putts', async () => {
    await renderScreen(buildHistory(TWO_DAYS));

    await fireEventAsync(getAngleChart(), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(getAngleChart()).toHaveAccessibilityValue({ text: '5 Mar, −2.0° left' });
  });

  it('filters the trends by target distance', async () => {
    const putts = [
      { targetDistanceM: 2, startAngleDeg: 3 },
      { targetDistanceM: 4, startAngleDeg: -1 },
    ];
    await renderScreen(buildHistory([{ putts }]));

    await fireEventAsync.press(screen.getByRole('radio', { name: '2.0 m' }));

    expect(getCardText('meanStartAngleDeg', '+3.0°')).toBeOnTheScreen();
  });

  it("shows all distances when the chosen distance's session is deleted", async () => {
    const history = buildHistory([
      { putts: [{ targetDistanceM: 2 }] },
      { putts: [{ startAngleDeg: 1 }] },
    ]);
    const { services } = await renderScreen(history);
    await fireEventAsync.press(screen.getByRole('radio', { name: '2.0 m' }));

    await act(() => services.records.deleteSession(history.sessions[0].id));

    expect(getCardText('meanStartAngleDeg', '+1.0°')).toBeOnTheScreen();
  });

  it('drops the oldest day at midnight', async () => {
    await renderScreen(buildHistory([{ daysAgo: 6 }, {}]));
    expect(getCardText('meanStartAngleDeg', 'since Monday')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(getCardText('meanStartAngleDeg', 'Yesterday · 1 putt')).toBeOnTheScreen();
    expect(screen.queryByText('since Monday')).toBeNull();
  });

  it('lets a premium user narrow the window to 7 days', async () => {
    const services = createFakeServices();
    services.billing.controls.grantEntitlement();
    await renderScreen(buildHistory([{ daysAgo: 29 }, { daysAgo: 6 }, {}]), { services });

    await fireEventAsync.press(screen.getByRole('radio', { name: '7 days' }));

    expect(getCardText('meanStartAngleDeg', 'since Monday')).toBeOnTheScreen();
  });

  it('returns to 7 days when the subscription expires', async () => {
    const services = createFakeServices();
    services.billing.controls.grantEntitlement(new Date(Date.now() + 5000));
    await renderScreen(buildHistory([{ daysAgo: 29 }, {}]), { services });
    expect(getCardText('meanStartAngleDeg', 'since 7 Feb')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
    expect(screen.queryByText('since 7 Feb')).toBeNull();
  });

  it('recovers from a failed read', async () => {
    const { services } = await renderScreen(buildHistory(TWO_DAYS));
    services.keyValueStorage.controls.setReadsFailing(true);
    await act(async () => services.records.notifyChange());
    services.keyValueStorage.controls.setReadsFailing(false);

    await fireEventAsync.press(screen.getByLabelText('Try again'));

    expect(getAngleChart()).toBeOnTheScreen();
  });
});
