import type {
  ChatCompletionCreateParamsNonStreaming,
  ChatCompletionMessageParam,
} from 'openai/resources/chat/completions';
import PQueue from 'p-queue';
import { z } from 'zod';
import { EndpointClient, type EndpointOptions } from '../../modelEndpoint/EndpointClient.ts';
import { ContentValidationError } from '../validation/ContentValidationError.ts';
import { parseReply, readReplyText } from './parseReply.ts';
import { formatCorrectionPrompt, formatSystemPrompt } from './prompts.ts';

export interface ChatOptions extends EndpointOptions {
  model: string;
}

interface ChatTask<Reply, Result> {
  /** Identifies the schema to the endpoint. */
  name: string;
  /** Constant text. Whatever comes from a learner or a document belongs in `data`. */
  instructions: string;
  data: object;
  schema: z.ZodType<Reply>;
  /** Throws a ContentValidationError to have the model correct its reply. */
  acceptReply(reply: Reply, attemptIndex: number): Result;
}

export const MAX_CONCURRENT_REQUEST_COUNT = 4;
const MAX_ATTEMPT_COUNT = 3;
const MAX_ECHOED_REPLY_LENGTH = 30_000;

/** Gets validated JSON from an OpenAI-compatible `POST /chat/completions` endpoint. */
export class ChatClient {
  private readonly endpoint: EndpointClient;
  private readonly queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUEST_COUNT });

  constructor(private readonly options: ChatOptions) {
    this.endpoint = new EndpointClient(options);
  }

  async completeTask<Reply, Result>(task: ChatTask<Reply, Result>): Promise<Result> {
    let correction: ChatCompletionMessageParam[] = [];
    for (let attemptIndex = 0; ; attemptIndex++) {
      const body = this.createRequestBody(task, correction);
      const response = await this.queue.add(() => this.endpoint.postJson('chat/completions', body));
      let replyText = '';
      try {
        replyText = readReplyText(response.toString());
        return task.acceptReply(parseReply(replyText, task.schema), attemptIndex);
      } catch (error) {
        if (!(error instanceof ContentValidationError) || attemptIndex + 1 === MAX_ATTEMPT_COUNT) throw error;
        correction = createCorrection(replyText, error);
      }
    }
  }

  close(): void {
    this.endpoint.close();
  }

  private createRequestBody(
    { name, instructions, data, schema }: ChatTask<unknown, unknown>,
    correction: ChatCompletionMessageParam[],
  ): ChatCompletionCreateParamsNonStreaming {
    const jsonSchema = z.toJSONSchema(schema);
    return {
      model: this.options.model,
      messages: [
        { role: 'system', content: formatSystemPrompt(instructions, jsonSchema) },
        { role: 'user', content: JSON.stringify(data) },
        ...correction,
      ],
      response_format: { type: 'json_schema', json_schema: { name, schema: jsonSchema } },
    };
  }
}

/** Holds only the latest reply, so a request does not grow from one attempt to the next. */
function createCorrection(replyText: string, error: ContentValidationError): ChatCompletionMessageParam[] {
  if (replyText === '') return [];
  return [
    { role: 'assistant', content: replyText.slice(0, MAX_ECHOED_REPLY_LENGTH) },
    { role: 'user', content: formatCorrectionPrompt(error.message) },
  ];
}
