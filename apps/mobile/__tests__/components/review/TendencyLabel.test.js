import { screen } from '@testing-library/react-native';
import TendencyLabel from '../../../src/components/review/TendencyLabel';
import { buildPutt } from '../../../test/builders';
import { renderWithProviders } from '../../../test/renderHelpers';

describe('TendencyLabel', () => {
  it.each([
    ['Pushes right →', 'right', [1, 1.2, 1.4]],
    ['← Pushes left', 'left', [-1, -1.2, -1.4]],
    ['No clear tendency', 'right', [-1, 0, 1]],
    ['No tendency yet', 'right', [2, 2]],
  ])(
    'reads "%s" for a %s-handed golfer with angles %j',
    async (expected, handedness, anglesDeg) => {
      const putts = anglesDeg.map(startAngleDeg => buildPutt({ startAngleDeg }));

      await renderWithProviders(<TendencyLabel putts={putts} />, { settings: { handedness } });

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );
});
