import { describe, expect, it } from 'vitest';
import { isAspectTitle, isGenericTitle, joinTitles, shortenTitle } from '../titleText.ts';

describe('shortenTitle', () => {
  it.each([
    ['Wound care', 'Wound care'],
    ['Wound care (dressings, drains and sutures)', 'Wound care'],
    ['Wound care: dressings, drains and sutures', 'Wound care'],
    ['Caring for wounds after abdominal surgery in adults', 'Caring for wounds after…'],
    ['Changing a dressing with sterile technique', 'Changing a dressing…'],
  ])('cuts %j to %j', (title, expected) => {
    expect(shortenTitle(title, 30)).toBe(expected);
  });
});

describe('joinTitles', () => {
  it.each([
    [['Burns', 'Fractures'], 'Burns and Fractures'],
    [['What is a Burn?', 'Fractures'], 'Burn and Fractures'],
    [['Burns and Scalds', 'Fractures'], 'Burns and Scalds; Fractures'],
  ])('joins %j as %j', (titles, expected) => {
    expect(joinTitles(titles)).toBe(expected);
  });
});

describe('isGenericTitle', () => {
  it.each([
    ['Overview', true],
    ['Overview of Burns', false],
  ])('%j gives %s', (title, expected) => {
    expect(isGenericTitle(title)).toBe(expected);
  });
});

describe('isAspectTitle', () => {
  it.each([
    ['Side effects', true],
    ['Starting dose', true],
    ['Greenhouse effects', false],
  ])('%j gives %s', (title, expected) => {
    expect(isAspectTitle(title)).toBe(expected);
  });
});
