import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import createFakeServices from '../../../dev/fakes/createFakeServices';
import { readRecords, seedRecords } from '../../../dev/storedRecords';
import { buildPutt, buildSession } from '../../../test/builders';
import renderReviewScreen from '../../../test/renderReviewScreen';

const FAILED_PUTT = { status: 'failed' };
const PUTTS = [
  { id: 'first', speedMps: 1.9, startAngleDeg: 1, clipLocalUri: 'first.mp4' },
  { speedMps: 2, startAngleDeg: 1.5 },
  FAILED_PUTT,
  { speedMps: 2.1, startAngleDeg: 2 },
];

async function renderSummary({ putts = PUTTS, settings, ...sessionFields } = {}) {
  const services = createFakeServices();
  const session = buildSession({
    ...sessionFields,
    startedAt: new Date(2024, 4, 8, 9).toISOString(),
  });
  await seedRecords(services, {
    sessions: [session],
    putts: putts.map((putt, index) =>
      buildPutt({ ...putt, sessionId: session.id, index: index + 1 }),
    ),
  });
  const runtime = await renderReviewScreen(
    'SessionSummary',
    { sessionId: session.id },
    { services, settings },
  );
  await screen.findByTestId('session-summary');
  return { services: runtime.services, session };
}

const pressButton = name => fireEventAsync.press(screen.getByRole('button', { name }));
const getNoteField = () => screen.getByLabelText('What do you want to remember?');
const readNote = async services => (await readRecords(services)).sessions[0].note;

async function typeNote(text) {
  await fireEventAsync.press(screen.getByTestId('session-note'));
  fireEvent.changeText(getNoteField(), text);
}

beforeEach(() => jest.useFakeTimers());

