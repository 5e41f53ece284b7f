import createInMemoryServer from '../server/createInMemoryServer';
import createTestDevice from './createTestDevice';
import { advanceTime } from './fakeClock';

export const EMAIL = 'mina@example.com';
export const OTHER_EMAIL = 'joon@example.com';

/** Lets a small sync finish, but not the shortest retry delay. */
export const waitForSync = () => advanceTime(800);

/** Resolves to `{server, device}`, with the device signed in as EMAIL and in sync. */
export default async function createSyncedDevice(server = createInMemoryServer()) {
  const device = await createTestDevice(server);
  await device.signIn(EMAIL);
  await waitForSync();
  return { server, device };
}
