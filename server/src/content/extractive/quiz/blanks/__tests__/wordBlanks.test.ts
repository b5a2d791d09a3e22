import { describe, expect, it } from 'vitest';
import { findWordBlanks, listContentWords } from '../wordBlanks.ts';

describe('listContentWords', () => {
  it.each([
    ['The tenant pays the rent.', ['tenant', 'pays', 'rent']],
    ['A tenant is like other tenants.', ['tenant']],
    ['It is a worn-out rope.', ['rope']],
  ])('lists the distinct content words of "%s"', (sentence, expected) => {
    expect(listContentWords([sentence]).map(({ text }) => text)).toEqual(expected);
  });
});

describe('findWordBlanks', () => {
  it('offers first a word of the same class from another sentence', () => {
    const contentWords = listContentWords(['The tenant pays the rent.', 'The landlord is absent.']);

    const [blank] = findWordBlanks('The tenant pays the rent.', contentWords);

    expect(blank?.listAlternatives()[0]).toBe('landlord');
  });
});
