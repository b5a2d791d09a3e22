import { onTestFinished } from 'vitest';
import {
  replyWithCompletion,
  startMockChatEndpoint,
  type ChatRequest,
} from '../../../../test/mocks/mockChatEndpoint.ts';
import { LlmContentGenerator } from '../LlmContentGenerator.ts';

/** The mock model sends `outputs` in order and then repeats the last one. */
export async function createGenerator(...outputs: object[]) {
  const { baseUrl, requests } = await startMockChatEndpoint((_body, requestIndex) =>
    replyWithCompletion(outputs[requestIndex] ?? outputs.at(-1) ?? {}),
  );
  const generator = new LlmContentGenerator({ baseUrl, model: 'mock-model' });
  onTestFinished(() => generator.close());
  return { generator, requests };
}

export function readRequestData(request?: { body: ChatRequest }) {
  return JSON.parse(String(request?.body.messages[1]?.content));
}
