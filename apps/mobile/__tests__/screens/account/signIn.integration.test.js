import { screen } from '@testing-library/react-native';
import {
  enterCode,
  passTime,
  pressText,
  renderSignIn,
  submitEmail,
} from '../../../test/accountScreens';
import renderApp from '../../../test/renderApp';
import { EMAIL } from '../../../test/sync/createSyncedDevice';

jest.useFakeTimers();

const WRONG_CODE = '000000';

const expectTabs = () => expect(screen.getByTestId('tab-Practice')).toBeOnTheScreen();
const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

async function skipMinutes(minuteCount) {
  jest.setSystemTime(Date.now() + minuteCount * 60_000);
  await passTime(1000);
}

it('continues as a guest, and does not ask again after a restart', async () => {
  const { services } = await renderSignIn();
  await pressText('Continue as guest');
  expectTabs();

  await screen.unmountAsync();
  await renderApp(services);

  expectTabs();
});

it('signs in with an email and a code as people type them', async () => {
  const { server } = await renderSignIn();

  await submitEmail(' Mina@Example.com ');
  await enterCode(server.getCode(EMAIL).replace(/^.../, '$& '));

  expectTabs();
  expectText("You're signed in");
});

it('explains a malformed email without a request', async () => {
  const { server } = await renderSignIn();

  await submitEmail('mina@example');

  expectText('Enter an email address, like you@example.com.');
  expect(server.listRequests()).toEqual([]);
});

it('retries each step when the server is unreachable', async () => {
  const { server } = await renderSignIn();
  server.queueFault('lostRequest');
  await submitEmail();
  expectText(/Couldn't reach Holeward/);
  await pressText('Retry');

  server.queueFault('serverError');
  await enterCode(server.getCode(EMAIL));
  await pressText('Retry');

  expectTabs();
});

it('counts the tries, then locks with a countdown until the lock ends', async () => {
  await renderSignIn();
  await submitEmail();
  for (const tries of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterCode(WRONG_CODE);
    expectText(`That code isn't right. You have ${tries} left.`);
    await pressText('Try again');
  }

  await enterCode(WRONG_CODE);
  await skipMinutes(1);
  expectText('Try again in 13:59');
  expect(screen.getByLabelText('Resend code')).toBeDisabled();

  await skipMinutes(14);
  expect(screen.queryByText(/locked/)).toBeNull();
  expect(screen.getByLabelText('Resend code')).toBeEnabled();
});

it('reports an expired code, and accepts a resent one', async () => {
  const { server } = await renderSignIn();
  await submitEmail();
  expectText('Resend in 0:30');
  await skipMinutes(10);

  await enterCode(server.getCode(EMAIL));
  expectText('That code has expired. Ask for a new one.');
  await pressText('Email me a new code');
  await enterCode(server.getCode(EMAIL));

  expectTabs();
});

it('resends a code after 30 seconds', async () => {
  const { server } = await renderSignIn();
  await submitEmail();
  await skipMinutes(0.5);

  await pressText('Resend code');

  expect(server.listRequests('POST /auth/code')).toHaveLength(2);
});

it('offers a new code when an accepted one could not be stored', async () => {
  const { server, services } = await renderSignIn();
  await submitEmail();
  services.keyValueStorage.controls.setWritesFailing(true);
  await enterCode(server.getCode(EMAIL));
  expectText(/^Couldn't save/);

  services.keyValueStorage.controls.setWritesFailing(false);
  await pressText('Email me a new code');
  await enterCode(server.getCode(EMAIL));

  expectTabs();
});
