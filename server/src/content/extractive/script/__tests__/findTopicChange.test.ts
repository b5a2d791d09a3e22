import { describe, expect, it } from 'vitest';
import type { Fact } from '../../facts/types.ts';
import { findTopicChange } from '../findTopicChange.ts';

function createFactUnder(headingPath: string[]): Fact {
  return { kind: 'statement', text: 'The wind is calm at dawn.', blockIndexes: [0], headingPath };
}

describe('findTopicChange', () => {
  it.each([
    [['Gliders'], ['Gliders'], undefined],
    [['Gliders'], ['Balloons'], { kind: 'next', topic: { name: 'Balloons', form: 'phrase' } }],
    [['Gliders'], ['Gliders', 'Example'], undefined],
    [['Gliders', 'Wings'], ['Gliders'], { kind: 'resumed', topic: { name: 'Gliders', form: 'phrase' } }],
  ])('goes from %j to %j', (previousPath, headingPath, expected) => {
    expect(findTopicChange(createFactUnder(headingPath), createFactUnder(previousPath))).toEqual(expected);
  });
});
