import { describe, expect, it } from 'vitest';
import { normalizeCharacters, UNREADABLE } from '../characters.ts';
import { convertTex } from '../convertTex.ts';
import { isEnglish } from '../isEnglish.ts';
import { buildVocabulary, joinLines } from '../joinLines.ts';
import { parseListMarker, stripNumbering } from '../markers.ts';
import { formatSubscript, formatSuperscript } from '../scripts.ts';
import { splitSentences } from '../sentences.ts';

describe('normalizeCharacters', () => {
  it.each([
    ['\uFEFF 5\u00A0mg\t daily ', '5 mg daily'],
    ['cafe\u0301', 'café'],
    ['ﬁbril\u00ADlation', 'fibrillation'],
    ['a\0b', 'ab'],
    ['fever \uF0E0 fluids', 'fever → fluids'],
    ['a\uD800', `a${UNREADABLE}`],
    ['10⁶ and ½', '10⁶ and ½'],
  ])('%j becomes %j', (text, expected) => {
    expect(normalizeCharacters(text)).toBe(expected);
  });
});

describe('formatSuperscript', () => {
  it.each([
    ['2', '²'],
    ['−3', '⁻³'],
    ['2+', '²⁺'],
    ['th', 'th'],
    ['[4]', ''],
    ['3,4', ''],
    ['†', ''],
    ['x/2', UNREADABLE],
  ])('%j becomes %j', (text, expected) => {
    expect(formatSuperscript(text)).toBe(expected);
  });
});

describe('formatSubscript', () => {
  it.each([
    ['12', '₁₂'],
    ['max', 'max'],
    ['n-1', UNREADABLE],
  ])('%j becomes %j', (text, expected) => {
    expect(formatSubscript(text)).toBe(expected);
  });
});

describe('convertTex', () => {
  it.each([
    ['{\\displaystyle A}', 'A'],
    ['E = mc^2', 'E = mc²'],
    ['\\alpha \\le 10^{-3}', 'α ≤ 10⁻³'],
    ['{\\hat {\\mu }}', 'μ̂'],
    ['\\mathbf{v}_{i}^{T}', 'vᵢᵀ'],
    ['v = \\frac{d}{t}', 'v = d ÷ t'],
    ['\\frac{a}{b} c', UNREADABLE],
    ['\\frac{a + b}{c}', UNREADABLE],
    ['\\overline{a + b}', UNREADABLE],
    ['1-p', '1 − p'],
    ['a_{ij} = b_{ji}', UNREADABLE],
    ['x_{t}', UNREADABLE],
    ['e^{ix}', UNREADABLE],
    ['A^{*}', UNREADABLE],
  ])('%j becomes %j', (tex, expected) => {
    expect(convertTex(tex)).toBe(expected);
  });
});

describe('joinLines', () => {
  const vocabulary = buildVocabulary([
    'A nurse led the follow-up of a patient with a backache.',
    'Pain in the back is an ache.',
  ]);

  it.each([
    [['a ven-', 'tricle'], 'a ventricle'],
    [['a nurse-', 'led clinic'], 'a nurse-led clinic'],
    [['a back-', 'ache'], 'a backache'],
    [['the follow-', 'up'], 'the follow-up'],
    [['self-', 'care'], 'self-care'],
    [['pre-', 'and postoperative'], 'pre- and postoperative'],
    [['3-', '5 days'], '3-5 days'],
    [['mg/', 'kg'], 'mg/kg'],
    [['at https://example.com/a', 'b/c.html today'], 'at https://example.com/ab/c.html today'],
  ])('%j becomes %j', (lines, expected) => {
    expect(joinLines(lines, vocabulary)).toBe(expected);
  });
});

describe('parseListMarker', () => {
  it.each([
    ['• Rest', { ordinal: null, content: 'Rest' }],
    ['o Rest', { ordinal: null, content: 'Rest' }],
    ['12. Rest', { ordinal: '12', content: 'Rest' }],
    ['(iv) Rest', { ordinal: 'iv', content: 'Rest' }],
    ['-5 degrees', null],
    ['2.5 mg', null],
    ['E. coli is a rod', null],
  ])('%j gives %j', (text, expected) => {
    expect(parseListMarker(text)).toEqual(expected);
  });
});

describe('stripNumbering', () => {
  it.each([
    ['Chapter 3: Shock', 'Shock'],
    ['Appendix B—Shock', 'Shock'],
    ['5.2.1 Shock', 'Shock'],
    ['IV. Shock', 'Shock'],
    ['2.4 GHz band', '2.4 GHz band'],
  ])('%j becomes %j', (text, expected) => {
    expect(stripNumbering(text)).toBe(expected);
  });
});

describe('splitSentences', () => {
  it.each([
    ['Give 0.5 mg. Then wait.', ['Give 0.5 mg.', 'Then wait.']],
    ['Use a brand, e.g. Lasix.', ['Use a brand, e.g. Lasix.']],
  ])('%j gives %j', (text, expected) => {
    expect(splitSentences(text)).toEqual(expected);
  });
});

describe('isEnglish', () => {
  it.each([
    ['The heart pumps blood to the lungs and the body.', true],
    [
      'Metoprolol: bradycardia, hypotension. Lisinopril: angioedema, hyperkalemia. Furosemide: ototoxicity',
      true,
    ],
    [
      'Tibialis anterior: dorsiflexion. Gastrocnemius, soleus: plantar flexion. Vastus lateralis: knee extension',
      true,
    ],
    [
      'res ipsa loquitur, mens rea, actus reus, habeas corpus, de facto, de jure, stare decisis: precedent',
      true,
    ],
    ['El corazón bombea la sangre a los pulmones y al resto del cuerpo.', false],
    ['Jantung memompa darah ke seluruh tubuh melalui pembuluh darah dan membawa oksigen.', false],
    ['心脏把血液输送到全身各处。', false],
  ])('%j gives %j', (text, expected) => {
    expect(isEnglish(text)).toBe(expected);
  });
});
