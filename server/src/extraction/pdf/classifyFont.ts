import type { Font, FontStyle } from './types.ts';

const SUBSET_PREFIX = /^[A-Z]{6}\+/;
const VARIANT_SUFFIX = /(?:[-,\d]|PS|MT).*$/;

// The first match wins. Names that start with CM, SF, MS, tx or px are TeX's.
const FONT_NAME_PATTERNS: [FontStyle, RegExp][] = [
  ['dingbat', /dingbat|wingding|webding|awesome|emoji/i],
  ['math', /math|^CM(MI|SY|EX|BSY)|^MS[AB]M|^r?[tp]x(mi|sy|ex)|MT-?Extra/i],
  ['bold', /bold|black|heavy|demi|-(bd|blk|hv|medi(?!um))|^(CM|SF)(SS)?BX/i],
  [
    'monospace',
    /mono(?!type)|courier|consolas|menlo|inconsolata|(source|fira|cascadia) ?code|NimbusMon|^(CM|SF|[tp]x|t1x)TT/i,
  ],
  ['italic', /ital|oblique|[-a-z]It$|^(CM|SF)(TI|SL|SSI)/i],
];

export function classifyFont(postScriptName: string): Font {
  const name = postScriptName.replace(SUBSET_PREFIX, '');
  const fontStyle = FONT_NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'regular';
  return { fontFamily: name.replace(VARIANT_SUFFIX, '').replaceAll(' ', ''), fontStyle };
}
