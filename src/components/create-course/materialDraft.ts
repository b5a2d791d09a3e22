import { z } from 'zod';

import type { Material } from '@/data/documents';
import { getErrorCodeMessage } from '@/data/errorMessages';
import type { DocumentKind } from '@/data/types';
import type { PickedFile } from '@/dependencies/PdfPicker';
import {
  MAX_PASTE_LENGTH,
  MAX_PDF_BYTE_COUNT,
  MAX_URL_LENGTH,
  MIN_PASTE_LENGTH,
} from '@/domain/materialLimits';

const URL_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HTTP_PROTOCOL = /^https?$/;
const DOTTED_HOSTNAME = /^[\w-]+(\.[\w-]+)+$/;

const articleUrlSchema = z.url({ protocol: HTTP_PROTOCOL, hostname: DOTTED_HOSTNAME }).max(MAX_URL_LENGTH);

/** Holds the input of all three tabs, so that switching between them loses nothing. */
export interface MaterialDraft {
  kind: DocumentKind;
  file: PickedFile | null;
  text: string;
  url: string;
}

type ValidationResult =
  { material: Material; errorMessage?: undefined } | { material?: undefined; errorMessage: string };

export const EMPTY_DRAFT: MaterialDraft = { kind: 'pdf', file: null, text: '', url: '' };

export function hasTypedText({ text, url }: MaterialDraft): boolean {
  return text.trim() !== '' || url.trim() !== '';
}

function validateFile(file: PickedFile | null): ValidationResult {
  if (file === null) {
    return { errorMessage: 'Choose a PDF first.' };
  }
  if (file.byteCount !== null && file.byteCount > MAX_PDF_BYTE_COUNT) {
    return { errorMessage: getErrorCodeMessage('fileTooLarge') };
  }
  return { material: { kind: 'pdf', file } };
}

function validateText(text: string): ValidationResult {
  if (text.length < MIN_PASTE_LENGTH) {
    return { errorMessage: getErrorCodeMessage('textTooShort') };
  }
  if (text.length > MAX_PASTE_LENGTH) {
    return { errorMessage: getErrorCodeMessage('textTooLong') };
  }
  return { material: { kind: 'paste', text } };
}

function validateUrl(text: string): ValidationResult {
  const url = articleUrlSchema.safeParse(URL_SCHEME.test(text) ? text : `https://${text}`).data;
  if (url === undefined) {
    return { errorMessage: 'Enter a web address, like example.com/article.' };
  }
  return { material: { kind: 'url', url } };
}

/** Validates the input of the selected tab. */
export function validateDraft(draft: MaterialDraft): ValidationResult {
  switch (draft.kind) {
    case 'pdf':
      return validateFile(draft.file);
    case 'paste':
      return validateText(draft.text.trim());
    case 'url':
      return validateUrl(draft.url.trim());
  }
}
