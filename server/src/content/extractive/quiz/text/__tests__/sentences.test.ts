import { describe, expect, it } from 'vitest';
import type { ListFact } from '../../../facts/types.ts';
import { createStatement, SCOPE } from '../../__tests__/fixtures.ts';
import { listSentences } from '../sentences.ts';

function createList(leadIn: string, items: string[]): ListFact {
  const spokenItems = items.join('; ');
  const text = `${leadIn}: ${spokenItems}.`;
  return { ...SCOPE, kind: 'list', text, leadIn, items, spokenItems, isOrdered: false };
}

describe('listSentences', () => {
  it('keeps a short list whole', () => {
    const sentences = listSentences(createList('A boat needs', ['a horn', 'a lamp']));

    expect(sentences.map(({ text }) => text)).toEqual(['A boat needs: a horn; a lamp.']);
  });

  it('quotes each item of a long list with its lead-in, and marks the omissions', () => {
    const fact = createList('A boat may leave the harbor only if', [
      'its horn can be heard from a distance of at least one mile',
      'its lamp is lit from sunset until the next sunrise',
      'it carries a life jacket for each person on board',
    ]);

    expect(listSentences(fact).map(({ text }) => text)).toEqual([
      'A boat may leave the harbor only if: its horn can be heard from a distance of at least one mile …',
      'A boat may leave the harbor only if: … its lamp is lit from sunset until the next sunrise …',
      'A boat may leave the harbor only if: … it carries a life jacket for each person on board.',
    ]);
  });

  it.each([
    ['refers back', 'It contains vitamin K.', 'Eat little kale.'],
    ['names its own subject', 'Spinach contains vitamin K.', ''],
  ])('gives the preceding text of a sentence that %s', (_, sentence, expected) => {
    expect(listSentences(createStatement(`Eat little kale. ${sentence}`))[1]?.precedingText).toBe(expected);
  });
});
