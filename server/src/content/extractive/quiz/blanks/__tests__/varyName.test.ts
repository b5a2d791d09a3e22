import { describe, expect, it } from 'vitest';
import { varyName } from '../varyName.ts';

describe('varyName', () => {
  it.each([
    ['annual percentage rate', ['average percentage rate', 'annual payment rate', 'average payment rate']],
    ['Local Area Network', ['Logical Area Network', 'Local Area Name', 'Logical Area Name']],
    ['red tag rate', []],
  ])('varies two words of "%s" and keeps their initials', (name, expected) => {
    expect(varyName(name, { keepsInitials: true })).toEqual(expected);
  });

  it('may change the initials of a name without an abbreviation', () => {
    expect(varyName('National Park Board', { keepsInitials: false })).toEqual([
      'Federal Park Board',
      'National Park Council',
      'Federal Park Council',
    ]);
  });
});
