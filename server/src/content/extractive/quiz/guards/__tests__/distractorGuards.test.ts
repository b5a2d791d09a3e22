import { describe, expect, it } from 'vitest';
import { createTestSentence } from '../../__tests__/fixtures.ts';
import { createPhraseKey } from '../../text/stems.ts';
import {
  countRepeatedRoots,
  disagreesWithVerb,
  hasSimilarLength,
  isKindOrPartOf,
  isListedUnder,
  isNamedIn,
  isOtherKind,
  mayBeTrue,
  mayBeVariant,
  overlapsOption,
} from '../distractorGuards.ts';

describe('overlapsOption', () => {
  it.each([
    ['valves', 'The valve', true],
    ['gate valve', 'brass gate valve', true],
    ['DC', 'direct current', true],
    ['gate valve', 'ball valve', false],
    ['semi-rigid hull', 'rigid hull', false],
    ['vitamin A', 'vitamin K', false],
  ])('compares "%s" with "%s"', (distractor, option, expected) => {
    expect(overlapsOption(distractor, option)).toBe(expected);
  });
});

describe('mayBeVariant', () => {
  const labelKeys = new Set(['data owner', 'data steward'].map(createPhraseKey));

  it.each([
    ['drug vial', 'drug container', true],
    ['data owner', 'data steward', false],
    ['glass vial', 'plastic vial', false],
  ])('compares "%s" with "%s"', (distractor, correctOption, expected) => {
    expect(mayBeVariant(distractor, correctOption, labelKeys)).toBe(expected);
  });
});

describe('isListedUnder', () => {
  const mentions = [createTestSentence('Liquid assets include cash, bonds and shares.')];

  it.each([
    ['cash assets', true],
    ['fixed assets', false],
    ['cash flow', false],
  ])('looks for "%s" under "liquid assets"', (term, expected) => {
    expect(isListedUnder(term, 'liquid assets', mentions)).toBe(expected);
  });
});

describe('disagreesWithVerb', () => {
  it.each([
    ['liver', 'Check that the ____ are working.', true],
    ['lungs', 'Check that the ____ are working.', false],
    ['liver', 'The drug can harm the ____.', false],
  ])('tries "%s" for "kidneys" in "%s"', (distractor, prompt, expected) => {
    expect(disagreesWithVerb(distractor, 'kidneys', prompt)).toBe(expected);
  });
});

describe('isNamedIn', () => {
  it.each([
    ['Unlike Ball Valves, a ____ opens slowly.', true],
    ['A ____ has a ball and a valve seat.', false],
  ])('looks for "a ball valve" in "%s"', (prompt, expected) => {
    expect(isNamedIn(prompt, 'a ball valve')).toBe(expected);
  });
});

describe('isOtherKind', () => {
  it.each([
    ['warfarin', 'tinnitus', true],
    ['the auditor', 'the audit', true],
    ['warfarin', 'heparin', false],
    ['the ledger', 'the audit', false],
  ])('compares "%s" with "%s"', (distractor, correctOption, expected) => {
    expect(isOtherKind(distractor, correctOption)).toBe(expected);
  });
});

describe('hasSimilarLength', () => {
  it.each([
    ['lien', 'easement', true],
    ['lien', 'tenancy by the entirety', false],
  ])('compares "%s" with "%s"', (distractor, correctOption, expected) => {
    expect(hasSimilarLength(distractor, correctOption)).toBe(expected);
  });
});

describe('mayBeTrue', () => {
  it.each([
    ['Bronze also resists corrosion in salt water.', true],
    ['Bronze resists corrosion in air.', true],
    ['Bronze is an alloy of copper and tin.', false],
  ])('judges "bronze" by "%s"', (sentence, expected) => {
    const prompt = '____ resists corrosion in warm salt water.';

    expect(mayBeTrue('bronze', prompt, [createTestSentence(sentence)])).toBe(expected);
  });
});

describe('isKindOrPartOf', () => {
  it.each([
    ['Every square is a rectangle.', true],
    ['Rectangles include all squares.', true],
    ['A square is different from a rectangle.', false],
    ['Draw a square and a rectangle.', false],
  ])('relates "rectangle" and "square" by "%s"', (sentence, expected) => {
    expect(isKindOrPartOf('rectangle', 'square', [createTestSentence(sentence)])).toBe(expected);
  });
});

describe('countRepeatedRoots', () => {
  it.each([
    ['What is a watertight wall?', 'tight seal', 1],
    ['Who works for the contractor?', 'subcontractor', 1],
    ['What is a watertight wall?', 'bulkhead', 0],
  ])('counts the words of "%s" in "%s"', (prompt, option, expected) => {
    expect(countRepeatedRoots(prompt, option)).toBe(expected);
  });
});
