import { inspect } from 'node:util';

import { PlanError } from '@/planning/planError';
import { openDriveServer, refusal, type Reply } from '@/test/support/sync/driveServer';

async function download(replies: Reply[], timeoutMs?: number) {
  const { answer, client, close, received } = await openDriveServer(timeoutMs);
  answer(...replies);
  const result = await client.download('plan').catch((error: unknown) => error);
  close();
  return { result, received };
}

test.each([
  [400, 'invalidSharingRequest', 'inviteRefused'],
  [403, 'sharingRateLimitExceeded', 'overQuota'],
  [403, 'dailyLimitExceeded', 'overQuota'],
  [403, 'storageQuotaExceeded', 'full'],
  [403, 'appNotAuthorizedToFile', 'notPicked'],
  [403, 'insufficientFilePermissions', 'readOnly'],
  [403, 'domainPolicy', 'blocked'],
  [403, 'accessNotConfigured', 'notSetUp'],
  [403, 'somethingNew', 'failed'],
  [404, 'notFound', 'notFound'],
])('%i %s is %s, with no retry', async (status, reason, problem) => {
  const { result, received } = await download([refusal(status, reason)]);

  expect(result).toMatchObject({ problem });
  expect(received).toHaveLength(1);
});

test.each([
  refusal(403, 'rateLimitExceeded'),
  refusal(403, 'userRateLimitExceeded'),
  refusal(429, 'rateLimitExceeded'),
  ...[500, 502, 503, 504].map((status) => ({ status, body: '<html>Sorry</html>' })),
])('passing refusal %# is retried', async (reply) => {
  expect((await download([reply, reply, { body: 'plan' }])).result).toBe('plan');
});

test('retries wait twice as long each time and then give up as busy', async () => {
  const started = Date.now();

  const { result, received } = await download([refusal(429, 'rateLimitExceeded')]);

  expect(result).toMatchObject({ problem: 'busy' });
  expect(received).toHaveLength(5);
  expect(Date.now() - started).toBeGreaterThanOrEqual(70);
});

test('a 401 is answered with a refreshed token', async () => {
  const { result, received } = await download([refusal(401, 'authError'), { body: 'plan' }]);

  expect(result).toBe('plan');
  expect(received[1].headers.authorization).toBe('Bearer second-token');
});

test.each([
  [401, 'authError'],
  [403, 'insufficientPermissions'],
])('%i %s after one refresh means signing in again', async (status, reason) => {
  const { result, received } = await download([refusal(status, reason)]);

  expect(result).toMatchObject({ problem: 'signedOut' });
  expect(received).toHaveLength(2);
});

test.each(['hang', 'drop'] as const)('a connection that %ss counts as offline', async (reply) => {
  expect((await download([reply], 200)).result).toMatchObject({ problem: 'offline' });
});

test('a failure is in plain words', async () => {
  const { result } = await download([refusal(401, 'authError')]);

  expect(result).toBeInstanceOf(PlanError);
});

test('a failure holds no token', async () => {
  const { result } = await download([refusal(401, 'authError')]);

  expect(inspect(result, { depth: null, showHidden: true })).not.toMatch(/(first|second)-token/);
});
