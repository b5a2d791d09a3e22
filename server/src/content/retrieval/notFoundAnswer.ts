import type { Answer } from '../types.ts';

export const NOT_FOUND_ANSWER: Answer = { text: 'I couldn’t find that in this document.', citations: [] };
