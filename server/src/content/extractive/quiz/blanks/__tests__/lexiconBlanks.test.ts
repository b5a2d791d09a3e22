import { describe, expect, it } from 'vitest';
import { listHiddenTexts } from '../../__tests__/fixtures.ts';
import { findCategoryBlanks, findContrastBlanks } from '../lexiconBlanks.ts';

describe('findCategoryBlanks', () => {
  it.each([
    ['Bile is made in the liver.', ['liver']],
    ['Check the potassium level first.', ['potassium']],
    ['Frames belong to the data link layer.', ['data link']],
    ['The tablet contains magnesium stearate.', []],
    ['Send the application by mail.', []],
    ['The Acme Liver Trust funds research.', []],
  ])('finds the set members in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findCategoryBlanks(sentence))).toEqual(expected);
  });
});

describe('findContrastBlanks', () => {
  it.each([
    ['Ice constricts the vessels and slows the pulse.', ['constricts', 'slows']],
    ['Training reduces the risk of falls.', []],
    ['The permit is no longer valid.', []],
  ])('finds the words with an opposite in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findContrastBlanks(sentence))).toEqual(expected);
  });
});
