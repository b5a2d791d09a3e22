import { z } from 'zod';
import { askMessages } from '../../db/schema/documents.ts';
import { idSchema, timestampSchema, userTextSchema } from '../../http/schemas.ts';

const MAX_QUESTION_LENGTH = 1000;

const citationSchema = z
  .object({
    blockIndex: z.int(),
    pageNumber: z.int().nullable(),
    lessonId: idSchema.nullable(),
    lessonIndex: z.int().nullable(),
    quote: z.string(),
  })
  .meta({ id: 'Citation' });

const messageSchema = z
  .object({
    id: idSchema,
    role: z.enum(askMessages.role.enumValues),
    text: z.string(),
    citations: z.array(citationSchema),
    at: timestampSchema,
  })
  .meta({ id: 'AskMessage' });

const remainingQuestionCountSchema = z
  .int()
  .nullable()
  .describe('Free questions left for the document. Null with Pro.');

export const askRequestSchema = z.object({ question: userTextSchema.min(1).max(MAX_QUESTION_LENGTH) });

export const askResponseSchema = messageSchema
  .extend({ remainingQuestionCount: remainingQuestionCountSchema })
  .meta({ id: 'AskResponse' });

export const chatSchema = z
  .object({
    messages: z.array(messageSchema).describe('Oldest first.'),
    remainingQuestionCount: remainingQuestionCountSchema,
  })
  .meta({ id: 'Chat' });

export type AskMessage = z.output<typeof messageSchema>;
export type AskResponse = z.output<typeof askResponseSchema>;
export type Chat = z.output<typeof chatSchema>;
