import { minBy, round, takeWhile } from 'es-toolkit';
import { findDominantValue, getLast, type NonEmptyArray } from '../collections.ts';
import { stripListMarker } from '../prose/markers.ts';
import { isScriptSize, joinRuns } from './joinRuns.ts';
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

// An em is the font size.
const MAX_OVERPRINT_OFFSET_EM = 0.13;
const MAX_SPACE_EM = 0.45;
const MAX_JUSTIFIED_SPACE_EM = 0.9;
const MAX_BASELINE_DRIFT_EM = 0.4;
const MAX_SCRIPT_OFFSET_EM = 0.62;

const SYMBOL_BULLET = /^[\p{Co}\p{Cc}]$/u;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;
const WORD = /\p{L}{2}/u;

/** Chains runs from left to right by position, since a superscript can come anywhere in the content stream. */
export function buildSegments(pageRuns: TextRun[]): Segment[] {
  // The spread comes last because V8 is slow to read an object that gained a property after a leading spread.
  const runs = pageRuns.map((run, streamIndex) => ({ streamIndex, ...run }));
  const chains: RunChain[] = [];
  for (const run of runs.sort((a, b) => a.left - b.left)) {
    const candidates = chains.filter((chain) => isAdjacent(chain, run));
    const chain = minBy(candidates, ({ base }) => Math.abs(base.baseline - run.baseline));
    if (chain) appendRun(chain, run);
    else chains.push({ runs: [replaceSymbolBullet(run)], base: run, right: run.right });
  }
  return chains.map(createSegment).filter((segment) => segment.text);
}

function isAdjacent({ runs, base, right }: RunChain, run: IndexedRun): boolean {
  const fontSize = Math.max(base.fontSize, run.fontSize);
  // A run from elsewhere in the content stream usually belongs to the next cell or column.
  const isNextInStream = Math.abs(run.streamIndex - getLast(runs).streamIndex) === 1;
  if (run.left - right > fontSize * (isNextInStream ? MAX_JUSTIFIED_SPACE_EM : MAX_SPACE_EM)) return false;
  const hasScript = isScriptSize(run, base) || isScriptSize(base, run);
  const maxOffset = hasScript
    ? fontSize * MAX_SCRIPT_OFFSET_EM
    : Math.min(base.fontSize, run.fontSize) * MAX_BASELINE_DRIFT_EM;
  return Math.abs(base.baseline - run.baseline) < maxOffset;
}

function appendRun(chain: RunChain, run: IndexedRun): void {
  const previous = getLast(chain.runs);
  // Simulated bold and text shadows draw the same text twice.
  if (run.text === previous.text && run.left - previous.left < run.fontSize * MAX_OVERPRINT_OFFSET_EM) return;
  if (isScriptSize(chain.base, run) || !LETTER_OR_DIGIT.test(chain.base.text)) chain.base = run;
  chain.runs.push(run);
  chain.right = Math.max(chain.right, run.right);
}

/** Word writes its second-level bullet as a Courier "o". */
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
  const wordRuns = contentRuns.filter((run) => WORD.test(run.text));
  const firstStyle = (wordRuns[0] ?? base).fontStyle;
  const isEmphasized = firstStyle === 'bold' || firstStyle === 'italic';
  const prefixRuns = takeWhile(contentRuns, (run) => run.fontStyle === firstStyle);
  return {
    text: joinRuns(runs, base),
    left: runs[0].left,
    right,
    baseline: base.baseline,
    fontSize: findDominantValue(runs, (run) => round(run.fontSize, 1)) ?? base.fontSize,
    fontFamily: findDominantValue(runs, (run) => run.fontFamily) ?? base.fontFamily,
    fontStyle: wordRuns.every((run) => run.fontStyle === firstStyle) ? firstStyle : 'regular',
    streamIndex: base.streamIndex,
    emphasizedPrefix: isEmphasized ? stripListMarker(joinRuns(prefixRuns, base)) : '',
    hasMath: contentRuns.some((run) => run.fontStyle === 'math' && run.text !== '•'),
  };
}
