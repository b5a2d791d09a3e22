import { z } from 'zod';

/** Gives typed or pasted text one form, without the NUL and lone surrogates that PostgreSQL refuses. */
export function normalizeUserText(text: string): string {
  return text.toWellFormed().normalize().replaceAll('\0', '').replace(/\r\n?/g, '\n').trim();
}

export const userTextSchema = z.string().overwrite(normalizeUserText);

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 string in JSON and a Date in a handler. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => Date.parse(timestamp) >= 0, 'Expected a time after 1970')
  .transform((timestamp) => new Date(timestamp));
