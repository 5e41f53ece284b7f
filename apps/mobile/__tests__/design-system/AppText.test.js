import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import AppText from '../../src/design-system/components/AppText';
import { renderWithProviders } from '../../test/renderHelpers';

jest.useFakeTimers();

describe('text that shrinks to fit', () => {
  it.each([
    { fontScale: 1, allowFontScaling: true, minHeight: 23 },
    { fontScale: 2, allowFontScaling: true, minHeight: 34 },
    { fontScale: 2, allowFontScaling: false, minHeight: 23 },
  ])('is a point taller than its line: %j', async ({ fontScale, allowFontScaling, minHeight }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    await renderWithProviders(
      <AppText adjustsFontSizeToFit allowFontScaling={allowFontScaling}>
        Ready
      </AppText>,
    );

    expect(screen.getByText('Ready')).toHaveStyle({ minHeight });
  });
});
