import { applyReplacements, type Replacement } from './replacements.ts';

const ASCII_OPERATORS: Replacement[] = [
  [/<-{1,2}>/g, '↔'],
  [/-{1,2}>|=>/g, '→'],
  [/>\/?=|⩾|≧/g, '≥'],
  [/<\/?=|⩽|≦/g, '≤'],
  [/!=/g, '≠'],
  [/={2,}/g, '='],
  [/(?<=\d) ?[x*·] ?(?=\d)|(?<=[\w)]) \* (?=[\w(])/g, '×'],
  [/(?<=\d)x\b/g, '×'],
  [/(?<=\b[A-G])#/g, ' sharp'],
  [/(?<=\b(?:A|B|AB|O|Rh))[-−](?=[ .,;)]|$)(?! (?:and|or) \w-)/g, ' negative'],
  [/(?<=\b(?:AB|O|Rh|HIV))\+/g, ' positive'],
  [/(?<=\d|\b[a-zA-Z]) - (?=\d|[b-zA-Z]\b(?! [a-z]))|(?<== (?:\w{1,20} ){1,3})[-–](?= )/g, ' − '],
  [/(?<=\d)-(?=\d)/g, ' dash '],
  [/(?<=\d| )\/(?=\d)/g, ' slash '],
  [/(?<== ?[\w(][\w ()+−]{0,12})\/(?= ?[\w(])/g, ' over '],
  [/(?<=\w)\.(?=(?:com|org|gov|edu|net|io|js)\b)/g, ' dot '],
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
  '÷': 'divided by',
  '√': 'the square root of',
  '∑': 'the sum of',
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
  return applyReplacements(text, ASCII_OPERATORS)
    .replace(SYMBOL, (symbol) => ` ${SYMBOL_NAMES[symbol]} `)
    .replace(GREEK_SYMBOL, (letter) => ` ${GREEK_LETTER_NAMES[GREEK_LETTERS.indexOf(letter.toLowerCase())]} `)
    .replaceAll('_', ' ');
}
