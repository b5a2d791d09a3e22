import { describe, expect, it } from 'vitest';
import { createDefinition } from '../../__tests__/fixtures.ts';
import { listGlossaryEntries } from '../glossary.ts';

describe('listGlossaryEntries', () => {
  it('removes the article and abbreviation of a term', () => {
    const [entry] = listGlossaryEntries([
      createDefinition('The annual rate (APR)', 'the yearly cost of a loan'),
    ]);

    expect(entry?.term).toBe('annual rate');
  });

  it.each([
    ['a second, but related, claim', 'a second, but related, claim'],
    ['usually refers to a claim on property', 'a claim on property'],
    ['a claim on property, although it gives no title', 'a claim on property'],
  ])('shortens the definition "%s"', (definition, expected) => {
    expect(listGlossaryEntries([createDefinition('Lien', definition)])[0]?.description).toBe(expected);
  });

  it.each([
    ['a numbered label', [createDefinition('Step 2', 'sign the form')]],
    ['a spelled-out abbreviation', [createDefinition('APR', 'Annual Percentage Rate')]],
    [
      'a recurring field name',
      ['sales', 'legal', 'finance'].map((team) => createDefinition('Owner', `the ${team} team`)),
    ],
  ])('leaves out %s', (_, facts) => {
    expect(listGlossaryEntries(facts)).toEqual([]);
  });
});
