import { themes } from '../../src/design-system/themes';

const BASE_SURFACES = ['background', 'surface', 'surfaceMuted'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [...BASE_SURFACES, 'primaryContainer', 'successContainer', 'errorContainer'],
  textSecondary: BASE_SURFACES,
  primaryText: [...BASE_SURFACES, 'primaryContainer'],
  missLeft: BASE_SURFACES,
  missRight: BASE_SURFACES,
  success: [...BASE_SURFACES, 'successContainer'],
  error: [...BASE_SURFACES, 'errorContainer'],
  onPrimary: ['primary'],
  onSecondary: ['secondary'],
  onMiss: ['missLeft', 'missRight', 'success'],
  onOverlayMuted: ['overlay'],
  onTurfMuted: ['turf700'],
};

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('themes', () => {
  it.each(Object.values(themes))('gives all text a contrast of 4.5 in $name', ({ colors }) => {
    const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR)
      .flatMap(([text, backgrounds]) => backgrounds.map(background => [text, background]))
      .filter(([text, background]) => computeContrast(colors[text], colors[background]) < 4.5);

    expect(failingPairs).toEqual([]);
  });
});
