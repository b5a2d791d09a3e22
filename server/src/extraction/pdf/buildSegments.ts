import { last, minBy, takeWhile } from 'es-toolkit';
import { findDominantValue, groupConsecutive, type NonEmptyArray } from '../collections.ts';
import { UNREADABLE } from '../prose/characters.ts';
import { stripListMarker } from '../prose/markers.ts';
import { formatSubscript, formatSuperscript } from '../prose/scripts.ts';
import type { Segment, TextRun } from './types.ts';

interface IndexedRun extends TextRun {
  streamIndex: number;
}

interface RunChain {
  runs: NonEmptyArray<IndexedRun>;
  /** The run that sets the baseline and size against which scripts are measured. */
  base: IndexedRun;
  right: number;
}

type ScriptPosition = 'baseline' | 'superscript' | 'subscript';

// Distances are fractions of the font size.
const MIN_SPACE_WIDTH_EM = 0.13;
const MAX_WORD_GAP_EM = 0.9;
const MAX_BASELINE_DRIFT_EM = 0.4;
const MAX_SCRIPT_OFFSET_EM = 0.62;
const MIN_SUPERSCRIPT_RISE_EM = 0.18;
const MIN_SUBSCRIPT_DROP_EM = 0.06;
const MAX_SCRIPT_SIZE_RATIO = 0.88;

const SYMBOL_BULLET = /^[\p{Co}\p{Cc}]$/u;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** Chains runs from left to right by position, since a superscript can come anywhere in the content stream. */
export function buildSegments(pageRuns: TextRun[]): Segment[] {
  const runs = pageRuns.filter((run) => run.text.trim()).map((run, streamIndex) => ({ ...run, streamIndex }));
  const chains: RunChain[] = [];
  for (const run of runs.sort((a, b) => a.left - b.left)) {
    const candidates = chains.filter((chain) => isAdjacent(chain, run));
    const chain = minBy(candidates, ({ base }) => Math.abs(base.baseline - run.baseline));
    if (chain) appendRun(chain, run);
    else chains.push({ runs: [replaceSymbolBullet(run)], base: run, right: run.right });
  }
  return chains.map(createSegment).filter((segment) => segment.text);
}

function isAdjacent({ base, right }: RunChain, run: TextRun): boolean {
  const fontSize = Math.max(base.fontSize, run.fontSize);
  if (run.left - right > fontSize * MAX_WORD_GAP_EM) return false;
  const hasScript = isScriptSize(run, base) || isScriptSize(base, run);
  return (
    Math.abs(base.baseline - run.baseline) <
    fontSize * (hasScript ? MAX_SCRIPT_OFFSET_EM : MAX_BASELINE_DRIFT_EM)
  );
}

function isScriptSize(run: TextRun, base: TextRun): boolean {
  return run.fontSize < base.fontSize * MAX_SCRIPT_SIZE_RATIO;
}

function appendRun(chain: RunChain, run: IndexedRun): void {
  const previous = last(chain.runs);
  // Simulated bold and text shadows draw the same text twice.
  if (run.text === previous.text && run.left - previous.left < run.fontSize * MIN_SPACE_WIDTH_EM) return;
  if (isScriptSize(chain.base, run) || !chain.runs.some(hasWord)) chain.base = run;
  chain.runs.push(run);
  chain.right = Math.max(chain.right, run.right);
}

function hasWord(run: TextRun): boolean {
  return LETTER_OR_DIGIT.test(run.text);
}

function replaceSymbolBullet(run: IndexedRun): IndexedRun {
  const text = run.text.trim();
  const isBullet =
    run.fontStyle === 'dingbat' ||
    SYMBOL_BULLET.test(text) ||
    (run.fontStyle === 'monospace' && text === 'o');
  return isBullet ? { ...run, text: '•', fontStyle: 'regular' } : run;
}

function createSegment({ runs, base, right }: RunChain): Segment {
  const startsWithMarker = runs.length > 1 && stripListMarker(`${runs[0].text.trim()} `) === '';
  const contentRuns = startsWithMarker ? runs.slice(1) : runs;
  const wordRuns = contentRuns.filter((run) => hasWord(run) && getScriptPosition(run, base) === 'baseline');
  const firstStyle = wordRuns[0]?.fontStyle ?? 'regular';
  const isEmphasized = firstStyle === 'bold' || firstStyle === 'italic';
  const prefixRuns = takeWhile(contentRuns, (run) => run.fontStyle === firstStyle);
  return {
    text: joinRuns(runs, base),
    left: runs[0].left,
    right,
    baseline: base.baseline,
    fontSize: Number(base.fontSize.toFixed(1)),
    fontFamily: findDominantValue(runs, (run) => run.fontFamily) ?? base.fontFamily,
    fontStyle: wordRuns.every((run) => run.fontStyle === firstStyle) ? firstStyle : 'regular',
    streamIndex: base.streamIndex,
    emphasizedPrefix: isEmphasized ? stripListMarker(joinRuns(prefixRuns, base)) : '',
    hasMath: contentRuns.some((run) => run.fontStyle === 'math'),
  };
}

function getScriptPosition(run: TextRun, base: TextRun): ScriptPosition {
  if (!isScriptSize(run, base) || run.text === '•') return 'baseline';
  const riseEm = (base.baseline - run.baseline) / base.fontSize;
  if (riseEm > MIN_SUPERSCRIPT_RISE_EM) return 'superscript';
  return riseEm < -MIN_SUBSCRIPT_DROP_EM ? 'subscript' : 'baseline';
}

function joinRuns(runs: TextRun[], base: TextRun): string {
  const groups = groupConsecutive(runs, (run, [first]) => {
    const position = getScriptPosition(run, base);
    return position !== 'baseline' && position === getScriptPosition(first, base);
  });
  const parts = groups.map((group, index) => formatRuns(group, groups[index - 1]?.at(-1), base));
  return parts.join('').replace(/\s+/g, ' ').trim();
}

/** Formats one baseline run, or all the runs of one script. */
function formatRuns(runs: NonEmptyArray<TextRun>, previous: TextRun | undefined, base: TextRun): string {
  const text = runs.map((run) => run.text).join('');
  const position = getScriptPosition(runs[0], base);
  if (position === 'baseline') {
    const hasSpace = previous && runs[0].left - previous.right > base.fontSize * MIN_SPACE_WIDTH_EM;
    return (hasSpace ? ' ' : '') + (runs[0].fontStyle === 'dingbat' && hasWord(runs[0]) ? UNREADABLE : text);
  }
  // A superscript stacked on a subscript is a fraction or a pair of limits.
  if (previous && getScriptPosition(previous, base) !== 'baseline') return UNREADABLE;
  if (position === 'superscript') return formatSuperscript(text);
  const isVariableIndex = previous?.fontStyle === 'math' && /\D/.test(text);
  return isVariableIndex ? UNREADABLE : formatSubscript(text);
}
