import { fireEventAsync, screen } from '@testing-library/react-native';
import StrokeAnalysis from '../../../src/components/coaching/StrokeAnalysis';
import { buildRuleBasedReport } from '../../../src/domain/coachingRules';
import buildHistory, { repeatPutts } from '../../../test/buildHistory';
import { createTestRuntime, renderWithProviders } from '../../../test/renderHelpers';
import RouteProbe from '../../../test/RouteProbe';

jest.useFakeTimers();

const buildPutts = (pattern, puttCount = 20) =>
  buildHistory([{ putts: repeatPutts(puttCount, pattern) }]).putts;

const SERVER_REPORT = {
  ...buildRuleBasedReport(buildPutts([{}]), 7),
  faults: [
    {
      code: 'bias_left',
      band: 'long',
      evidence: { value: -1.84, reference: 0, puttCount: 14 },
      puttsCost: 1.26,
      drillType: 'gate',
    },
  ],
};

const pressLabel = label => fireEventAsync.press(screen.getByLabelText(label));

function renderAnalysis(putts, options) {
  return renderWithProviders(
    <RouteProbe routeNames={['Drill', 'SignIn']}>
      <StrokeAnalysis putts={putts} windowDays={7} />
    </RouteProbe>,
    options,
  );
}

async function renderSignedIn(puttFields, getCoaching = async () => SERVER_REPORT) {
  const runtime = await createTestRuntime();
  jest.spyOn(runtime.services.api, 'getCoaching').mockImplementation(getCoaching);
  await runtime.services.tokenStorage.saveTokens({ userId: 'user-1', refresh: 'refresh-token' });
  runtime.stores.account.setState({ user: { id: 'user-1', email: 'mina@example.com' } });
  await renderAnalysis(buildPutts([puttFields]), { runtime });
}

describe('StrokeAnalysis for a guest', () => {
  it('is labelled rule-based, and offers sign-in', async () => {
    await renderAnalysis(buildPutts([{}]));
    expect(screen.getByText('Rule-based')).toBeOnTheScreen();

    await pressLabel('Sign in');

    expect(screen.getByText('SignIn {}')).toBeOnTheScreen();
  });

  it('says how many more putts it needs', async () => {
    await renderAnalysis(buildPutts([{}], 19));

    expect(screen.getByText('1 more putt needed')).toBeOnTheScreen();
  });

  it.each([
    ['right', 'Pushes right'],
    ['left', 'Pulls right'],
  ])("names a %s-hander's bias to the right", async (handedness, expectedTitle) => {
    await renderAnalysis(buildPutts([{ startAngleDeg: 2 }]), { settings: { handedness } });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("starts a fault's drill", async () => {
    await renderAnalysis(buildPutts([{ speedMps: 1.8 }, { speedMps: 2.2 }]));

    await pressLabel('Start Ladder drill');

    expect(screen.getByText('Drill {"drillType":"ladder"}')).toBeOnTheScreen();
  });

  it('shows no tempo figures without timed strokes', async () => {
    await renderAnalysis(buildPutts([{ backstrokeMs: null }]));

    expect(screen.getByText(/Needs 10 more timed strokes/)).toBeOnTheScreen();
    expect(screen.queryByText('Average ratio')).toBeNull();
  });
});

describe('StrokeAnalysis for an account', () => {
  it("shows the server's fault with its band, evidence and cost", async () => {
    await renderSignedIn({ synced: true });

    expect(screen.getByText('AI-powered')).toBeOnTheScreen();
    expect(screen.getByTestId('finding-card')).toHaveTextContent(
      /Pulls left5\.0 m and over · 14 putts.*1\.8° left.*Costs about 1\.3 putts/,
    );
  });

  it('is rule-based while the server lacks some of the putts', async () => {
    await renderSignedIn({ synced: false });

    expect(screen.getByTestId('analysis-source')).toHaveTextContent(/Rule-based.*have synced/);
  });

  it('does not wait for putts that the server rejected', async () => {
    await renderSignedIn({ synced: false, syncError: 'invalid' });

    expect(screen.getByText('AI-powered')).toBeOnTheScreen();
  });

  it('does not show the report of another window', async () => {
    await renderSignedIn({ synced: true }, async () => ({ ...SERVER_REPORT, windowDays: 30 }));

    expect(screen.getByTestId('analysis-source')).toHaveTextContent(/Rule-based.*have synced/);
  });

  it('retries a failed request', async () => {
    const getCoaching = jest.fn().mockRejectedValue(new Error('Request timed out'));
    await renderSignedIn({ synced: true }, getCoaching);
    getCoaching.mockResolvedValue(SERVER_REPORT);

    await pressLabel('Try again');

    expect(screen.getByText('AI-powered')).toBeOnTheScreen();
  });
});
