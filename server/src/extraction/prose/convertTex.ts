import { UNREADABLE } from './characters.ts';
import { formatSubscript, formatSuperscript } from './scripts.ts';

const TEX_SYMBOLS = new Map(
  Object.entries({
    alpha: 'α',
    beta: 'β',
    gamma: 'γ',
    delta: 'δ',
    Delta: 'Δ',
    theta: 'θ',
    lambda: 'λ',
    mu: 'μ',
    pi: 'π',
    sigma: 'σ',
    omega: 'ω',
    times: ' × ',
    cdot: ' × ',
    pm: ' ± ',
    approx: ' ≈ ',
    le: ' ≤ ',
    leq: ' ≤ ',
    ge: ' ≥ ',
    geq: ' ≥ ',
    neq: ' ≠ ',
  }),
);
const STYLE_WRAPPER = /^\{\\(?:display|text)style (.*)\}$/;
const SCRIPT = /([_^])(?:\{([^{}]{1,20})\}|(\w))/g;
const REMAINING_MARKUP = /[\\{}^_&\uFFFD]/;

/** Converts a formula that reads correctly as one line of text. Any other formula is UNREADABLE. */
export function convertTex(tex: string): string {
  const text = tex
    .trim()
    .replace(STYLE_WRAPPER, '$1')
    .replace(/\\([a-zA-Z]+)/g, (_, name: string) => TEX_SYMBOLS.get(name) ?? UNREADABLE)
    .replace(SCRIPT, (_, operator: string, group: string | undefined, character: string) => {
      const script = group ?? character;
      if (!/^-?\d+$/.test(script)) return UNREADABLE;
      return operator === '^' ? formatSuperscript(script) : formatSubscript(script);
    });
  return REMAINING_MARKUP.test(text) ? UNREADABLE : text.replace(/\s+/g, ' ').trim();
}
