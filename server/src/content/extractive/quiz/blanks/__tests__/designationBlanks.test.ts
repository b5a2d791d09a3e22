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

  it.each(['Drones fly under part 99.', 'Charities file Form 990.'])(
    'skips the designation of "%s" in a document about it',
    (sentence) => {
      expect(findDesignationBlanks(sentence, indexTexts(Array(25).fill(sentence)))).toEqual([]);
    },
  );

  it('does not count "part 99" as a mention of "part 9"', () => {
    const droneDocument = indexTexts(Array(25).fill('Drones fly under part 99.'));

    expect(findDesignationBlanks('Kites fly under part 9.', droneDocument)).toHaveLength(1);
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
