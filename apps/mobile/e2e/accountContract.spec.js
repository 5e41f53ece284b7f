import { createEmail } from './support/account';
import { describeContract, expectApiError } from './support/contract';
import { expect } from './support/fixtures';

describeContract(test => {
  test('takes the profile from the first sign-in only', async ({ client }) => {
    const email = createEmail();
    const profile = { locale: 'ko', units: 'imperial', region: 'KR', handedness: 'left' };
    const { user } = await client.signIn({ email, ...profile });

    expect(user).toEqual({
      id: expect.any(String),
      email,
      ...profile,
      isPremium: false,
      createdAt: expect.any(String),
    });
    expect((await client.signIn({ email, units: 'metric' })).user).toEqual(user);
  });

  test('accepts a code once', async ({ client: { authApi, getCode } }) => {
    const email = createEmail();
    await authApi.requestCode({ email });
    const code = getCode(email);
    await authApi.verifyCode({ email, code });

    await expectApiError(authApi.verifyCode({ email, code }), 400, 'invalid_code');
  });

  test('locks the email for 15 minutes at the fifth wrong code', async ({
    client: { authApi },
  }) => {
    const body = { email: createEmail(), code: '123456' };
    for (const attemptsLeft of [4, 3, 2, 1]) {
      await expectApiError(authApi.verifyCode(body), 400, 'invalid_code', { attemptsLeft });
    }

    const error = await authApi.verifyCode(body).catch(apiError => apiError);

    expect(error).toMatchObject({ status: 429, code: 'email_locked' });
    expect(Math.round((error.retryAtMs - Date.now()) / 60_000)).toBe(15);
    await expectApiError(authApi.requestCode(body), 429, 'email_locked');
  });

  test('refreshes until the token is revoked', async ({ client }) => {
    const { refresh, user } = await client.signIn();
    const { access } = await client.authApi.refreshAccessToken(refresh);
    expect(await client.createApi(access).getAccount()).toEqual(user);

    await client.authApi.revokeRefreshToken(refresh);
    await expectApiError(client.authApi.refreshAccessToken(refresh), 401, 'invalid_token');
  });

  test('refuses an unknown token on requests and on the socket', async ({ client }) => {
    const api = client.createApi('unknown');
    const { signal } = new AbortController();

    await expectApiError(api.getAccount(), 401, 'invalid_token');
    await expectApiError(api.watchRevisions({ signal, onRevision() {} }), 401, null);
  });

  test('changes profile fields but not isPremium', async ({ client }) => {
    const { api, user } = await client.signIn();
    expect(await api.updateAccount({ units: 'imperial', isPremium: true })).toEqual({
      ...user,
      units: 'imperial',
    });
  });

  test('reports a deleted account on refresh, and frees its email', async ({ client }) => {
    const { api, refresh, user } = await client.signIn();
    await api.deleteAccount();

    await expectApiError(client.authApi.refreshAccessToken(refresh), 401, 'account_deleted');
    expect((await client.signIn({ email: user.email })).user.id).not.toBe(user.id);
  });
});
