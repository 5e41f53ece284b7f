import { fireEventAsync, screen } from '@testing-library/react-native';
import createFakeServices from '../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../dev/storedRecords';
import SessionRow from '../../../src/components/progress/SessionRow';
import buildHistory from '../../../test/buildHistory';
import { buildGame, playPutts, repeatStroke, toRecords } from '../../../test/greenBuilders';
import { renderWithProviders } from '../../../test/renderHelpers';
import RouteProbe from '../../../test/RouteProbe';

jest.useFakeTimers();

async function renderRow(records) {
  const services = createFakeServices();
  await seedRecords(services, records);
  await renderWithProviders(
    <RouteProbe routeNames={['SessionSummary', 'RoundSummary']}>
      <SessionRow session={records.sessions[0]} />
    </RouteProbe>,
    { services },
  );
  return screen.getByTestId('session-row');
}

describe('SessionRow', () => {
  it('shows the mean miss, and leaves failed putts out of the count', async () => {
    const putts = [{ offlineCm: 6 }, { offlineCm: 9 }, { status: 'failed' }];

    expect(await renderRow(buildHistory([{ putts }]))).toHaveTextContent(
      /Today7\.5 cm R →.* · 2 putts · 3\.0 m/,
    );
  });

  it('has no figures without analysed putts', async () => {
    expect(await renderRow(buildHistory([{ putts: [{ status: 'failed' }] }]))).toHaveTextContent(
      /^Today[\d:]+ [AP]M · 0 putts/,
    );
  });

  it.each([
    [0, /0 of 10Gate drill/],
    [null, /On lineGate drill/],
  ])('names a drill whose score is %s', async (drillScore, expectedText) => {
    const records = buildHistory([{ drillType: 'gate', drillScore }]);

    expect(await renderRow(records)).toHaveTextContent(expectedText);
  });

  it.each([
    ['a finished round', 'play18', repeatStroke(18), /100% holed18-Hole Play · 18 putts/],
    ['an unfinished round', 'play18', repeatStroke(4), /4 of 18 holes18-Hole Play · 4 putts/],
    ['green practice', 'practice', [{}, { speedFactor: 0.5 }], /50% holedGreen practice · 2 putts/],
  ])('summarizes %s', async (_, mode, strokes, expectedText) => {
    const records = toRecords(playPutts(buildGame({ mode }), strokes));

    expect(await renderRow(records)).toHaveTextContent(expectedText);
  });

  it.each([
    ['camera', 'SessionSummary'],
    ['green', 'RoundSummary'],
  ])('opens a %s session in %s', async (kind, routeName) => {
    const records = buildHistory([{ kind }]);

    await fireEventAsync.press(await renderRow(records));

    expect(
      screen.getByText(`${routeName} {"sessionId":"${records.sessions[0].id}"}`),
    ).toBeOnTheScreen();
  });
});