describe('statistics', () => {
  it('counts and averages only the analysed putts', async () => {
    await renderSummary();

    expect(screen.getByText('8 May 2024 · 3 putts · 3.0 m')).toBeOnTheScreen();
    expect(screen.getByTestId('figure-speed')).toHaveTextContent('Mean speed 2.00 m/s± 0.10');
    expect(screen.getByTestId('figure-angle')).toHaveTextContent('Start angle +1.5°± 0.5');
    expect(screen.getByTestId('figure-offline')).toHaveTextContent('Offline R →7.9 cm± 2.6');
    expect(screen.getByTestId('figure-tempo')).toHaveTextContent(/2\.0 : 1/);
  });

  it('shows the average miss when left and right cancel', async () => {
    await renderSummary({ putts: [{ offlineCm: -8 }, { offlineCm: 8 }] });

    expect(screen.getByTestId('figure-offline')).toHaveTextContent(/^Offline 0\.0 cm/);
    expect(screen.getByTestId('figure-meanMiss')).toHaveTextContent(/8\.0 cm/);
  });

  it('shows no spread for one putt', async () => {
    await renderSummary({ putts: [{ speedMps: 2 }] });

    expect(screen.getByTestId('figure-speed')).toHaveTextContent('Mean speed 2.00 m/s');
  });

  it("shows a changed target distance as a range in the user's units", async () => {
    const putts = [{ targetDistanceM: 1.524 }, { targetDistanceM: 3.048 }];
    await renderSummary({ putts, settings: { units: 'imperial' } });

    expect(screen.getByText('8 May 2024 · 2 putts · 5.0–10.0 ft')).toBeOnTheScreen();
  });

  it('shows no target distance for a Ladder drill', async () => {
    await renderSummary({ drillType: 'ladder', drillScore: 2 });

    expect(screen.getByText('8 May 2024 · 3 putts')).toBeOnTheScreen();
  });

  it('has nothing to share when every putt failed', async () => {
    await renderSummary({ putts: [FAILED_PUTT] });

    expect(screen.getByText('No putts measured')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

describe('putt list', () => {
  it('lists every putt, newest first', async () => {
    await renderSummary();

    expect(screen.getAllByTestId(/^putt-row/).map(row => row.props.accessibilityLabel)).toEqual([
      'Putt 4, 2.10 m/s, +2.0°, 10 cm right',
      'Putt 3, Ball not seen, Not counted',
      'Putt 2, 2.00 m/s, +1.5°, 7.9 cm right',
      'Putt 1, 1.90 m/s, +1.0°, On line',
    ]);
  });

  it("opens a putt's replay", async () => {
    await renderSummary();

    await fireEventAsync.press(screen.getByTestId('putt-row-2'));

    expect(await screen.findByRole('heading', { name: 'Putt 2' })).toBeOnTheScreen();
  });

  it('renders only the first rows of a long session', async () => {
    await renderSummary({ putts: Array(200).fill({}) });

    expect(screen.getAllByTestId(/^putt-row/).length).toBeLessThan(30);
  });
});

describe('note', () => {
  it('stores the trimmed note and shows it', async () => {
    const { services } = await renderSummary();

    await typeNote('  New grip\n');
    await pressButton('Save');

    expect(await screen.findByText('New grip')).toBeOnTheScreen();
    expect(await readNote(services)).toBe('New grip');
  });

  it('accepts 500 characters, counting an emoji as one', async () => {
    const { services } = await renderSummary();

    await typeNote('😀'.repeat(500));
    await pressButton('Save');

    expect(await readNote(services)).toBe('😀'.repeat(500));
  });

  it('refuses 501 characters and keeps them for editing', async () => {
    await renderSummary();

    await typeNote('a'.repeat(501));

    expect(screen.getByText('Shorten the note to 500 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(getNoteField()).toHaveDisplayValue('a'.repeat(501));
  });

  it('shows a failed save and lets the user retry it', async () => {
    const { services } = await renderSummary();
    await typeNote('New grip');

    services.keyValueStorage.controls.setWritesFailing(true);
    await pressButton('Save');
    expect(screen.getByText("Couldn't save the note. Try again.")).toBeOnTheScreen();

    services.keyValueStorage.controls.setWritesFailing(false);
    await pressButton('Save');
    expect(await readNote(services)).toBe('New grip');
  });

  it('keeps the draft when the user declines to discard it', async () => {
    await renderSummary();
    await typeNote('New grip');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getNoteField()).toHaveDisplayValue('New grip');
  });

  it('reopens with the stored note after a draft is discarded', async () => {
    await renderSummary({ note: 'Old grip' });
    await typeNote('New grip');

    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Edit note: Old grip');

    expect(getNoteField()).toHaveDisplayValue('Old grip');
  });

  it('closes without a question when nothing changed', async () => {
    await renderSummary({ note: 'Old grip' });
    await typeNote('Old grip ');

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});

describe('sharing', () => {
  it('shares an image with the statistics, and never the note', async () => {
    const { services } = await renderSummary({ note: 'Private' });

    await pressButton('Share');

    const [share] = services.sharing.controls.shares;
    expect(share).toMatchObject({ mimeType: 'image/png', fileName: 'holeward-2024-05-08.png' });
    expect(share.message.split('\n')).toEqual([
      '3 putts from 3.0 m · 8 May 2024',
      'Pushes right · 1 on line',
      'Mean speed: 2.00 m/s (± 0.10)',
      'Start angle: +1.5° (± 0.5)',
      'Distance: 3.28 m (± 0.33)',
      'Offline: 7.9 cm right (± 2.6)',
      'Measured with Holeward',
    ]);
  });

  it("leads the card and the text with a drill's score", async () => {
    const { services } = await renderSummary({ drillType: 'gate', drillScore: 2 });

    await pressButton('Share');

    expect(
      screen.getByText('Gate drill: 2 of 10', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(services.sharing.controls.shares[0].message).toMatch(
      /^Gate drill: 2 of 10\n3 putts from/,
    );
  });

  it('reports a share sheet that fails to open', async () => {
    const { services } = await renderSummary();
    services.sharing.controls.setFailing(true);

    await pressButton('Share');

    expect(screen.getByText("Couldn't open the share sheet. Try again.")).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('removes the session, its putts and its clips, then leaves', async () => {
    const { services } = await renderSummary();
    services.files.controls.writeClip('first.mp4', [1]);

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
    expect(await readRecords(services)).toMatchObject({ sessions: [], putts: [] });
    expect(await services.files.listClips()).toEqual([]);
  });

  it('keeps the session when the user cancels', async () => {
    const { services } = await renderSummary();

    await pressButton('Delete session');
    await pressButton('Cancel');

    expect((await readRecords(services)).sessions).toHaveLength(1);
  });

  it('shows a failed deletion', async () => {
    const { services } = await renderSummary();
    services.keyValueStorage.controls.setWritesFailing(true);

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(screen.getByText("Couldn't delete the session. Try again.")).toBeOnTheScreen();
  });

  it('says so when the session is deleted while it is open', async () => {
    const { services, session } = await renderSummary();

    await act(() => services.records.deleteSession(session.id));

    expect(await screen.findByText('This session was deleted')).toBeOnTheScreen();
  });
});
