import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useNavigation } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import useRecordQuery from '../../src/hooks/useRecordQuery';
import { buildSession } from '../../test/builders';
import { renderWithProviders } from '../../test/renderHelpers';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

async function renderSessionCount() {
  const query = jest.fn(async records => (await records.listSessionPage()).sessions.length);
  const view = { query };

  function QueryScreen() {
    Object.assign(view, { result: useRecordQuery(query), navigation: useNavigation() });
    return null;
  }

  const { services } = await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Query">{() => <QueryScreen />}</Stack.Screen>
      <Stack.Screen name="Other">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );
  view.saveSessions = count =>
    act(() =>
      Promise.all(
        Array.from({ length: count }, () => services.records.saveSession(buildSession())),
      ),
    );
  return view;
}

it('shows a burst of changes after at most two reads', async () => {
  const view = await renderSessionCount();
  expect(view.result).toMatchObject({ status: 'ready', data: 0 });

  await view.saveSessions(10);

  expect(view.result.data).toBe(10);
  expect(view.query).toHaveBeenCalledTimes(3);
});

it('does not read while another screen is focused, and reads once on return', async () => {
  const view = await renderSessionCount();
  await act(async () => view.navigation.navigate('Other'));
  await view.saveSessions(3);
  expect(view.query).toHaveBeenCalledTimes(1);

  await act(async () => view.navigation.popTo('Query'));

  expect(view.result.data).toBe(3);
  expect(view.query).toHaveBeenCalledTimes(2);
});

it('keeps the previous data after an error, and recovers on reload', async () => {
  const view = await renderSessionCount();
  view.query.mockRejectedValueOnce(new Error('Storage read failed'));
  await view.saveSessions(1);
  expect(view.result).toMatchObject({ status: 'error', data: 0 });

  await act(() => view.result.reload());

  expect(view.result).toMatchObject({ status: 'ready', data: 1 });
});
