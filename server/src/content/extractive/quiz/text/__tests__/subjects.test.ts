import { describe, expect, it } from 'vitest';
import { findNamedSubject } from '../subjects.ts';

describe('findNamedSubject', () => {
  it.each([
    ['The critical path is the longest chain of tasks.', { name: 'critical path', isCharacterized: true }],
    ['Bulkheads (walls) are painted.', { name: 'Bulkheads', isCharacterized: false }],
    ['They are painted.', undefined],
    ['Other walls are painted.', undefined],
  ])('reads %j', (sentence, expected) => {
    expect(findNamedSubject(sentence)).toEqual(expected);
  });
});
