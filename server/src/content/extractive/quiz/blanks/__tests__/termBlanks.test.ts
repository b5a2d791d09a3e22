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
      'It is held by adhesives or magnets.',
      'adhesives',
    ],
    ['another drug', 'Atenolol is cheap.', 'Warfarin is risky.', 'warfarin'],
  ])('offers a sibling term with %s', (_, sentence, otherSentence, expected) => {
    const [blank] = findBlanks('siblingTerm', sentence, [otherSentence]);

    expect(blank?.listAlternatives()).toContain(expected);
  });

  it('offers no passing phrase with the same noun', () => {
    const [blank] = findBlanks('keyTerm', 'Direct costs are billed.', [
      'Legal costs are high.',
      'Late fees are rare.',
    ]);

    expect(blank?.listAlternatives()).toEqual(['late fees']);
  });

  it.each([
    ['The site foreman signs the permit.', ['site foreman']],
    ['The permit is signed by the site foreman.', ['site foreman']],
    ['The permit names the site foreman.', []],
  ])('finds the actor in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findBlanks('actor', sentence))).toEqual(expected);
  });

  it.each([
    ['The safety inspector is strict.', ['safety inspector']],
    ['The foreman is strict.', []],
    ['The site manager is strict.', []],
    ['The user is strict.', []],
  ])('offers only a different role from "%s"', (otherSentence, expected) => {
    const [blank] = findBlanks('actor', 'The site foreman signs the permit.', [otherSentence]);

    expect(blank?.listAlternatives()).toEqual(expected);
  });

  it.each([
    ['The kit is for burns and cuts.', ['kit']],
    ['The kit is for injuries such as burns.', ['kit', 'injuries']],
    ['The kit (a box) is sealed.', ['kit']],
  ])('hides no member of a series and no aside in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findBlanks('keyTerm', sentence))).toEqual(expected);
  });

  it.each([
    ['introduced by name', 'It is called a dry dock.', 22],
    ['as the subject', 'A dry dock is heavy.', -44],
    ['as an object', 'It is in a dry dock.', -71],
  ])('scores a term %s', (_, sentence, expected) => {
    expect(findBlanks('keyTerm', sentence).at(-1)?.bonus).toBe(expected);
  });
});
