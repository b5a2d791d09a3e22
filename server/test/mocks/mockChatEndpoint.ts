import type {
  ChatCompletion,
  ChatCompletionCreateParamsNonStreaming,
} from 'openai/resources/chat/completions';
import {
  replyWithJson,
  startMockEndpoint,
  type MockEndpoint,
  type MockReply,
  type RequestHandler,
} from './startMockEndpoint.ts';

export type ChatRequest = ChatCompletionCreateParamsNonStreaming;

export function startMockChatEndpoint(
  handleRequest: RequestHandler<ChatRequest>,
): Promise<MockEndpoint<ChatRequest>> {
  return startMockEndpoint('chat/completions', handleRequest);
}

/** An object is sent as its JSON, a string as it is. */
export function replyWithCompletion(
  output: object | string,
  finishReason: ChatCompletion.Choice['finish_reason'] = 'stop',
): MockReply {
  const content = typeof output === 'string' ? output : JSON.stringify(output);
  const completion: ChatCompletion = {
    id: 'chatcmpl-mock',
    object: 'chat.completion',
    created: 0,
    model: 'mock-model',
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        logprobs: null,
        message: { role: 'assistant', content, refusal: null },
      },
    ],
  };
  return replyWithJson(completion);
}
