/** An error and its causes, without their messages, which can quote a plan or a token. */
export function describeError(error: unknown): string {
  const { name, code, status, problem, cause } = Object(error);
  const line = [name ?? typeof error, code, status, problem].filter(Boolean).join(' ');
  return cause === undefined ? line : `${line}\ncaused by ${describeError(cause)}`;
}
