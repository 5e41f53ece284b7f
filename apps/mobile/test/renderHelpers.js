/** Renders one element inside the app's providers, on fake services. */

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import createFakeServices from '../dev/fakes/createFakeServices';
import AppProviders from '../src/components/AppProviders';
import createRuntime from '../src/stores/createRuntime';

const Stack = createNativeStackNavigator();
const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach(stopListeners => stopListeners()));

/** Returns a started runtime, which is stopped after the test. */
export async function createTestRuntime({ services = createFakeServices(), settings = {} } = {}) {
  const runtime = createRuntime(services);
  await runtime.loadState();
  await runtime.stores.settings.getState().updateSettings(settings);
  stopFunctions.push(runtime.startListeners());
  return runtime;
}

/** Renders `element` as the only screen of a stack, and resolves to the runtime. */
export async function renderWithProviders(element, { runtime, ...runtimeOptions } = {}) {
  const testRuntime = runtime ?? (await createTestRuntime(runtimeOptions));
  await renderAsync(
    <SafeAreaProvider>
      <AppProviders runtime={testRuntime}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    </SafeAreaProvider>,
  );
  return testRuntime;
}
