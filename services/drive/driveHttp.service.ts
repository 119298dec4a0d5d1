import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { z } from 'zod';

import { DriveError, nullOn } from '@/services/drive/driveError';
import type { AccessTokens, DriveFailure } from '@/types/drive.types';
import { logError } from '@/utils/log';

export interface DriveHttpSettings {
  baseUrl: string;
  timeoutMs: number;
  /** For a request that carries a whole file. */
  transferTimeoutMs: number;
  firstRetryMs: number;
}

const RETRIES = 4;
const LONGEST_RETRY_MS = 32_000;

const FAILURES_BY_REASON = new Map<string, DriveFailure>([
  ['invalidSharingRequest', 'inviteRefused'],
  ['rateLimitExceeded', 'busy'],
  ['userRateLimitExceeded', 'busy'],
  ['sharingRateLimitExceeded', 'overQuota'],
  ['dailyLimitExceeded', 'overQuota'],
  ['storageQuotaExceeded', 'full'],
  ['appNotAuthorizedToFile', 'notPicked'],
  ['insufficientFilePermissions', 'readOnly'],
  ['insufficientPermissions', 'signedOut'],
  ['domainPolicy', 'blocked'],
  ['accessNotConfigured', 'notSetUp'],
]);

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

/** Bodies arrive as text, since a proxy or an overloaded server may answer with HTML. */
export function readBody<T>(body: string, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(body));
  } catch (error) {
    logError('drive reply', error);
    return null;
  }
}

function reasonIn(body: string): string {
  return readBody(body, errorBodySchema)?.error.errors[0]?.reason ?? '';
}

function failureOf(error: unknown): DriveFailure {
  if (!isAxiosError<string>(error)) return 'failed';
  if (!error.response) return 'offline';
  const { status, data } = error.response;
  if (status === 401) return 'signedOut';
  if (status === 404) return 'notFound';
  if (status === 429 || status >= 500) return 'busy';
  return FAILURES_BY_REASON.get(reasonIn(data)) ?? 'failed';
}

/** An axios error holds its request with the access token, which must stay out of the log. */
function withoutRequest(error: unknown): unknown {
  if (!isAxiosError<string>(error)) return error;
  const { name, code, response } = error;
  return { name, code, status: response?.status, reason: response && reasonIn(response.data) };
}

/** Sends a request with the token, backs off while Drive is busy, and refreshes a token once. */
export function createDriveHttp(tokens: AccessTokens, settings: DriveHttpSettings) {
  const http = create({
    baseURL: settings.baseUrl,
    timeout: settings.timeoutMs,
    responseType: 'text',
  });
  axiosRetry(http, {
    retries: RETRIES,
    shouldResetTimeout: true,
    retryCondition: (error) => failureOf(error) === 'busy',
    retryDelay: (count, error) =>
      Math.min(LONGEST_RETRY_MS, exponentialDelay(count - 1, error, settings.firstRetryMs)),
  });

  async function sendWith(
    token: string,
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse<string>> {
    try {
      return await http.request({
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${token}` },
      });
    } catch (error) {
      throw new DriveError(failureOf(error), { cause: withoutRequest(error) });
    }
  }

  return async function send(request: AxiosRequestConfig) {
    const response = await sendWith(await tokens.current(), request).catch(nullOn('signedOut'));
    return response ?? sendWith(await tokens.refresh(), request);
  };
}
