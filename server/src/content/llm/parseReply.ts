import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { ContentValidationError } from '../validation/ContentValidationError.ts';

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

// Some chat templates put the opening <think> in the prompt, so only the closing tag is certain.
const REASONING_PREFIX = /^(?!\s*[{`]).*?<\/think>/s;

/** Returns the message text of a chat completion's response body. */
export function readReplyText(responseBody: string): string {
  const [choice] = parseJson(responseBody, completionSchema, 'response').choices;
  if (choice.finish_reason === 'length')
    throw new ContentValidationError(['reply: truncated at the token limit']);
  if (!choice.message.content) throw new ContentValidationError(['reply: message has no content']);
  return choice.message.content.replace(REASONING_PREFIX, '');
}

/** Reads the JSON object in a reply, ignoring a code fence or a remark around it. */
export function parseReply<Output>(replyText: string, schema: z.ZodType<Output>): Output {
  return parseJson(replyText.slice(replyText.indexOf('{'), replyText.lastIndexOf('}') + 1), schema, 'reply');
}

function parseJson<Output>(json: string, schema: z.ZodType<Output>, rootName: string): Output {
  // JSON.parse quotes its input in its error, so that error must not reach a log.
  const [syntaxError, value] = attempt((): unknown => JSON.parse(json));
  if (syntaxError) throw new ContentValidationError([`${rootName}: not valid JSON`]);

  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ContentValidationError(
    result.error.issues.map((issue) => `${z.core.toDotPath([rootName, ...issue.path])}: ${issue.message}`),
  );
}
