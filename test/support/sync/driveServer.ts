import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createDriveClient } from '@/services/drive/driveClient.service';

interface Received {
  line: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Reply =
  { status?: number; body?: unknown; headers?: Record<string, string> } | 'hang' | 'drop';

export function refusal(status: number, reason: string): Reply {
  const errors = [{ domain: 'global', reason, message: 'Refused' }];
  return { status, body: { error: { code: status, message: 'Refused', errors } } };
}

/** The real client, and a loopback server that gives these replies in order and repeats the last. */
export async function openDriveServer(timeoutMs = 20_000) {
  const received: Received[] = [];
  const replies: Reply[] = [];
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url!, baseUrl);
    const body = await text(request);
    const query = Object.fromEntries(searchParams);
    received.push({ line: `${request.method} ${pathname}`, query, headers: request.headers, body });

    const reply = replies[Math.min(received.length, replies.length) - 1];
    if (reply === 'drop') response.destroy();
    if (typeof reply === 'string') return;
    response.writeHead(reply.status ?? 200, reply.headers);
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const tokens = { current: async () => 'first-token', refresh: async () => 'second-token' };
  const settings = { baseUrl, timeoutMs, transferTimeoutMs: timeoutMs, firstRetryMs: 5 };

  return {
    baseUrl,
    received,
    client: createDriveClient(tokens, settings),
    answer: (...next: Reply[]) => replies.push(...next),
    close: () => server.close().closeAllConnections(),
  };
}

export type DriveServer = Awaited<ReturnType<typeof openDriveServer>>;
