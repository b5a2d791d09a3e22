import { zip } from 'es-toolkit';
import { UNREADABLE } from './characters.ts';
import { formatIndex, formatSuperscript } from './scripts.ts';

const GREEK_NAMES =
  'alpha beta gamma delta epsilon varepsilon eta theta kappa lambda mu nu pi rho sigma tau phi varphi chi psi omega Delta Lambda Phi Omega';
const TEX_SYMBOLS = new Map([
  ...zip(GREEK_NAMES.split(' '), [...'αβγδεεηθκλμνπρστφφχψωΔΛΦΩ']),
  ...Object.entries({
    times: ' × ',
    cdot: ' × ',
    div: ' ÷ ',
    pm: ' ± ',
    approx: ' ≈ ',
    lt: ' < ',
    gt: ' > ',
    le: ' ≤ ',
    leq: ' ≤ ',
    ge: ' ≥ ',
    geq: ' ≥ ',
    ne: ' ≠ ',
    neq: ' ≠ ',
    infty: '∞',
    dots: '...',
    ldots: '...',
    left: '',
    right: '',
  }),
]);

const STYLE_WRAPPER = /^\{\\(?:display|text)style (.*)\}$/;
const SPACING = /\\[,;:! ]/g;
const FONT_COMMAND = /\\(?:math(?:bf|rm|it|sf|bb)|boldsymbol|text(?:rm|bf|it)?) ?\{([^{}]{1,40})\}/g;
const ACCENT = /\\(hat|bar|overline) ?\{(\p{L})\}/gu;
const COMMAND = /\\(?!hat|bar|overline|frac|sqrt)([a-zA-Z]+) ?/g;
const SCRIPT = /([_^])(?:\{([^{}]{1,20})\}|(\w))/g;
const SIMPLE_ROOT = /\\sqrt ?\{(\d{1,6})\}/g;
/** Only at the end of a formula is it clear by ear where a denominator stops. */
const FINAL_FRACTION = /\\frac ?\{([\p{L}\p{N}.]{1,12})\}\{([\p{L}\p{N}.]{1,12})\}(?=\}?[.,]?$)/u;
/** MediaWiki puts braces around each command. */
const GROUP = /\{([^{}\\]{0,40})\}/g;
const REMAINING_MARKUP = /[\\{}^_&\uFFFD]/;
const SUBTRACTION = /(?<=\b\p{L}|\))-(?!\p{L}{3})|(?<=\d)-(?=\p{L}\b)/gu;
const REPEATED_LETTER_SCRIPT = /[ᵢⱼₖₙᵀᴴ].*[ᵢⱼₖₙᵀᴴ]/;
const MAX_SYMBOL_COUNT = 24;

/** Converts a short formula that reads correctly as one line of text. Any other formula is UNREADABLE. */
export function convertTex(tex: string): string {
  const text = tex
    .trim()
    .replace(STYLE_WRAPPER, '$1')
    .replace(SPACING, ' ')
    .replaceAll('\\%', '%')
    .replace(FONT_COMMAND, '$1')
    .replace(COMMAND, (_, name: string) => TEX_SYMBOLS.get(name) ?? UNREADABLE)
    .replace(ACCENT, (_, name: string, letter: string) => letter + (name === 'hat' ? '\u0302' : '\u0304'))
    .replace(SCRIPT, (_, operator: string, group: string | undefined, character: string) =>
      formatScript(operator, group ?? character),
    )
    .replace(SIMPLE_ROOT, '√$1')
    .replace(FINAL_FRACTION, '$1 ÷ $2')
    .replace(GROUP, '$1')
    .replace(SUBTRACTION, ' − ');
  return REMAINING_MARKUP.test(text) || !isSpeakable(text) ? UNREADABLE : text.replace(/\s+/g, ' ').trim();
}

/** A long formula, or an equation between indexed symbols, cannot be followed by ear. */
function isSpeakable(formula: string): boolean {
  const isIndexedEquation = formula.includes('=') && REPEATED_LETTER_SCRIPT.test(formula);
  return !isIndexedEquation && formula.replaceAll(' ', '').length <= MAX_SYMBOL_COUNT;
}

function formatScript(operator: string, script: string): string {
  if (operator === '_') return formatIndex(script);
  return /^(?:-?\d+|[nTH])$/.test(script) ? formatSuperscript(script) : UNREADABLE;
}
