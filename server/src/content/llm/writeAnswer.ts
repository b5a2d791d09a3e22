import { z } from 'zod';
import { cleanText } from '../../speech/normalization/cleanText.ts';
import { NOT_FOUND_ANSWER } from '../retrieval/notFoundAnswer.ts';
import type { PassageIndex } from '../retrieval/PassageIndex.ts';
import type { Answer, AnswerRequest } from '../types.ts';
import { validateAnswer } from '../validation/validateAnswer.ts';
import type { ChatClient } from './ChatClient.ts';
import { ANSWER_INSTRUCTIONS } from './prompts.ts';
import { selectAnswerBlocks } from './selectAnswerBlocks.ts';
import { toPromptBlocks } from './toPromptBlocks.ts';

const MAX_HISTORY_MESSAGE_COUNT = 6;
const MAX_HISTORY_MESSAGE_LENGTH = 1000;

const answerSchema = z.object({
  text: z.string().overwrite(cleanText).max(2000),
  citations: z
    .array(z.object({ blockIndex: z.int().nonnegative(), quote: z.string().trim().min(1).max(1000) }))
    .max(5),
});

export function writeAnswer(
  client: ChatClient,
  index: PassageIndex,
  request: AnswerRequest,
): Promise<Answer> {
  const { examName, question, history, lessons } = request;
  return client.completeTask({
    name: 'answer',
    instructions: ANSWER_INSTRUCTIONS,
    data: {
      examName,
      lessons: lessons.map(({ title, firstBlockIndex }, lessonIndex) => ({
        number: lessonIndex + 1,
        title,
        firstBlockIndex,
      })),
      blocks: toPromptBlocks(selectAnswerBlocks(index, request)),
      history: history
        .slice(-MAX_HISTORY_MESSAGE_COUNT)
        .map(({ role, text }) => ({ role, text: text.slice(0, MAX_HISTORY_MESSAGE_LENGTH) })),
      question,
    },
    schema: answerSchema,
    acceptReply: (reply) => {
      // Text with no citation would be the model's own knowledge, so it is never shown.
      if (reply.citations.length === 0) return NOT_FOUND_ANSWER;

      const citations = reply.citations.map((citation) => ({
        ...citation,
        pageNumber: index.blocks[citation.blockIndex]?.pageNumber ?? null,
      }));
      const answer = { text: reply.text, citations };
      validateAnswer(answer, index.blocks);
      return answer;
    },
  });
}
