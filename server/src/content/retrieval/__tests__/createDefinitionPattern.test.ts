import { describe, expect, it } from 'vitest';
import { createDefinitionPattern } from '../createDefinitionPattern.ts';

describe('createDefinitionPattern', () => {
  it.each([
    ['What is a beta blocker?', 'a beta-blocker is a drug that slows the heart.', true],
    ['Define preload', 'preload: the stretch before a beat', true],
    ['What does MAP mean?', 'track the mean arterial pressure (map) hourly.', true],
    ['What is preload?', 'diuretics reduce preload.', false],
  ])('for %j, judges %j a definition: %s', (question, sentence, expected) => {
    expect(createDefinitionPattern(question)?.test(sentence)).toBe(expected);
  });

  it('returns null for another kind of question', () => {
    expect(createDefinitionPattern('When is the dose held?')).toBeNull();
  });
});
