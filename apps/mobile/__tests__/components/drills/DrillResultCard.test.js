import { act, screen } from '@testing-library/react-native';
import createFakeServices from '../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../dev/storedRecords';
import DrillResultCard from '../../../src/components/drills/DrillResultCard';
import { buildSession } from '../../../test/builders';
import { buildAngleStrokes, buildDrillRecords } from '../../../test/drillBuilders';
import { renderWithProviders } from '../../../test/renderHelpers';

/** Renders a Gate drill that scored 2 in three putts. */
async function renderCard({ otherSessions = [], sessionFields } = {}) {
  const { sessions, putts } = buildDrillRecords(
    'gate',
    buildAngleStrokes([0, -4, 0]),
    sessionFields,
  );
  const services = createFakeServices();
  await seedRecords(services, { sessions: [...sessions, ...otherSessions], putts });
  return renderWithProviders(<DrillResultCard session={sessions[0]} putts={putts} />, { services });
}

describe('DrillResultCard', () => {
  it('shows the score and each attempt of a drill that was ended early', async () => {
    await renderCard();

    expect(screen.getByText('Gate drill · Ended early')).toBeOnTheScreen();
    expect(screen.getByTestId('drill-score')).toHaveTextContent('2 of 10');
    expect(screen.getByLabelText('Putt 2: Missed left')).toBeOnTheScreen();
  });

  it.each([
    [1, 'Personal best'],
    [2, 'Matches your best'],
    [3, 'Best 3'],
  ])('compares the score with another session that scored %p', async (drillScore, expectedText) => {
    await renderCard({ otherSessions: [buildSession({ drillType: 'gate', drillScore })] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('becomes the personal best when the better session is deleted', async () => {
    const bestSession = buildSession({ drillType: 'gate', drillScore: 9 });
    const { services } = await renderCard({ otherSessions: [bestSession] });
    await act(() => services.records.deleteSession(bestSession.id));

    expect(await screen.findByText('Personal best')).toBeOnTheScreen();
  });

  it('claims no personal best for an open drill', async () => {
    await renderCard({ sessionFields: { endedAt: null } });

    expect(screen.getByText('Gate drill · In progress')).toBeOnTheScreen();
    expect(screen.queryByText('Personal best')).toBeNull();
  });
});
