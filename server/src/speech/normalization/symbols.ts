import { applyReplacements, type Replacement } from './replacements.ts';

const ASCII_OPERATORS: Replacement[] = [
  [/<-{1,2}>/g, '↔'],
  [/-{1,2}>|=>/g, '→'],
  [/>\/?=|⩾|≧/g, '≥'],
  [/<\/?=|⩽|≦/g, '≤'],
  [/!=/g, '≠'],
  [/={2,}/g, '='],
];

const MULTIPLICATION_SIGN = /(?<=\d)(?: ?[x*·] ?(?=\d)|x\b)(?<!\b0x)| \* /g;
const SHARP_SIGN = /#(?<=\b[A-G]#)/g;
const NEGATIVE_BLOOD_TYPE = /\b(A|B|AB|O|Rh)[-−](?=[ .,;)]|$)/g;
const POSITIVE_STATUS = /\b(AB|O|Rh|HIV)\+/g;
const MINUS_BETWEEN_OPERANDS = /(\d|\b[a-z](?<!'s)) - (?=\d|[b-z]\b)/g;
const MINUS_IN_EQUATION = /(=(?: \w{1,20}){1,3}) [-–] /g;
const SLASH_IN_EQUATION = /(= ?[\w(][\w ()+−]{0,12}|[α-ω])\/(?= ?[\w(])/g;
const HYPHEN_IN_CODE = /(?<=\d)-(?=\d)/g;
const SLASH_BEFORE_NUMBER = /(?<=^|[\d ])\/(?=\d)/g;
const BARRED_VARIABLE = /(?<!\p{L})(\p{L})\u0304(?!\p{L})/gu;
const HATTED_VARIABLE = /(?<!\p{L})(\p{L})\u0302/gu;
const FUNCTION_APPLICATION = /\b([PEfg])(?=[([](?!s\)|[a-z]{3}))/g;
const NORMAL_DISTRIBUTION = /[∼~] ?N ?(?=\()/g;
const IMPLICIT_PRODUCT = /\b([a-z])(?=\(\w ?[−+] ?\w\))/g;
const DOT_IN_NAME = /\.(?=(?:com|org|gov|edu|net|io|js)\b)/g;

const CONTEXTUAL_READINGS: Replacement[] = [
  [MULTIPLICATION_SIGN, '×'],
  [SHARP_SIGN, ' sharp'],
  [NEGATIVE_BLOOD_TYPE, '$1 negative'],
  [POSITIVE_STATUS, '$1 positive'],
  [MINUS_BETWEEN_OPERANDS, '$1 minus '],
  [MINUS_IN_EQUATION, '$1 minus '],
  [SLASH_IN_EQUATION, '$1 over '],
  [HYPHEN_IN_CODE, ' dash '],
  [SLASH_BEFORE_NUMBER, ' slash '],
  [BARRED_VARIABLE, '$1 bar'],
  [HATTED_VARIABLE, '$1 hat '],
  [NORMAL_DISTRIBUTION, ' distributed as normal with parameters '],
  [FUNCTION_APPLICATION, '$1 of '],
  [IMPLICIT_PRODUCT, '$1 times '],
  [DOT_IN_NAME, ' dot '],
];

const SYMBOL_NAMES: Record<string, string> = {
  '≥': 'greater than or equal to',
  '≤': 'less than or equal to',
  '>': 'greater than',
  '<': 'less than',
  '=': 'equals',
  '≠': 'does not equal',
  '≈': 'approximately',
  '~': 'approximately',
  '∼': 'approximately',
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '⋅': 'times',
  '∗': 'times',
  '⋆': 'star',
  ᵀ: 'transpose',
  ᴴ: 'superscript H',
  '÷': 'divided by',
  '√': 'the square root of',
  '∑': 'the sum of',
  '∈': 'is in',
  '¥': 'yen',
  '∞': 'infinity',
  '∝': 'is proportional to',
  '∴': 'therefore',
  '%': 'percent',
  '‰': 'per thousand',
  '°': 'degrees',
  '&': 'and',
  '@': 'at',
  // An arrow can mean a cause or a next step, and "then" is true of both.
  '→': ', then',
  '⇒': ', then',
  '↔': 'to and from',
  '↑': 'increased',
  '↓': 'decreased',
  µ: 'mu',
  '∆': 'delta',
};
const SYMBOL = new RegExp(`[${Object.keys(SYMBOL_NAMES).join('')}]`, 'g');

const GREEK_LETTERS = 'αβγδεζηθικλμνξοπρστυφχψω';
const GREEK_LETTER_NAMES =
  `alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho
  sigma tau upsilon phi chi psi omega`.split(/\s+/);
// A longer run is a Greek word, which is transliterated instead.
const GREEK_SYMBOL = /(?<!\p{Script=Greek})[α-ρσ-ωΑ-ΡΣ-Ω](?!\p{Script=Greek})/gu;

export function expandSymbols(text: string): string {
  return applyReplacements(text, [...ASCII_OPERATORS, ...CONTEXTUAL_READINGS])
    .replace(SYMBOL, (symbol) => ` ${SYMBOL_NAMES[symbol]} `)
    .replace(GREEK_SYMBOL, (letter) => ` ${GREEK_LETTER_NAMES[GREEK_LETTERS.indexOf(letter.toLowerCase())]} `)
    .replaceAll('_', ' ');
}
