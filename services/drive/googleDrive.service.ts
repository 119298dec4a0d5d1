import { Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

import { createDriveClient } from '@/services/drive/driveClient.service';
import { askConsent, type ConsentOptions } from '@/services/drive/googleConsent.service';
import { createGoogleTokens } from '@/services/drive/googleTokens.service';
import type { Drive } from '@/types/drive.types';

const GOOGLE = {
  baseUrl: 'https://www.googleapis.com',
  timeoutMs: 20_000,
  transferTimeoutMs: 180_000,
  firstRetryMs: 1000,
};

/**
 * Gives null in a build with no client id for this platform. `applicationId` is the iOS bundle
 * identifier or the Android package, which Google takes as the scheme of the redirect.
 */
export function createGoogleDrive(applicationId: string): Drive | null {
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  if (!clientId) return null;

  const google = { clientId, redirectUri: `${applicationId}:/oauthredirect` };
  const tokens = createGoogleTokens(google);

  async function authorise(options: ConsentOptions): Promise<boolean> {
    const grant = await askConsent(google, options);
    if (grant) await tokens.redeem(grant);
    return grant !== null;
  }

  return {
    client: createDriveClient(tokens, GOOGLE),
    signIn: () => authorise({ prompt: [Prompt.SelectAccount, Prompt.Consent] }),
    pickFiles: (fileIds, email) =>
      authorise({
        prompt: Prompt.Consent,
        extraParams: {
          trigger_onepick: 'true',
          allow_multiple: 'true',
          file_ids: fileIds.join(','),
          login_hint: email,
        },
      }),
    signOut: tokens.forget,
  };
}
