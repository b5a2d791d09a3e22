import { minBy } from 'es-toolkit';
import { groupConsecutive, type NonEmptyArray } from '../collections.ts';
import { UNREADABLE } from '../prose/characters.ts';
import { formatIndex, formatSubscript, formatSuperscript } from '../prose/scripts.ts';
import type { TextRun } from './types.ts';

type ScriptPosition = 'baseline' | 'superscript' | 'subscript';

const MIN_SPACE_WIDTH_EM = 0.13;
const MIN_SUPERSCRIPT_RISE_EM = 0.18;
const MIN_SUBSCRIPT_DROP_EM = 0.06;
const SCRIPT_SIZE_RATIO_RANGE = { min: 0.45, max: 0.88 };
const SCRIPT_SEARCH_CHARACTER_COUNT = 8;
const NOTE_SYMBOL = /^[*∗†‡§¶]/;
/** TeX's star has the code of "?". */
const STAR = /^[∗⋆?]$/;
const VARIABLE_END = /(?<!\p{L})\p{L}$/u;
const WORD_START = /^\p{L}\p{Ll}{2}/u;
const CLAUSE_END = /[\p{L})][.,:]["”]?$/u;

export function isScriptSize(run: TextRun, base: TextRun): boolean {
  const ratio = run.fontSize / base.fontSize;
  return ratio > SCRIPT_SIZE_RATIO_RANGE.min && ratio < SCRIPT_SIZE_RATIO_RANGE.max;
}

/** Joins runs that are sorted from left to right. `base` sets the baseline against which scripts are measured. */
export function joinRuns(runs: TextRun[], base: TextRun): string {
  if (runs.length === 1 && runs[0] === base) return formatRuns([base], undefined, base).trim();
  const groups = groupConsecutive(splitRunsAtScripts(runs, base), (run, [first]) => {
    const position = getScriptPosition(run, base);
    return position !== 'baseline' && position === getScriptPosition(first, base);
  });
  const parts = groups.map((group, index) => formatRuns(group, groups[index - 1]?.at(-1), base));
  return parts.join('').replace(/\s+/g, ' ').trim();
}

function getScriptPosition(run: TextRun, base: TextRun): ScriptPosition {
  if (!isScriptSize(run, base) || run.text === '•') return 'baseline';
  const riseEm = (base.baseline - run.baseline) / base.fontSize;
  if (riseEm > MIN_SUPERSCRIPT_RISE_EM) return 'superscript';
  return riseEm < -MIN_SUBSCRIPT_DROP_EM ? 'subscript' : 'baseline';
}

/** When a script is drawn after its line, pdf.js returns the line as one run with a space in the script's position. */
function splitRunsAtScripts(runs: TextRun[], base: TextRun): TextRun[] {
  const result: TextRun[] = [];
  for (const run of runs) {
    const host = result.at(-1);
    const isEnclosed = host && host.right > run.right && getScriptPosition(run, base) !== 'baseline';
    const spaceIndex = isEnclosed ? findScriptSpace(host, run) : undefined;
    if (!host || spaceIndex === undefined) {
      result.push(run);
      continue;
    }
    const before = { ...host, text: host.text.slice(0, spaceIndex), right: run.left };
    const after = { ...host, text: host.text.slice(spaceIndex + 1), left: run.right };
    result.splice(-1, 1, before, run, after);
  }
  return result;
}

/** Character widths are unknown, so the position is an estimate. A space before punctuation has no other cause. */
function findScriptSpace(host: TextRun, script: TextRun): number | undefined {
  const estimatedIndex = (host.text.length * (script.left - host.left)) / (host.right - host.left);
  const getDistance = (index: number): number => Math.abs(index - estimatedIndex);
  const findNearest = (pattern: RegExp): number | undefined => {
    const indexes = Array.from(host.text.matchAll(pattern), (match) => match.index);
    return minBy(
      indexes.filter((index) => getDistance(index) <= SCRIPT_SEARCH_CHARACTER_COUNT),
      getDistance,
    );
  };
  return findNearest(/ [.,;:)\]/]/g) ?? findNearest(/ /g);
}

/** Formats one baseline run, or all the runs of one script. */
function formatRuns(runs: NonEmptyArray<TextRun>, previous: TextRun | undefined, base: TextRun): string {
  const text = runs.map((run) => run.text).join('');
  const position = getScriptPosition(runs[0], base);
  if (position === 'baseline') {
    const hasSpace = previous !== undefined && isSeparated(previous, runs[0], base);
    return (hasSpace ? ' ' : '') + (isUnmappedGlyph(runs[0], hasSpace) ? UNREADABLE : text);
  }
  if (!previous && NOTE_SYMBOL.test(text)) return '†';
  // A superscript stacked on a subscript is a fraction or a pair of limits.
  if (previous && getScriptPosition(previous, base) !== 'baseline' && runs[0].left < previous.right - 1) {
    return UNREADABLE;
  }
  if (position === 'subscript')
    return previous?.fontStyle === 'math' ? formatIndex(text) : formatSubscript(text);
  const isStarredVariable =
    runs[0].fontStyle === 'math' && STAR.test(text) && VARIABLE_END.test(previous?.text ?? '');
  return isStarredVariable ? '⋆' : formatSuperscript(text);
}

/** Some producers drop the space where the font changes: after a bold sentence, or after a subscript. */
function isSeparated(previous: TextRun, run: TextRun, base: TextRun): boolean {
  if (run.left - previous.right > base.fontSize * MIN_SPACE_WIDTH_EM) return true;
  if (!WORD_START.test(run.text)) return false;
  return (
    getScriptPosition(previous, base) === 'subscript' ||
    (previous.fontStyle === 'bold' && run.fontStyle === 'regular' && CLAUSE_END.test(previous.text))
  );
}

/** A symbol with no Unicode mapping arrives as the ASCII character of its code, such as "," for ≠. */
function isUnmappedGlyph({ text, fontStyle, fontFamily }: TextRun, followsSpace: boolean): boolean {
  // In the AMS symbol font, "⩾" has the code of ">".
  if (fontStyle === 'dingbat' || fontFamily === 'MSAM') return /[!-~]/.test(text);
  return fontStyle === 'math' && followsSpace && /^[,;!?6]$/.test(text);
}
