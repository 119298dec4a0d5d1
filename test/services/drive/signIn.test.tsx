import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import { createGoogleDrive } from '@/services/drive/googleDrive.service';
import { createGoogleTokens } from '@/services/drive/googleTokens.service';

// expo-auth-session runs as it is, over stand-ins for the native modules and for Google.

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      createHash('sha256').update(text).digest('base64'),
  };
});

const REDIRECT = 'app.spanwise:/oauthredirect';
const openPage = WebBrowser.openAuthSessionAsync as jest.Mock;
const tokenEndpoint = jest.fn();

const fieldsOf = (query: string) => Object.fromEntries(new URLSearchParams(query));
const pageQuery = () => fieldsOf(openPage.mock.lastCall[0].split('?')[1]);
const redirectWith = (query: string) => `${REDIRECT}?state=${pageQuery().state}&${query}`;
const tokenRequest = () => fieldsOf(tokenEndpoint.mock.lastCall[1].body);
const replying = (body: object) => ({ headers: new Map(), json: async () => body });
const aDrive = () => createGoogleDrive('app.spanwise')!;

async function tokensAfterRestart() {
  await aDrive().signIn();
  tokenEndpoint.mockReset().mockResolvedValue(replying({ access_token: 'new', expires_in: 3599 }));
  return createGoogleTokens({ clientId: 'client', redirectUri: REDIRECT });
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
  mockKeychain.clear();
  globalThis.fetch = tokenEndpoint;
  tokenEndpoint
    .mockReset()
    .mockResolvedValue(replying({ access_token: 'access', refresh_token: 'refresh' }));
  openPage.mockImplementation(async () => ({ type: 'success', url: redirectWith('code=c1') }));
});
afterEach(() => jest.useRealTimers());

test("there is no Drive without this platform's client id", () => {
  Object.assign(process.env, { [`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`]: '' });

  expect(createGoogleDrive('app.spanwise')).toBeNull();
});

test('sign-in asks for drive.file alone with PKCE', async () => {
  const client = { client_id: `${Platform.OS}-client`, redirect_uri: REDIRECT };

  expect(await aDrive().signIn()).toBe(true);

  expect(pageQuery()).toMatchObject({
    ...client,
    scope: 'https://www.googleapis.com/auth/drive.file',
    code_challenge_method: 'S256',
  });
  expect(tokenRequest()).toEqual({
    ...client,
    grant_type: 'authorization_code',
    code: 'c1',
    code_verifier: expect.stringMatching(/^\w{43,128}$/),
  });
});

test('sign-in keeps only the refresh token', async () => {
  await aDrive().signIn();

  expect([...mockKeychain.values()]).toEqual(['refresh']);
});

test('the picker offers just the two files', async () => {
  await aDrive().pickFiles(['plan', 'pack'], 'yuri@example.com');

  expect(pageQuery()).toMatchObject({
    prompt: 'consent',
    trigger_onepick: 'true',
    allow_multiple: 'true',
    file_ids: 'plan,pack',
  });
});

test.each([
  ['closing the page', () => ({ type: 'cancel' })],
  ['refusing access', () => ({ type: 'success', url: redirectWith('error=access_denied') })],
])('%s is backing out', async (_way, result) => {
  openPage.mockImplementation(result);

  expect(await aDrive().signIn()).toBe(false);
});

test('a redirect that belongs to another request is refused', async () => {
  openPage.mockResolvedValue({ type: 'success', url: `${REDIRECT}?state=other&code=c1` });

  await expect(aDrive().signIn()).rejects.toThrow("didn't work");
  expect(tokenEndpoint).not.toHaveBeenCalled();
});

test('a redirect that arrives just after the page reports a dismissal still signs in', async () => {
  openPage.mockImplementation(async () => {
    const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    setTimeout(() => listener({ url: redirectWith('code=c1') }), 10);
    return { type: 'dismiss' };
  });

  expect(await aDrive().signIn()).toBe(true);
});

test('one silent refresh serves every request and keeps the refresh token', async () => {
  const tokens = await tokensAfterRestart();

  await Promise.all([tokens.current(), tokens.current()]);

  expect(await tokens.current()).toBe('new');
  expect(tokenEndpoint).toHaveBeenCalledTimes(1);
  expect(tokenRequest()).toMatchObject({ grant_type: 'refresh_token', refresh_token: 'refresh' });
  expect([...mockKeychain.values()]).toEqual(['refresh']);
});

test('a dead refresh token means signing in again', async () => {
  const tokens = await tokensAfterRestart();
  tokenEndpoint.mockResolvedValue(replying({ error: 'invalid_grant' }));

  await expect(tokens.current()).rejects.toMatchObject({ problem: 'signedOut' });
});

test('a refresh that gets no answer is offline and no sign-out', async () => {
  const tokens = await tokensAfterRestart();
  tokenEndpoint.mockReturnValueOnce(new Promise(() => {}));
  jest.useFakeTimers();

  const failure = tokens.current().catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ problem: 'offline' });
  expect(await tokens.current()).toBe('new');
});

test('a refresh under way does not outlast signing out', async () => {
  const tokens = await tokensAfterRestart();

  await Promise.allSettled([tokens.current(), tokens.forget()]);

  await expect(tokens.current()).rejects.toMatchObject({ problem: 'signedOut' });
  expect(mockKeychain.size).toBe(0);
});
