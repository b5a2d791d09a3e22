import { EventEmitter, once } from 'node:events';
import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import {
  replyWithCompletion,
  startMockChatEndpoint,
  type ChatRequest,
} from '../../../../test/mocks/mockChatEndpoint.ts';
import {
  replyWithError,
  replyWithJson,
  type RequestHandler,
} from '../../../../test/mocks/startMockEndpoint.ts';
import { ChatClient } from '../ChatClient.ts';

const VALID_REPLY = replyWithCompletion({ count: 1 });

async function createClient(handleRequest: RequestHandler<ChatRequest>) {
  const { baseUrl, requests } = await startMockChatEndpoint(handleRequest);
  const client = new ChatClient({ baseUrl, model: 'mock-model', maxBackoffMs: 1 });
  const schema = z.object({ count: z.number() });
  const runTask = () =>
    client.completeTask({
      name: 'count',
      instructions: 'Count.',
      data: {},
      schema,
      acceptReply: ({ count }) => count,
    });
  return { runTask, requests };
}

describe('ChatClient', () => {
  it.each([
    '{"count": 1}',
    '```json\n{"count": 1}\n```',
    'Here it is:\n```\n{"count": 1}\n```\nAnything else?',
    '<think>Maybe {"count": 2}?</think>\n{"count": 1}',
    'Maybe {"count": 2}?</think>\n```json\n{"count": 1}\n```',
  ])('reads the reply %j', async (content) => {
    const { runTask } = await createClient(() => replyWithCompletion(content));

    expect(await runTask()).toBe(1);
  });

  it.each([
    ['truncated output', replyWithCompletion({ count: 2 }, 'length')],
    ['invalid JSON', replyWithCompletion('{"count": ')],
    ['output that fails the schema', replyWithCompletion({ count: 'two' })],
    ['an empty message', replyWithCompletion('')],
    ['a response with no choices', replyWithJson({ choices: [] })],
    ['a 429', replyWithError(429)],
  ])('retries after %s', async (_name, failure) => {
    const { runTask } = await createClient((_body, index) => (index === 0 ? failure : VALID_REPLY));

    expect(await runTask()).toBe(1);
  });

  it('tells the model what to correct', async () => {
    const { runTask, requests } = await createClient((_body, index) =>
      index === 0 ? replyWithCompletion({ count: 'two' }) : VALID_REPLY,
    );

    await runTask();

    expect(requests[1]?.body.messages.at(-1)?.content).toContain(
      'reply.count: Invalid input: expected number',
    );
  });

  it('fails after three invalid replies without quoting them', async () => {
    const { runTask } = await createClient((_body, index) =>
      index < 3 ? replyWithCompletion('{private notes}') : VALID_REPLY,
    );

    await expect(runTask()).rejects.toThrow(/^reply: not valid JSON$/);
  });

  it('has at most four requests in flight', async () => {
    const events = new EventEmitter();
    const release = once(events, 'release');
    const { runTask, requests } = await createClient(() => release.then(() => VALID_REPLY));

    const results = Promise.all(range(9).map(runTask));
    await vi.waitUntil(() => requests.length >= 4);
    const inFlightCount = requests.length;
    events.emit('release');
    await results;

    expect(inFlightCount).toBe(4);
  });
});
