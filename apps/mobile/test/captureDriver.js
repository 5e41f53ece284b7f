/** Drives Practice home, Setup and capture on a scripted camera. Needs fake timers. */

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import createFakeServices from '../dev/fakes/createFakeServices';
import { seedRecords } from '../dev/storedRecords';
import AppProviders from '../src/components/AppProviders';
import CaptureScreen from '../src/screens/practice/CaptureScreen';
import PracticeHomeScreen from '../src/screens/practice/PracticeHomeScreen';
import createScriptedCamera from './createScriptedCamera';
import { createTestRuntime } from './renderHelpers';
import { ARMED_EVENT, BALL, buildMeasuredEvent, toEvent } from './trackerEvents';

export const CAMERA_LAYOUT = { width: 360, height: 640 };
const SAVE_DURATION_MS = 600;
const ROUTE_NAMES = ['Tabs', 'Capture', 'Drill', 'Replay', 'SessionSummary'];

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function EmptyScreen() {
  return null;
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(label) {
  await fireEventAsync.press(screen.getAllByLabelText(label).pop());
  await advanceTime(0);
}

/** Renders a stack of `routeNames` in which only the screens of `components` have content. */
async function renderStack(
  routeNames,
  components,
  { settings, records = {}, camera = createScriptedCamera() },
) {
  const services = { ...createFakeServices(), camera };
  await seedRecords(services, records);
  const runtime = await createTestRuntime({
    services,
    settings: { hasOfferedCalibration: true, ...settings },
  });
  await renderAsync(
    <SafeAreaProvider>
      <AppProviders runtime={runtime}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: routeNames.map(name => ({ name })) }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {ROUTE_NAMES.map(name => (
              <Stack.Screen key={name} name={name} component={components[name] ?? EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  return services;
}

/** Resolves to the fake services. `options` is `{settings?, records?, camera?, components?}`. */
export function openPractice({ components, ...options } = {}) {
  return renderStack(
    ['Tabs'],
    { Tabs: PracticeHomeScreen, Capture: CaptureScreen, ...components },
    options,
  );
}

/** Like `openPractice`, but starts on the Capture screen. */
export function openSetup({ components, ...options } = {}) {
  return renderStack(['Tabs', 'Capture'], { Capture: CaptureScreen, ...components }, options);
}

export function listRouteNames() {
  return navigationRef.getRootState().routes.map(route => route.name);
}

export function emitEvents({ camera }, ...events) {
  return act(async () => events.map(toEvent).forEach(event => camera.view.props.onEvent(event)));
}

export function tapCamera(x, y) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, x, y }));
  return act(async () => fireGestureHandler(getByGestureTestId('aim-tap'), events));
}

/** In Setup: marks the ball and the target. */
export async function setLine(services) {
  const layoutEvent = { nativeEvent: { layout: CAMERA_LAYOUT } };
  await fireEventAsync(screen.getByTestId('camera-pane'), 'layout', layoutEvent);
  await tapCamera(180, 400);
  await emitEvents(services, { type: 'ballLocked', ball: BALL });
  await tapCamera(180, 160);
}

/** In Setup: sets the line, presses Start and rests a ball. */
export async function armCapture(services) {
  await setLine(services);
  await fireEventAsync.press(screen.getByTestId('start-putting'));
  await emitEvents(services, ARMED_EVENT);
}

/** Opens Setup and arms a new session. Takes the options of `openPractice`. */
export async function startSession(options) {
  const services = await openSetup(options);
  await armCapture(services);
  return services;
}

export async function strikePutt(services, measurementFields) {
  await emitEvents(
    services,
    ARMED_EVENT,
    'impact',
    'trackEnded',
    buildMeasuredEvent(measurementFields),
  );
  await advanceTime(SAVE_DURATION_MS);
}

export function listUtterances({ speech }) {
  return speech.controls.utterances.map(utterance => utterance.text);
}
