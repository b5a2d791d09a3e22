import { describe, expect, it } from 'vitest';
import { findWordBlanks, listKeyWords } from '../wordBlanks.ts';

describe('listKeyWords', () => {
  it.each([
    ['The tenant pays the rent.', ['tenant', 'pays', 'rent']],
    ['A tenant is like other tenants.', ['tenant']],
    ['It is a worn-out rope.', ['rope']],
  ])('lists the distinct content words of "%s"', (sentence, expected) => {
    expect(listKeyWords([sentence]).map(({ text }) => text)).toEqual(expected);
  });
});

describe('findWordBlanks', () => {
  it('offers first a word of the same class from another sentence', () => {
    const keyWords = listKeyWords(['The tenant pays the rent.', 'The landlord is absent.']);

    const [blank] = findWordBlanks('The tenant pays the rent.', keyWords);

    expect(blank?.listAlternatives()[0]).toBe('landlord');
  });
});
