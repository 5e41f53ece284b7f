/** The in-memory server's sign-in, tokens and account. */

import createId from '../../src/services/createId';
import HttpError from './HttpError';

const CODE_LIFETIME_MS = 10 * 60_000;
const LOCK_DURATION_MS = 15 * 60_000;
const MAX_FAILURE_COUNT = 5;
const DEFAULT_PROFILE = { locale: 'en', units: 'metric', region: '', handedness: 'right' };

const pickProfile = body =>
  Object.fromEntries(Object.entries(body).filter(([field]) => field in DEFAULT_PROFILE));

function getUnlockedChallenge({ challenges }, email) {
  if (!challenges.has(email)) {
    challenges.set(email, { code: null, expiresAtMs: 0, failureCount: 0, lockedUntilMs: 0 });
  }
  const challenge = challenges.get(email);
  const retryAfterSeconds = Math.ceil((challenge.lockedUntilMs - Date.now()) / 1000);
  if (retryAfterSeconds > 0) {
    throw new HttpError(429, 'email_locked', { retryAfterSeconds });
  }
  return challenge;
}

function consumeCode(state, email, code) {
  const challenge = getUnlockedChallenge(state, email);
  if (challenge.code === code && Date.now() < challenge.expiresAtMs) {
    state.challenges.delete(email);
    return;
  }
  challenge.failureCount += 1;
  if (challenge.failureCount < MAX_FAILURE_COUNT) {
    throw new HttpError(400, 'invalid_code', {
      attemptsLeft: MAX_FAILURE_COUNT - challenge.failureCount,
    });
  }
  Object.assign(challenge, { failureCount: 0, lockedUntilMs: Date.now() + LOCK_DURATION_MS });
  throw new HttpError(429, 'email_locked', { retryAfterSeconds: LOCK_DURATION_MS / 1000 });
}

function createAccount(email, profile) {
  const createdAt = new Date().toISOString();
  return {
    user: { id: createId(), email, ...DEFAULT_PROFILE, ...profile, isPremium: false, createdAt },
    isDeleted: false,
    revision: 0,
    feed: new Map(),
    clips: new Map(),
    sockets: new Set(),
  };
}

function issueToken(accountsByToken, account) {
  const token = createId();
  accountsByToken.set(token, account);
  return token;
}

export function authenticateToken(accountsByToken, token) {
  const account = accountsByToken.get(token);
  if (!account || account.isDeleted) {
    throw new HttpError(401, account ? 'account_deleted' : 'invalid_token');
  }
  return account;
}

export const accountRoutes = {
  'POST /auth/code': ({ state, body }) => {
    Object.assign(getUnlockedChallenge(state, body.email), {
      code: String(Math.floor(100_000 + 900_000 * Math.random())),
      expiresAtMs: Date.now() + CODE_LIFETIME_MS,
    });
  },

  'POST /auth/verify': ({ state, body }) => {
    consumeCode(state, body.email, body.code);
    const account = state.accounts.get(body.email) ?? createAccount(body.email, pickProfile(body));
    state.accounts.set(body.email, account);
    return {
      access: issueToken(state.accessTokens, account),
      refresh: issueToken(state.refreshTokens, account),
      user: account.user,
    };
  },

  'POST /auth/refresh': ({ state, body }) => ({
    access: issueToken(state.accessTokens, authenticateToken(state.refreshTokens, body.refresh)),
  }),

  'POST /auth/logout': ({ state, body }) => {
    state.refreshTokens.delete(body.refresh);
  },

  'GET /account': ({ account }) => account.user,
  'PATCH /account': ({ account, body }) => Object.assign(account.user, pickProfile(body)),

  'DELETE /account': ({ state, account }) => {
    Object.assign(account, { isDeleted: true });
    state.accounts.delete(account.user.email);
    account.sockets.forEach(socket => socket.refuseToken());
  },
};
