import { applyReplacements, createAlternation, type Replacement } from './replacements.ts';

const ION_NAMES: Record<string, string> = {
  Na: 'sodium',
  K: 'potassium',
  Ca: 'calcium',
  Mg: 'magnesium',
  Cl: 'chloride',
  HCO3: 'bicarbonate',
};
// Each of these ions has one charge, so the name is enough. "K-12" has a hyphen, not a charge.
const CHARGE = String.raw`(?:[2²]?[+⁺]{1,2}|[⁻−]|-(?!\w))`;
// Without a charge, K is too ambiguous, and the Mg of "5 Mg daily" is a miswritten unit.
const UNCHARGED_SYMBOL_END = String.raw`(?<!K|\d Mg(?! \d))(?= |[,;:]|$)`;
const ION = new RegExp(
  String.raw`\b(${createAlternation(Object.keys(ION_NAMES))})(?:${CHARGE}|${UNCHARGED_SYMBOL_END})`,
  'g',
);
const OTHER_CHARGES: Replacement[] = [
  [/²(?=[⁺⁻])/g, ' 2'],
  [/³(?=[⁺⁻])/g, ' 3'],
  [/⁺(?![⁰¹²³⁴-⁹])/g, ' plus '],
  [/⁻(?![⁰¹²³⁴-⁹ⁿ])/g, ' minus '],
];

const SUPERSCRIPT = /[⁺⁻]?[⁰¹²³⁴-⁹ⁿ]+/g;
const FOOTNOTE_MARKER = /(?<=[a-z][.,;:])[⁰¹²³⁴-⁹]+/g;
const E_NOTATION = /(?<=\b\d(?:\.\d{1,9})?)e\+?(-?\d{1,3})\b/g;
const POWERS: Replacement[] = [
  [E_NOTATION, ' × 10^$1'],
  [/\^2(?!\.?\d)/g, ' squared '],
  [/\^3(?!\.?\d)/g, ' cubed '],
  [/\^[-−]/g, ' to the power of negative '],
  [/\^(?=[\w(+])/g, ' to the power of '],
];

export function expandIons(text: string): string {
  return applyReplacements(
    text.replace(ION, (_match, symbol: string) => ION_NAMES[symbol] ?? symbol),
    OTHER_CHARGES,
  );
}

export function expandExponents(text: string): string {
  return applyReplacements(
    text.replace(FOOTNOTE_MARKER, '').replace(SUPERSCRIPT, (exponent) => `^${exponent.normalize('NFKC')}`),
    POWERS,
  );
}
