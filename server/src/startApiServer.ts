import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Server } from 'node:net';
import type { Config } from './config.ts';
import type { Service } from './shutdown.ts';

const DRAIN_TIMEOUT_MS = 10_000;
// Node's default of five minutes would cut off a 50 MB upload on any link slower than 1.4 Mbit/s.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
// Longer than a reverse proxy's usual 60 s, so that the proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ApiServer extends Service {
  port: number;
}

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('server is not listening on a TCP port');
  return address.port;
}

export async function startApiServer(app: RequestListener, { HOST, PORT }: Config): Promise<ApiServer> {
  const timeouts = { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  const server = createServer(timeouts, app).listen(PORT, HOST);
  await once(server, 'listening');
  return {
    port: getListeningPort(server),
    async stop(): Promise<void> {
      // A paused audio stream can hold its connection open indefinitely.
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(drainTimer);
    },
  };
}
