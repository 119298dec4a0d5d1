import { AuthRequest, type AuthRequestConfig, type AuthSessionResult } from 'expo-auth-session';
import * as Linking from 'expo-linking';

import { PlanError } from '@/planning/planError';

const CONSENT_PAGE = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };

/** Google's picker opens only when this is the one scope. */
const SCOPE = 'https://www.googleapis.com/auth/drive.file';

const LATE_REDIRECT_MS = 1000;

export interface GoogleClient {
  clientId: string;
  redirectUri: string;
}

export interface Grant {
  code: string;
  verifier: string;
}

export type ConsentOptions = Pick<AuthRequestConfig, 'prompt' | 'extraParams'>;

/**
 * On Android the app can be back in front before Google's redirect arrives. The library then reports
 * a dismissal, so this waits a moment for the redirect.
 */
async function prompt(request: AuthRequest): Promise<AuthSessionResult> {
  const redirects: string[] = [];
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(request.redirectUri)) redirects.push(url);
  });
  try {
    const result = await request.promptAsync(CONSENT_PAGE);
    if (result.type !== 'dismiss') return result;
    await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_MS));
    return redirects.length > 0 ? request.parseReturnUrl(redirects[0]) : result;
  } finally {
    subscription.remove();
  }
}

/** Opens Google's page in the system browser, with PKCE. Gives null when the user backs out. */
export async function askConsent(
  client: GoogleClient,
  options: ConsentOptions,
): Promise<Grant | null> {
  const request = new AuthRequest({ ...client, ...options, scopes: [SCOPE] });
  const result = await prompt(request);
  if (result.type === 'success') {
    return { code: result.params.code, verifier: request.codeVerifier! };
  }
  if (result.type !== 'error' || result.params.error === 'access_denied') return null;
  throw new PlanError("Signing in to Google didn't work. Try again.");
}
