import { describe, expect, it } from 'vitest';
import { listHiddenTexts } from '../../__tests__/fixtures.ts';
import { findNameBlanks } from '../nameBlanks.ts';

describe('findNameBlanks', () => {
  it.each([
    ['The lender records a Notice of Default.', ['Notice of Default']],
    ['Appeal to the National Park Board first.', ['National Park Board']],
    ['Appeal to the Park Board or the mayor.', []],
    ['Appeal to the Board of Parks and Gardens.', []],
    ['Appeal to the Board.', []],
  ])('finds the whole names in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findNameBlanks(sentence))).toEqual(expected);
  });
});
