import { renderAsync } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import createFakeServices from '../dev/fakes/createFakeServices';

/** Renders the whole app, and resolves to its services. Passing them again simulates a restart. */
export default async function renderApp(services = createFakeServices()) {
  await renderAsync(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  return services;
}
