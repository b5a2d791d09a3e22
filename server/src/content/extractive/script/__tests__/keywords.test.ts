import { describe, expect, it } from 'vitest';
import { listKeywords } from '../keywords.ts';

describe('listKeywords', () => {
  it.each([
    ['The pilots landed.', ['pilot', 'land']],
    ['Do not fly before 6.30.', ['not', 'fly', 'befor', '6.30']],
    ['What is it?', []],
  ])('lists the keywords of %j', (text, expected) => {
    expect([...listKeywords(text)]).toEqual(expected);
  });
});
