import { describe, expect, it } from 'vitest';
import { cleanText } from '../cleanText.ts';

describe('cleanText', () => {
  it.each([
    ['## Doses', 'Doses'],
    ['- **Never** give *potassium* by `push`', 'Never give potassium by push'],
    ['See [the label](https://example.com/label).', 'See the label.'],
    ['Open https://www.example.com/a?b=1.', 'Open example.com.'],
    ['<b>Stop</b><br/>now', 'Stop now'],
    ['It is rare.[12] Report it.', 'It is rare. Report it.'],
  ])('removes markup: %j', (text, expected) => {
    expect(cleanText(text)).toBe(expected);
  });

  it.each([
    ['Maya: Ready?', 'Ready?'],
    ['**Host B:** Yes.', 'Yes.'],
    ['Ready? [pause] Go.', 'Ready? Go.'],
  ])('removes a speaker label or stage direction: %j', (text, expected) => {
    expect(cleanText(text)).toBe(expected);
  });

  it.each([
    ['\uFEFFone\r\ntwo\0three', 'one two three'],
    ['hy\u00ADphen \uD800', 'hyphen'],
  ])('removes invisible characters: %j', (text, expected) => {
    expect(cleanText(text)).toBe(expected);
  });

  it.each(['a < b and c > d', '2 * 3 * 4', 'max_retry_count', 'Give ____ mg for ____ days.'])(
    'keeps text that only resembles markup: %j',
    (text) => {
      expect(cleanText(text)).toBe(text);
    },
  );
});
