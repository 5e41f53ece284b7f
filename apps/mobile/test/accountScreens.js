/** Drives the whole app, on fake timers, against the in-memory server. */

import { act, fireEventAsync, screen } from '@testing-library/react-native';
import createFakeServices from '../dev/fakes/createFakeServices';
import { seedRecords } from '../dev/storedRecords';
import { buildPutt, buildSession } from './builders';
import renderApp from './renderApp';
import createInMemoryServer from './server/createInMemoryServer';
import { EMAIL } from './sync/createSyncedDevice';

export const passTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
export const pressText = text => fireEventAsync.press(screen.getAllByText(text).at(-1));
export const enterCode = code => fireEventAsync.changeText(screen.getByTestId('code-input'), code);

export async function submitEmail(email = EMAIL) {
  await fireEventAsync.changeText(screen.getByTestId('email-input'), email);
  await pressText('Email me a code');
}

/** Opens on Sign-in. Each item of `puttFields` becomes a guest's putt with a clip. */
export async function renderSignIn(puttFields = []) {
  const server = createInMemoryServer();
  const services = createFakeServices({ serverTransport: server.transport, isGuest: false });
  for (const fields of puttFields) {
    const session = buildSession();
    const putt = buildPutt({ sessionId: session.id, ...fields });
    putt.clipLocalUri = `${putt.id}.mp4`;
    services.files.controls.writeClip(putt.clipLocalUri, new Uint8Array(1));
    await seedRecords(services, { sessions: [session], putts: [putt] });
  }
  await renderApp(services);
  return { server, services };
}

export async function renderProfile({ isSignedIn = true, puttFields = [{}] } = {}) {
  const context = await renderSignIn(puttFields);
  if (isSignedIn) {
    await submitEmail();
    await enterCode(context.server.getCode(EMAIL));
  } else {
    await pressText('Continue as guest');
  }
  await pressText('Profile');
  return context;
}
