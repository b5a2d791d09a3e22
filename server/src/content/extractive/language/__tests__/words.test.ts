import { describe, expect, it } from 'vitest';
import { formatSentence, formatSeries, removeParentheticals } from '../words.ts';

describe('formatSentence', () => {
  it.each([
    ['check the pulse;', 'Check the pulse.'],
    ['never crush!!', 'Never crush.'],
    ['pH is 7.4', 'pH is 7.4.'],
    ['Is it safe?', 'Is it safe?'],
  ])('turns %j into %j', (text, expected) => {
    expect(formatSentence(text)).toBe(expected);
  });
});

describe('formatSeries', () => {
  it.each([
    [['lift'], 'lift'],
    [['lift', 'drag'], 'lift and drag'],
    [['lift', 'drag', 'thrust'], 'lift, drag, and thrust'],
    [['lift, if any', 'drag'], 'lift, if any; and drag'],
  ])('joins %j as %j', (items, expected) => {
    expect(formatSeries(items)).toBe(expected);
  });
});

describe('removeParentheticals', () => {
  it.each([
    ['blood pressure (BP) falls', 'blood pressure falls'],
    ['speed (in knots (kt) or miles (mi))', 'speed'],
    ['the owner(s)', 'the owner'],
    ['a 401(k) plan', 'a 401(k) plan'],
  ])('turns %j into %j', (text, expected) => {
    expect(removeParentheticals(text)).toBe(expected);
  });
});
