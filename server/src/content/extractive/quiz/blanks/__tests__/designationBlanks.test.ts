import { describe, expect, it } from 'vitest';
import { indexTexts, listHiddenTexts } from '../../__tests__/fixtures.ts';
import { findAgencyBlanks, findDesignationBlanks } from '../designationBlanks.ts';

const document = indexTexts(['Partnerships file Form 1065.', 'Rule 144 covers resales.']);

describe('findDesignationBlanks', () => {
  it.each([
    ['Charities file Form 990.', ['Form 1065']],
    ['Charities file Form 990 or a postcard.', []],
    ['Charities file a return (Form 990).', []],
  ])('offers the designations of the same kind for "%s"', (sentence, expected) => {
    const blanks = findDesignationBlanks(sentence, document);

    expect(blanks.flatMap((blank) => blank.listAlternatives())).toEqual(expected);
  });

  it('skips the rule that the document is about', () => {
    const sentence = 'Drones fly under part 99.';

    expect(findDesignationBlanks(sentence, indexTexts(Array(25).fill(sentence)))).toEqual([]);
  });
});

describe('findAgencyBlanks', () => {
  it.each([
    ['Report the theft to the FBI.', ['FBI']],
    ['Use an FBI-approved lock.', ['FBI']],
    ['Report the theft to the FBI or the police.', []],
    ['Read the FBI Handbook.', []],
  ])('finds the agencies in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findAgencyBlanks(sentence, indexTexts([sentence])))).toEqual(expected);
  });

  it('skips an agency that the document keeps mentioning', () => {
    const sentence = 'Report the theft to the FBI.';

    expect(findAgencyBlanks(sentence, indexTexts(Array(25).fill(sentence)))).toEqual([]);
  });
});
