import { AxiosError } from 'axios';
import { z } from 'zod';

import { PlanError } from '@/planning/planError';
import { describeError } from '@/utils/describeError';
import { logError, recentErrors } from '@/utils/log';

function thrownBy(work: () => unknown) {
  try {
    work();
  } catch (error) {
    return error;
  }
}

const nativeError = (message: string) => Object.assign(new Error(message), { code: 'ERR_WRITE' });
const firstLine = (error: unknown) => describeError(error).split('\n')[0];

test.each([
  ['a refusal that names a task', new PlanError('Secret cannot follow itself.'), 'PlanError'],
  ['a note shaped like a stack', new PlanError('Meet\n    at Secret'), 'PlanError'],
  ['broken JSON', thrownBy(() => JSON.parse('{"name": Secret}')), 'SyntaxError'],
  ['a failed schema', z.strictObject({}).safeParse({ Secret: 1 }).error, 'unrecognized_keys'],
  ['a native error that names a file', nativeError('Secret plan.json exists'), 'ERR_WRITE'],
  ['an address', new TypeError('Invalid URL: spanwise://import#Secret'), 'Invalid URL'],
  ['a thrown string', 'Secret', 'string'],
  [
    'a request with a token',
    new AxiosError('Network Error', 'ERR_NETWORK', { headers: { Authorization: 'Bearer Secret' } }),
    'ERR_NETWORK',
  ],
])('%s is described by its kind, without its content', (_, error, kind) => {
  expect(describeError(error)).toContain(kind);
  expect(describeError(error)).not.toContain('Secret');
});

test("a native error keeps the function, the exception and the system's reason", () => {
  const error = nativeError(
    "Call to function 'File.write' has been rejected.\n→ Caused by: java.io.IOException: /cache/Kitchen.json: write failed: ENOSPC (No space left)",
  );

  expect(firstLine(error)).toBe(
    "Error ERR_WRITE function 'File.write', IOException, failed: ENOSPC",
  );
});

test('a cause is described after its error', () => {
  const error = new PlanError('It is damaged.', { cause: new RangeError('Invalid time value') });

  expect(describeError(error)).toMatch(/^PlanError.*\nCaused by RangeError Invalid time value/s);
});

test('a description says where the error was thrown', () => {
  expect(describeError(new Error('Broken'))).toMatch(/\n\s+at .*log\.test\.ts/);
});

test('the log keeps the latest twenty failures, newest first', () => {
  for (let count = 1; count <= 25; count++) logError(`try ${count}`, { name: 'Error' });

  const tags = recentErrors().match(/try \d+/g)!;
  expect([tags.length, tags[0]]).toEqual([20, 'try 25']);
});
