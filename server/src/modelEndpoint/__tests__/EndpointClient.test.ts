import { inspect } from 'node:util';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  replyWithError,
  replyWithJson,
  startMockEndpoint,
  type MockReply,
} from '../../../test/mocks/startMockEndpoint.ts';
import { EndpointClient, type EndpointOptions } from '../EndpointClient.ts';

/** The endpoint sends `failures` in order and succeeds after them. */
async function createClient(failures: MockReply[], options: Partial<EndpointOptions> = {}) {
  const { baseUrl, requests } = await startMockEndpoint(
    'task',
    (_body, index) => failures[index] ?? replyWithJson({ ok: true }),
  );
  return { client: new EndpointClient({ baseUrl, maxBackoffMs: 1, ...options }), requests };
}

afterEach(() => vi.unstubAllEnvs());

describe('EndpointClient', () => {
  it('sends the API key as a bearer token', async () => {
    const { client, requests } = await createClient([], { apiKey: 'operator-key' });

    await client.postJson('task', {});

    expect(requests[0]?.headers.authorization).toBe('Bearer operator-key');
  });

  it('sends nothing from OPENAI_* environment variables', async () => {
    vi.stubEnv('OPENAI_API_KEY', 'from-environment');
    vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'x-custom: from-environment');
    const { client, requests } = await createClient([]);

    await client.postJson('task', {});

    expect(JSON.stringify(requests)).not.toContain('from-environment');
  });

  it('has no default host', () => {
    expect(() => new EndpointClient({ baseUrl: '' })).toThrow('Invalid URL');
  });

  it.each<[string, MockReply]>([
    ['429', replyWithError(429)],
    ['500', replyWithError(500)],
    ['503', replyWithError(503)],
    ['a closed connection', (response) => response.destroy()],
    ['a timeout before the headers', () => {}],
    ['a timeout in the body', (response) => response.write('{')],
  ])('retries after %s', async (_name, failure) => {
    const { client } = await createClient([failure], { timeoutMs: 500 });

    const body = await client.postJson('task', {});

    expect(body.toString()).toBe('{"ok":true}');
  });

  it('fails after four attempts', async () => {
    const { client } = await createClient(Array(4).fill(replyWithError(500)));

    await expect(client.postJson('task', {})).rejects.toThrow('POST task failed with status 500');
  });

  it('does not retry 401', async () => {
    const { client } = await createClient([replyWithError(401)]);

    await expect(client.postJson('task', {})).rejects.toThrow('POST task failed with status 401');
  });

  it('does not wait for a Retry-After of an hour', async () => {
    const { client } = await createClient([
      (response) => response.writeHead(429, { 'retry-after': '3600' }).end(),
    ]);

    await expect(client.postJson('task', {})).rejects.toThrow('POST task failed with status 429');
  });

  it('does not follow a redirect', async () => {
    const { client } = await createClient([
      (response) => response.writeHead(307, { location: '/v1/task' }).end(),
    ]);

    await expect(client.postJson('task', {})).rejects.toThrow('POST task failed with ERR_TOO_MANY_REDIRECTS');
  });

  it('keeps the key, the request and the response out of its error', async () => {
    const { client } = await createClient([replyWithError(400, 'secret')], { apiKey: 'secret' });

    const error = await client.postJson('task', { input: 'secret' }).catch((reason: unknown) => reason);

    expect(inspect(error, { depth: null })).not.toContain('secret');
  });

  it('aborts a request in flight when closed', async () => {
    const { client } = await createClient([() => client.close()]);

    await expect(client.postJson('task', {})).rejects.toThrow('POST task failed with ERR_ABORTED');
  });
});
