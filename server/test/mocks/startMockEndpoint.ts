import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { ErrorObject } from 'openai/resources/shared';
import { onTestFinished } from 'vitest';

export type MockReply = (response: ServerResponse) => void;

export type RequestHandler<Body> = (body: Body, requestIndex: number) => MockReply | Promise<MockReply>;

export interface MockEndpoint<Body> {
  baseUrl: string;
  requests: { body: Body; headers: IncomingHttpHeaders }[];
}

/** Serves `POST /v1/<path>` on a loopback port until the current test ends. */
export async function startMockEndpoint<Body>(
  path: string,
  handleRequest: RequestHandler<Body>,
): Promise<MockEndpoint<Body>> {
  const requests: MockEndpoint<Body>['requests'] = [];
  const server = createServer((request, response) => {
    const chunks: Buffer[] = [];
    request.on('data', (chunk: Buffer) => chunks.push(chunk));
    request.on('end', async () => {
      if (request.method !== 'POST' || request.url !== `/v1/${path}`) return replyWithError(404)(response);
      const body: Body = JSON.parse(Buffer.concat(chunks).toString());
      requests.push({ body, headers: request.headers });
      const sendReply = await handleRequest(body, requests.length - 1);
      sendReply(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('The mock endpoint has no TCP port');
  return { baseUrl: `http://127.0.0.1:${address.port}/v1`, requests };
}

export function replyWithJson(body: object, status = 200): MockReply {
  return (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export function replyWithError(status: number, message = 'The request failed.'): MockReply {
  const error: ErrorObject = { message, type: 'server_error', param: null, code: null };
  return replyWithJson({ error }, status);
}
