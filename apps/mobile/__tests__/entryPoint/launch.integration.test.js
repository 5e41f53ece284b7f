import { screen } from '@testing-library/react-native';
import {
  getClipPath,
  launchApp,
  launchAsGuest,
  mockPhone,
  pressTestId,
  seedPutt,
} from '../../test/native/phoneDriver';
import { pressText } from '../../test/accountScreens';
import changeAppState from '../../test/changeAppState';

jest.useFakeTimers();

const KOREAN_LOCALE = { languageTags: ['ko-KR'], country: 'KR', usesMetricSystem: true };

describe("the phone's locale", () => {
  it('selects Korean and the Green tab in Korea', async () => {
    await mockPhone({ locale: KOREAN_LOCALE });
    await launchAsGuest();

    expect(screen.getByTestId('tab-Green')).toHaveTextContent(/그린/);
  });

  it('selects English and feet for Spanish in the United States', async () => {
    await mockPhone({
      locale: { languageTags: ['es-US'], country: 'US', usesMetricSystem: false },
    });
    await launchAsGuest();

    expect(screen.getByLabelText('Target distance, ft')).toBeOnTheScreen();
  });

  it('is read again on a return to the foreground', async () => {
    const phone = await mockPhone();
    await launchApp();

    await changeAppState('background');
    phone.locale = KOREAN_LOCALE;
    await changeAppState('active');

    expect(screen.getByText('게스트로 계속하기')).toBeOnTheScreen();
  });
});

it('deletes only the temporary files that a killed app left', async () => {
  const { files } = await mockPhone();
  const putt = await seedPutt();
  ['tmp/recording.mp4', 'Caches/clip.mp4.part', 'Caches/sound-1.wav', 'Caches/Cache.db'].forEach(
    path => files.set(`/app/${path}`, Buffer.alloc(1)),
  );

  await launchApp();

  expect([...files.keys()]).toEqual([getClipPath(putt), '/app/Caches/Cache.db']);
});

it('says that the store is unavailable', async () => {
  await mockPhone();
  await launchAsGuest();
  await pressTestId('tab-Profile');

  await pressText('Upgrade');

  expect(screen.getByText(/^The store isn't available/)).toBeOnTheScreen();
});
