import { describe, expect, it } from 'vitest';
import { isFragment, isNounPhrase, isPassivePredicate, isPredicate } from '../phraseShape.ts';

describe('isPredicate', () => {
  it.each([
    ['lowers blood pressure', true],
    ['usually refers to deleted files', true],
    ['can be rescinded', true],
    ['causes of fever', false],
    ['assess renal function', false],
    ['always check the label', false],
  ])('%j gives %s', (phrase, expected) => {
    expect(isPredicate(phrase)).toBe(expected);
  });
});

describe('isPassivePredicate', () => {
  it.each([
    ['used for cooling', true],
    ['often caused by a virus', true],
    ['given IV', true],
    ['used calculus', false],
    ['elected in Ohio', false],
    ['found in 1922', false],
  ])('%j gives %s', (phrase, expected) => {
    expect(isPassivePredicate(phrase)).toBe(expected);
  });
});

describe('isFragment', () => {
  it.each([
    ['Information regarding the weight of the aircraft.', true],
    ['For a list of the roles associated with the plan.', true],
    ['Title III, Subtitle B.', true],
    ['Lysosomes digest waste and worn-out organelles.', false],
    ['The pilot must yield.', false],
  ])('%j gives %s', (text, expected) => {
    expect(isFragment(text)).toBe(expected);
  });
});

describe('isNounPhrase', () => {
  it.each([
    ['Drugs that lower blood pressure', true],
    ['Test statistic', true],
    ['How the heart works', false],
    ['Prior to flight', false],
    ['Identify the assets', false],
  ])('%j gives %s', (heading, expected) => {
    expect(isNounPhrase(heading)).toBe(expected);
  });
});
