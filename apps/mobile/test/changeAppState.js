import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sets the mocked AppState, and notifies the listeners that are still subscribed. */
export default async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const isSubscribed = index => results[index].value.remove.mock.calls.length === 0;
  AppState.currentState = appState;
  await act(async () => {
    calls
      .filter(([eventName], index) => eventName === 'change' && isSubscribed(index))
      .forEach(([, listener]) => listener(appState));
  });
}
