import { renderAsync } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import createFakeServices from '../dev/fakes/createFakeServices';

// Each illustration has hundreds of elements, which take longer to render than the screens.
jest.mock('../src/design-system/components/Illustration', () => () => null);

/** Renders the whole app, and resolves to its services. Passing them again simulates a restart. */
export default async function renderApp(services = createFakeServices()) {
  await renderAsync(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  return services;
}
