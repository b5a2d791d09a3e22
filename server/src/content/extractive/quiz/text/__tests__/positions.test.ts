import { describe, expect, it } from 'vitest';
import {
  isInCountedList,
  isInEnumeration,
  isInParentheses,
  isIntroducedByName,
  isWholeListItem,
} from '../positions.ts';

function findSpan(sentence: string, phrase: string) {
  const start = sentence.indexOf(phrase);
  return { start, end: start + phrase.length };
}

describe('isInParentheses', () => {
  it.each([
    ['Carry a lamp (or a flare).', 'flare', true],
    ['A lamp (white) marks the stern.', 'stern', false],
  ])('judges "%s" for %j: %j', (sentence, phrase, expected) => {
    expect(isInParentheses(sentence, findSpan(sentence, phrase))).toBe(expected);
  });
});

describe('isInEnumeration', () => {
  it.each([
    ['Carry a signal, such as a flare.', 'flare', true],
    ['Carry a flare, a horn and a lamp.', 'flare', true],
    ['Carry a flare at night.', 'flare', false],
  ])('judges "%s" for %j: %j', (sentence, phrase, expected) => {
    expect(isInEnumeration(sentence, findSpan(sentence, phrase))).toBe(expected);
  });
});

describe('isInCountedList', () => {
  it.each([
    ['The three sails are the jib, the main and the mizzen.', 'jib', true],
    ['Some sails are the jib, the main and the mizzen.', 'jib', false],
  ])('judges "%s" for %j: %j', (sentence, phrase, expected) => {
    expect(isInCountedList(sentence, findSpan(sentence, phrase))).toBe(expected);
  });
});

describe('isWholeListItem', () => {
  it.each([
    ['Signals: a flare.', 'flare', true],
    ['Signals: a flare at night.', 'flare', false],
  ])('judges "%s" for %j: %j', (sentence, phrase, expected) => {
    expect(isWholeListItem(sentence, findSpan(sentence, phrase))).toBe(expected);
  });
});

describe('isIntroducedByName', () => {
  it.each([
    ['The wall is called a bulkhead.', 'bulkhead', true],
    ['The wall is also called a bulkhead.', 'bulkhead', false],
  ])('judges "%s" for %j: %j', (sentence, phrase, expected) => {
    expect(isIntroducedByName(sentence, findSpan(sentence, phrase))).toBe(expected);
  });
});
