import { describe, expect, it } from 'vitest';
import { splitText } from '../splitText.ts';

describe('splitText', () => {
  it.each([
    ['keeps short text whole', 'One. Two.', ['One. Two.']],
    ['prefers a sentence end', 'One. Two, three four', ['One.', 'Two,', 'three four']],
    ['falls back to a space', 'one two three four', ['one two', 'three four']],
    ['splits Chinese at its full stop', '先量血压和脉搏。然后再给药。', ['先量血压和脉搏。', '然后再给药。']],
    ['keeps a surrogate pair together', 'abcdefghijk💊', ['abcdefghijk', '💊']],
    ['returns nothing for blank text', '  ', []],
  ])('%s', (_name, text, expected) => {
    expect(splitText(text, 12)).toEqual(expected);
  });
});
