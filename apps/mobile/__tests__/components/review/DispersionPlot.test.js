import { fireEvent, screen } from '@testing-library/react-native';
import DispersionPlot from '../../../src/components/review/DispersionPlot';
import SvgLabel from '../../../src/design-system/components/SvgLabel';
import { buildPutt } from '../../../test/builders';
import { renderWithProviders } from '../../../test/renderHelpers';

const LONG_PUTT = buildPutt({ offlineCm: 8, distanceM: 3.6 });

async function renderAxisLabels(putts, settings) {
  await renderWithProviders(<DispersionPlot putts={putts} />, { settings });
  const layout = { width: 358, height: 204 };
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout } });
  return screen.UNSAFE_queryAllByType(SvgLabel).map(label => label.props.children);
}

describe('DispersionPlot', () => {
  it('describes the putts to screen readers', async () => {
    await renderWithProviders(<DispersionPlot putts={[LONG_PUTT, buildPutt()]} />);

    expect(screen.getByRole('img')).toHaveAccessibleName(/0 left, 1 on line, 1 right/);
  });

  it.each([
    ['metric', ['3.5 m', '3.0 m', '← L 20 cm', '20 cm R →']],
    ['imperial', ['11.8 ft', '10.8 ft', '9.8 ft', '← L 8 in', '8 in R →']],
  ])('labels its axes in %s units', async (units, expected) => {
    expect(await renderAxisLabels([LONG_PUTT], { units })).toEqual(expected);
  });

  it('labels lengths relative to the target when its distance varied', async () => {
    const putts = [LONG_PUTT, buildPutt({ targetDistanceM: 6, distanceM: 5.4 })];

    expect((await renderAxisLabels(putts)).slice(0, 3)).toEqual(['+0.5 m', 'Target', '−0.5 m']);
  });

  it('has no axes when every putt failed', async () => {
    expect(await renderAxisLabels([buildPutt({ status: 'failed' })])).toEqual([]);
  });
});
