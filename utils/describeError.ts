// Messages quote task names, file names and addresses, and an error's other fields can hold a
// token. So a description is put together from the parts that are known to be harmless.

const MOST_CAUSES = 5;
const MOST_FRAMES = 8;

/** Where a message starts to quote: `Unexpected token 'K'`, `Invalid URL: …`, a path or JSON. */
const QUOTED_PART = /\s*['"`“‘«:/{\n][\s\S]*/;

/** What a native message says of the code: the function called, Java's exception, the errno. */
const NATIVE_NAMES =
  /function '[\w.]+'|'\w+' function|\b[A-Z]\w+Exception\b|failed: E[A-Z]+(?= \()/g;

interface Thrown {
  name?: string;
  message?: string;
  stack?: string;
  cause?: unknown;
  /** From native modules, axios and sign-in. */
  code?: string;
  /** From Drive: the HTTP status, Google's name for the refusal, and ours. */
  status?: number;
  reason?: string;
  problem?: string;
  /** From zod. */
  issues?: { code: string; path: unknown[] }[];
}

function harmlessWords({ name, message = '', code, issues }: Thrown): string | undefined {
  // Written for the user, so it may name a task anywhere.
  if (name === 'PlanError') return undefined;
  // It quotes only the name of a variable.
  if (name === 'ReferenceError') return message;
  if (issues?.length) return `${issues[0].code} at ${issues[0].path.join('.')}`;
  return code ? message.match(NATIVE_NAMES)?.join(', ') : message.replace(QUOTED_PART, '…');
}

function frames({ stack = '', message = '' }: Thrown): string[] {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => /^\s+at /.test(line)).slice(0, MOST_FRAMES);
}

function describeOne(thrown: Thrown): string {
  const { name = typeof thrown, code, status, reason, problem } = thrown;
  const facts = [name, code, status, reason, problem, harmlessWords(thrown)];
  return [facts.filter(Boolean).join(' '), ...frames(thrown)].join('\n');
}

/** An error and its causes: their kinds, codes and places in the source. */
export function describeError(error: unknown): string {
  const chain: Thrown[] = [];
  for (let next = error; next && chain.length <= MOST_CAUSES; next = Object(next).cause) {
    chain.push(next);
  }
  return chain.map(describeOne).join('\nCaused by ');
}
