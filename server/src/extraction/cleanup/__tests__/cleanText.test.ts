import { describe, expect, it } from 'vitest';
import { UNREADABLE } from '../../prose/characters.ts';
import { cleanText } from '../cleanText.ts';
import { removeCitations } from '../removeCitations.ts';
import { removeUnreadableRestatement } from '../removeUnreadableRestatement.ts';

describe('removeCitations', () => {
  it.each([
    ['Wash the wound.⁷² Then dry it.', 'Wash the wound. Then dry it.'],
    ['The policy² applies.', 'The policy applies.'],
    ['It began in 2015³ abroad.', 'It began in 2015 abroad.'],
    ['It spreads by air.[3][14]', 'It spreads by air.'],
    ['It spreads by air[^note].', 'It spreads by air.'],
    ['Sleep aids memory (Author et al., 2011).', 'Sleep aids memory.'],
    ['Avoid alcohol [see Warnings (5.1)].', 'Avoid alcohol.'],
    ['Valves open in turn (Figure 2).', 'Valves open in turn.'],
    ['Use a handshake [RFC 793].', 'Use a handshake.'],
    ['It is defined in [RFC 793].', 'It is defined in RFC 793.'],
    ['Fasting* is required.', 'Fasting is required.'],
  ])('%j becomes %j', (text, expected) => {
    expect(removeCitations(text)).toBe(expected);
  });

  it.each([
    '4² is 16',
    '25 kg/m²',
    '10¹² cells',
    'Ca²⁺ and ¹⁴C',
    'area = side²',
    '(a + b)² grows',
    'a[10] is last',
    'within [0, 1]',
    'a low [HCO3]',
    '5 * 3',
  ])('keeps %j', (text) => {
    expect(removeCitations(text)).toBe(text);
  });
});

describe('removeUnreadableRestatement', () => {
  it.each([
    ['Speed is the distance covered per second, i.e.:@', 'Speed is the distance covered per second.'],
    ['If the forces cancel, that is, @, the body rests.', 'If the forces cancel, the body rests.'],
    ['Density is the mass of one unit of volume:@', 'Density is the mass of one unit of volume.'],
  ])('%j becomes %j', (text, expected) => {
    expect(removeUnreadableRestatement(text.replace('@', UNREADABLE))).toBe(expected);
  });

  it.each([
    'Density is the mass of a body divided by:@',
    'Density is the value that the following rule yields for a body:@',
    'When the body is at rest on a slope, that is, @ holds, friction acts.',
  ])('leaves %j to be removed', (text) => {
    expect(removeUnreadableRestatement(text.replace('@', UNREADABLE))).toContain(UNREADABLE);
  });
});

describe('cleanText', () => {
  it.each([
    ['Wash first. Read more at https://example.com/a. Dry well.', 'Wash first. Dry well.'],
    ['The guide (at www.example.com) is free.', 'The guide is free.'],
    ['Write to help@example.com today.', ''],
    [`The mean is ${UNREADABLE} here. The median is 4.`, 'The median is 4.'],
    [`Add the values. The mean is ${UNREADABLE}. It is unbiased.`, 'Add the values.'],
    ['The estimate ˆp varies.', ''],
    ['The area is A = .', ''],
    ['The change was - 2.5 kg at - 10 °C.', 'The change was −2.5 kg at −10 °C.'],
    ['The dose is - 0.5 mg.', 'The dose is - 0.5 mg.'],
    ['🔥 Stop the drug.', 'Stop the drug.'],
    ['❌ Aspirin in children', '❌ Aspirin in children'],
  ])('%j becomes %j', (text, expected) => {
    expect(cleanText(text)).toBe(expected);
  });
});
