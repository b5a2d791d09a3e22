import { describe, expect, it } from 'vitest';
import { listLabels, listRoleTerms } from '../labelTerms.ts';

describe('listLabels', () => {
  it('lists the headings and the run-in labels', () => {
    const labels = listLabels([
      { kind: 'heading', index: 0, pageNumber: null, level: 1, text: 'Roles' },
      { kind: 'paragraph', index: 1, pageNumber: null, label: 'Mate', text: 'Mate: the second officer.' },
      { kind: 'paragraph', index: 2, pageNumber: null, text: 'The crew sleeps aboard.' },
    ]);

    expect(labels).toEqual(['Roles', 'Mate']);
  });
});

describe('listRoleTerms', () => {
  it.each([
    ['Safety Officer (SO)', ['safety officer']],
    ['Safety Officers', []],
    ['Smith', []],
    ['Flights over People', []],
    ['Fire Drill', []],
  ])('finds the role in "%s"', (label, expected) => {
    expect(listRoleTerms([label]).map(({ text }) => text)).toEqual(expected);
  });
});
