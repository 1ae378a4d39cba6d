import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { redirectSystemPath } from '@/app/+native-intent';
import { getSignInRedirectUri } from '@/src/core/domain/backup/signInRedirect';
import { GoogleAccount } from '@/src/core/infrastructure/backup/GoogleAccount';

const REDIRECT_URI = getSignInRedirectUri('app.example');
const mockSecureItems = new Map<string, string>();

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockSecureItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockSecureItems.set(key, value),
  deleteItemAsync: async (key: string) => mockSecureItems.delete(key),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const account = new GoogleAccount(() => ({ clientId: 'client', redirectUri: REDIRECT_URI }));
const fetchMock = jest.fn();

function answerPrompt(parameters: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    const state = new URL(url).searchParams.get('state')!;
    return { type: 'success', url: `${REDIRECT_URI}?${new URLSearchParams({ state, ...parameters })}` };
  });
}

function answerTokenRequest(body: object) {
  fetchMock.mockResolvedValue({ headers: new Map(), json: async () => body });
}

function getPromptParameters() {
  return Object.fromEntries(new URL(jest.mocked(openAuthSessionAsync).mock.lastCall![0]).searchParams);
}

function getTokenParameters() {
  return Object.fromEntries(new URLSearchParams(fetchMock.mock.lastCall[1].body));
}

beforeEach(() => {
  mockSecureItems.clear();
  globalThis.fetch = fetchMock;
  answerPrompt({ code: 'code' });
  answerTokenRequest({ access_token: 'access', refresh_token: 'refresh' });
});

describe('signing in', () => {
  it('requests only the app data scope', async () => {
    await account.signIn();
    expect(getPromptParameters()).toMatchObject({
      scope: 'https://www.googleapis.com/auth/drive.appdata',
      response_type: 'code',
      redirect_uri: 'app.example:/oauthredirect',
    });
  });

  it('exchanges the code with the verifier of its PKCE challenge', async () => {
    await account.signIn();
    const { code, code_verifier: verifier } = getTokenParameters();
    expect(code).toBe('code');
    expect(getPromptParameters().code_challenge).toBe(
      createHash('sha256').update(verifier).digest('base64url'),
    );
  });

  it('keeps both tokens in the secure store until sign-out', async () => {
    await account.signIn();
    expect([...mockSecureItems.values()]).toEqual(['access', 'refresh']);
    await account.signOut();
    expect(mockSecureItems.size).toBe(0);
  });

  it('treats a declined consent as a cancellation', async () => {
    answerPrompt({ error: 'access_denied' });
    await account.signIn();
    expect(await account.isSignedIn()).toBe(false);
  });

  it('rejects a redirect with another state', async () => {
    answerPrompt({ code: 'code', state: 'other' });
    await expect(account.signIn()).rejects.toMatchObject({ reason: 'signInFailed' });
  });
});

describe('renewing the access token', () => {
  beforeEach(() => account.signIn());

  it('sends the refresh token and stores the result', async () => {
    answerTokenRequest({ access_token: 'renewed' });
    await account.renewAccessToken();
    expect(getTokenParameters()).toEqual({
      grant_type: 'refresh_token',
      client_id: 'client',
      refresh_token: 'refresh',
    });
    expect(await account.getAccessToken()).toBe('renewed');
  });

  it('signs out when the grant has expired', async () => {
    answerTokenRequest({ error: 'invalid_grant' });
    await expect(account.renewAccessToken()).rejects.toMatchObject({ reason: 'signedOut' });
    expect(await account.isSignedIn()).toBe(false);
  });

  it('stays signed in when the network fails', async () => {
    fetchMock.mockRejectedValue(new Error('fetch failed'));
    await expect(account.renewAccessToken()).rejects.toMatchObject({ reason: 'offline' });
    expect(await account.isSignedIn()).toBe(true);
  });
});

describe('links that reach the router', () => {
  it('ignores the redirect while the app runs', () => {
    expect(redirectSystemPath({ path: `${REDIRECT_URI}?code=4/abc`, initial: false })).toBeNull();
  });

  it('opens Backup when the redirect launches the app', () => {
    expect(redirectSystemPath({ path: `${REDIRECT_URI}?code=4/abc`, initial: true })).toBe('/backup');
  });

  it('passes other links through', () => {
    const path = 'qurancompanion://reader?page=5';
    expect(redirectSystemPath({ path, initial: false })).toBe(path);
  });
});
