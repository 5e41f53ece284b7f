import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ErrorBoundary from '../../src/components/ErrorBoundary';
import { renderWithProviders } from '../../test/renderHelpers';

describe('ErrorBoundary', () => {
  it('renders its content again on a retry after a render error', async () => {
    // React logs the error that the boundary catches.
    console.error.mockImplementation(() => {});
    let shouldThrow = true;
    function Content() {
      if (shouldThrow) {
        throw new Error('Render failed');
      }
      return <Text>Recovered</Text>;
    }
    await renderWithProviders(
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>,
    );
    shouldThrow = false;

    await fireEventAsync.press(screen.getByText('Try again'));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
