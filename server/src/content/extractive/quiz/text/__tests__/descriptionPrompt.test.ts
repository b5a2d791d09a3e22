import { describe, expect, it } from 'vitest';
import { wordDescriptionPrompt } from '../descriptionPrompt.ts';

describe('wordDescriptionPrompt', () => {
  it.each([
    ['Lien', 'Which term fits this description: “Acts slowly”?'],
    ['Warfarin', 'Which drug fits this description: “Acts slowly”?'],
    ['Site manager', 'Who fits this description: “Acts slowly”?'],
  ])('words the prompt for %s', (term, expected) => {
    expect(wordDescriptionPrompt(term, 'acts slowly')).toBe(expected);
  });
});
