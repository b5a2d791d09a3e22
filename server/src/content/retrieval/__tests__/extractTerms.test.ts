import { describe, expect, it } from 'vitest';
import { extractTerms } from '../extractTerms.ts';

describe('extractTerms', () => {
  it.each([
    ['Please explain what the dosing is', ['dose']],
    ['When is the dose held?', ['dose', 'hold']],
    ['Guillain-BARRÉ', ['guillain', 'barr']],
    ['0.5mg or 1,500 mg', ['0.5', 'mg', '1500', 'mg']],
    ['B₁₂ and S3', ['b12', 's3']],
    ['血压', ['血', '压']],
    ['\0\uD800?', []],
  ])('reduces %j to %j', (text, expected) => {
    expect(extractTerms(text)).toEqual(expected);
  });
});
