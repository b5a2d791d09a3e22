import { describe, expect, it } from 'vitest';
import { indexTexts, listHiddenTexts } from '../../__tests__/fixtures.ts';
import type { Technique } from '../../types.ts';
import { findTermBlanks } from '../termBlanks.ts';

function findBlanks(technique: Technique, sentence: string, otherSentences: string[] = []) {
  const blanks = findTermBlanks(sentence, indexTexts([sentence, ...otherSentences]));
  return blanks.filter((blank) => blank.technique === technique);
}

describe('findTermBlanks', () => {
  it.each([
    ['the same head noun', 'A gate valve is slow.', 'Ball valves are quick.', 'ball valve'],
    ['another role', 'The site foreman is in charge.', 'The safety inspector is strict.', 'safety inspector'],
    ['another drug', 'Atenolol is cheap.', 'Warfarin is risky.', 'warfarin'],
  ])('offers a sibling term with %s', (_, sentence, otherSentence, expected) => {
    const [blank] = findBlanks('siblingTerm', sentence, [otherSentence]);

    expect(blank?.listAlternatives()).toContain(expected);
  });

  it('offers first the opposite term that the document mentions', () => {
    const [blank] = findBlanks('opposedTerm', 'Direct costs are billed.', [
      'Legal costs are high.',
      'Indirect costs are pooled.',
    ]);

    expect(blank?.listAlternatives()[0]).toBe('indirect costs');
  });

  it.each([
    ['The kit is for burns and cuts.', ['kit']],
    ['The kit is for injuries such as burns.', ['kit', 'injuries']],
    ['The kit (a box) is sealed.', ['kit']],
  ])('hides no member of a series and no aside in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findBlanks('keyTerm', sentence))).toEqual(expected);
  });

  it.each([
    ['introduced by name', 'It is called a dry dock.', 32],
    ['as the subject', 'A dry dock is heavy.', -6],
    ['as an object', 'It is in a dry dock.', -32],
  ])('scores a term %s', (_, sentence, expected) => {
    expect(findBlanks('keyTerm', sentence).at(-1)?.bonus).toBe(expected);
  });
});
