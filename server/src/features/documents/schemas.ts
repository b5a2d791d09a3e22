import { z } from 'zod';
import { documents } from '../../db/schema/documents.ts';
import { idSchema, userTextSchema } from '../../http/schemas.ts';
import { signedUrlSchema } from '../media/schemas.ts';

export const MIN_PASTE_LENGTH = 200;
export const MAX_PASTE_LENGTH = 200_000;

export const documentKindSchema = z.enum(documents.kind.enumValues).meta({ id: 'DocumentKind' });

export const createDocumentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('paste'),
    text: userTextSchema.describe(`${MIN_PASTE_LENGTH} to ${MAX_PASTE_LENGTH} characters, after trimming.`),
  }),
  z.object({ kind: z.literal('url'), url: z.url({ protocol: /^https?$/, normalize: true }).max(2000) }),
]);

export const documentSchema = z
  .object({
    id: idSchema,
    kind: documentKindSchema,
    title: z.string().nullable(),
    sourceUrl: z.string().nullable(),
    status: z
      .enum(documents.status.enumValues)
      .describe('A web article is "uploading" while the server fetches it.'),
    failureReason: z.enum(documents.failureReason.enumValues).nullable(),
    pageCount: z.int().nullable().describe('Set once the text is extracted, and for tooManyPages.'),
    textLength: z.int(),
    askCount: z.int(),
    courseId: idSchema
      .nullable()
      .describe('Set once the text is extracted. The course is "outlining" until status is "ready".'),
  })
  .meta({ id: 'SourceDocument' });

const sourceBlockSchema = z
  .object({
    index: z.int(),
    kind: z.enum(['heading', 'paragraph', 'listItem', 'tableRow', 'question']),
    pageNumber: z.int().nullable(),
    text: z.string(),
  })
  .meta({ id: 'SourceBlock' });

export const sourcePreviewSchema = z
  .discriminatedUnion('format', [
    z.object({ format: z.literal('pdf'), file: signedUrlSchema }),
    z.object({ format: z.literal('text'), blocks: z.array(sourceBlockSchema) }),
  ])
  .meta({ id: 'SourcePreview' });

export type SourceDocument = z.output<typeof documentSchema>;
export type SourcePreview = z.output<typeof sourcePreviewSchema>;
