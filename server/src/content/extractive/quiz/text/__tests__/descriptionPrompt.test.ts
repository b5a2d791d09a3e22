import { describe, expect, it } from 'vitest';
import { formatDescriptionPrompt } from '../descriptionPrompt.ts';

describe('formatDescriptionPrompt', () => {
  it.each([
    ['Lien', 'Which term fits this description: “Acts slowly”?'],
    ['Warfarin', 'Which drug fits this description: “Acts slowly”?'],
    ['Site manager', 'Who fits this description: “Acts slowly”?'],
  ])('words the prompt for %s', (term, expected) => {
    expect(formatDescriptionPrompt(term, 'acts slowly')).toBe(expected);
  });
});
