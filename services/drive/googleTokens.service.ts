import { TokenError, TokenResponse, exchangeCodeAsync, refreshAsync } from 'expo-auth-session';
import * as SecureStore from 'expo-secure-store';

import { DriveError } from '@/services/drive/driveError';
import type { GoogleClient, Grant } from '@/services/drive/googleConsent.service';

const TOKEN_ENDPOINT = { tokenEndpoint: 'https://oauth2.googleapis.com/token' };
const KEY = 'google.refreshToken';
const TIMEOUT_MS = 20_000;
const REFUSALS = ['invalid_grant', 'invalid_client', 'unauthorized_client'];

/** What is kept in memory for one signed-in account. */
interface Session {
  token?: TokenResponse;
  refreshing?: Promise<string>;
}

function asDriveError(error: unknown): DriveError {
  if (!(error instanceof TokenError)) return new DriveError('offline', { cause: error });
  return new DriveError(REFUSALS.includes(error.code) ? 'signedOut' : 'failed', { cause: error });
}

/** The library's requests have no timeout, and one that hung would hold up every sync. */
function withTimeout(request: Promise<TokenResponse>): Promise<TokenResponse> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DriveError('offline')), TIMEOUT_MS);
    request
      .then(resolve, (error) => reject(asDriveError(error)))
      .finally(() => clearTimeout(timer));
  });
}

/** The refresh token lives in the keychain, and the access token only in memory. */
export function createGoogleTokens({ clientId, redirectUri }: GoogleClient) {
  // Replaced at sign-in and sign-out, so that a refresh under way cannot revive the old account.
  let session: Session = {};

  async function renew(startedIn: Session): Promise<string> {
    const refreshToken = await SecureStore.getItemAsync(KEY);
    if (!refreshToken) throw new DriveError('signedOut');
    const token = await withTimeout(refreshAsync({ clientId, refreshToken }, TOKEN_ENDPOINT));
    if (startedIn !== session) throw new DriveError('busy');
    await keep(token);
    return token.accessToken;
  }

  async function keep(token: TokenResponse) {
    session.token = token;
    if (!token.refreshToken) return;
    await SecureStore.setItemAsync(KEY, token.refreshToken, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  }

  /** Requests that need a new token at the same time share one refresh. */
  function refresh(): Promise<string> {
    const startedIn = session;
    startedIn.refreshing ??= renew(startedIn).finally(() => delete startedIn.refreshing);
    return startedIn.refreshing;
  }

  return {
    refresh,

    async current() {
      return session.token && TokenResponse.isTokenFresh(session.token)
        ? session.token.accessToken
        : refresh();
    },

    async redeem({ code, verifier }: Grant) {
      const request = { clientId, redirectUri, code, extraParams: { code_verifier: verifier } };
      const token = await withTimeout(exchangeCodeAsync(request, TOKEN_ENDPOINT));
      session = {};
      await keep(token);
    },

    /** Does not revoke, which would sign out the user's other devices too. */
    async forget() {
      session = {};
      await SecureStore.deleteItemAsync(KEY);
    },
  };
}
