import { describe, expect, it } from 'vitest';
import { createTestSentence } from '../../__tests__/fixtures.ts';
import { proposeMinimalPair } from '../minimalPairQuestions.ts';

const sentence = createTestSentence('Adrenaline dilates the airways and increases the pulse.');

describe('proposeMinimalPair', () => {
  it('hides two words that have opposites', () => {
    expect(proposeMinimalPair(sentence)).toMatchObject([
      { prompt: 'Adrenaline ____ the airways and ____ the pulse.', correctOption: 'dilates / increases' },
    ]);
  });

  it('offers the three other combinations', () => {
    expect(proposeMinimalPair(sentence)[0]?.listAlternatives()).toEqual([
      'dilates / decreases',
      'constricts / increases',
      'constricts / decreases',
    ]);
  });

  it.each([
    ['stays true when both words are flipped', 'As the volume increases, the pressure decreases.'],
    ['has an article that decides a blank', 'The rash is an acute sign and is temporary.'],
    ['has one such word', 'Adrenaline dilates the airways.'],
  ])('skips a sentence that %s', (_, text) => {
    expect(proposeMinimalPair(createTestSentence(text))).toEqual([]);
  });
});
