import { describe, expect, it } from 'vitest';
import { indexTexts, listHiddenTexts } from '../../__tests__/fixtures.ts';
import { findTermBlanks } from '../termBlanks.ts';

function findBlanks(sentence: string, otherSentences: string[] = []) {
  return findTermBlanks(sentence, indexTexts([sentence, ...otherSentences]));
}

describe('findTermBlanks', () => {
  it.each([
    [
      'the same noun and a definition',
      'A gate valve is a slow valve.',
      'A ball valve is a quick valve.',
      'ball valve',
    ],
    ['the opposite modifier', 'Direct costs are billed.', 'Indirect costs are pooled.', 'indirect costs'],
    [
      'a place in the same series',
      'Magnets are permanent.',
      'Brackets are held by adhesives or magnets.',
      'adhesives',
    ],
    ['another drug', 'Atenolol is cheap.', 'Tinnitus follows warfarin.', 'warfarin'],
  ])('ranks high a term with %s', (_, sentence, otherSentence, expected) => {
    const [blank] = findBlanks(sentence, [otherSentence]);

    expect(blank?.listAlternatives().slice(0, 2)).toContain(expected);
  });

  it('offers no passing phrase with the same noun', () => {
    const [blank] = findBlanks('Direct costs are billed.', ['Legal costs are high.', 'Late fees are rare.']);

    expect(blank?.listAlternatives()).toEqual(['late fees']);
  });

  it.each([
    ['a member of a series', 'The kit is for burns and cuts.', ['kit']],
    ['an example', 'The kit is for injuries such as burns.', ['kit', 'injuries']],
    ['an aside', 'The kit (a box) is sealed.', ['kit']],
    ['a whole item of a list', 'The kit: gauze.', ['kit']],
    ['an agency', 'The kit is tested by the FBI.', ['kit']],
    ['a part of an accented word', 'The kit is for Māori clinics.', ['kit']],
  ])('does not hide %s', (_, sentence, expected) => {
    expect(listHiddenTexts(sentence, findBlanks(sentence))).toEqual(expected);
  });

  it('hides a member of a list that gives its own length', () => {
    const sentence = 'The three fuels are petrol, diesel, and kerosene.';

    expect(listHiddenTexts(sentence, findBlanks(sentence))).toContain('diesel');
  });

  it.each([
    ['introduced by name', 'It is called a dry dock.', 38],
    ['as the subject', 'A dry dock is heavy.', 16],
    ['as an object', 'It is in a dry dock.', 0],
    ['of which little is said', 'A dry dock can be heavy.', -20],
  ])('scores a term %s', (_, sentence, expected) => {
    expect(findBlanks(sentence).at(-1)?.bonus).toBe(expected);
  });
});
