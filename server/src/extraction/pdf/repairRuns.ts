import { minBy } from 'es-toolkit';
import { UNREADABLE } from '../prose/characters.ts';
import type { RunPage, Shape, TextRun } from './types.ts';

const MIN_BULLET_SIZE_PT = 1.5;
const MAX_BULLET_GAP_EM = 2;
const MAX_BAR_THICKNESS_PT = 1;
const BAR_RISE_RANGE_EM = { min: 0.45, max: 1 };
const BAR_OVERHANG_PT = 1.5;
const MIN_DROP_CAP_SIZE_RATIO = 2;
const COMBINING_ACCENTS = new Map([
  ['ˆ', '\u0302'],
  ['¯', '\u0304'],
]);

/** Corrects the runs whose meaning depends on a drawn shape or on an unusual position. */
export function repairRuns({ runs, shapes }: Pick<RunPage, 'runs' | 'shapes'>): TextRun[] {
  const textRuns = runs.filter((run) => run.text.trim());
  const alignedRuns = alignCellLabels(attachAccents(attachDropCaps(textRuns)));
  return insertDrawnBullets(markRunsUnderBars(alignedRuns, shapes), shapes);
}

/** Moves a large initial letter to the start of the first line beside it. */
function attachDropCaps(runs: TextRun[]): TextRun[] {
  const replacements = new Map<TextRun, TextRun[]>();
  for (const letter of runs.filter((run) => /^\p{Lu}$/u.test(run.text))) {
    const neighbors = runs.filter((run) => isBesideDropCap(run, letter));
    const firstLine = minBy(neighbors, (run) => run.baseline);
    if (!firstLine || neighbors.length < 2) continue;
    replacements.set(letter, []).set(firstLine, [{ ...firstLine, text: letter.text + firstLine.text }]);
  }
  return runs.flatMap((run) => replacements.get(run) ?? run);
}

function isBesideDropCap(run: TextRun, letter: TextRun): boolean {
  const rise = letter.baseline - run.baseline;
  const isBeside =
    Math.abs(run.left - letter.right) < run.fontSize && rise > -run.fontSize && rise < letter.fontSize;
  return isBeside && letter.fontSize >= run.fontSize * MIN_DROP_CAP_SIZE_RATIO;
}

/** TeX draws an accent as a run of its own, just before the letter that it stands over. */
function attachAccents(runs: TextRun[]): TextRun[] {
  return runs.flatMap((run, index) => {
    if (isAccentOver(run, runs[index + 1])) return [];
    const accent = runs[index - 1];
    if (!accent || !isAccentOver(accent, run)) return run;
    return { ...run, text: `${run.text}${COMBINING_ACCENTS.get(accent.text)}` };
  });
}

function isAccentOver(accent: TextRun, letter: TextRun | undefined): boolean {
  if (!letter || !COMBINING_ACCENTS.has(accent.text) || !/^\p{L}$/u.test(letter.text)) return false;
  return accent.left < letter.right && accent.right > letter.left;
}

/** Moves a label such as "Dose:", centered beside a cell of several lines, up to the cell's first line. */
function alignCellLabels(runs: TextRun[]): TextRun[] {
  return runs.map((run, index) => {
    const next = runs[index + 1];
    if (!next || !run.text.endsWith(':') || next.fontSize !== run.fontSize) return run;
    const isBesideCell =
      next.left > run.right && next.left - run.right < run.fontSize && next.baseline < run.baseline;
    return isBesideCell ? { ...run, baseline: next.baseline } : run;
  });
}

/** Text under an overline, a radical or a fraction bar would read as a different value without it. */
function markRunsUnderBars(runs: TextRun[], shapes: Shape[]): TextRun[] {
  if (!runs.some((run) => run.fontStyle === 'math')) return runs;
  const bars = shapes.filter((shape) => shape.bottom - shape.top <= MAX_BAR_THICKNESS_PT);
  return runs.map((run) =>
    bars.some((bar) => isUnderBar(run, bar)) ? { ...run, text: UNREADABLE, fontStyle: 'math' } : run,
  );
}

function isUnderBar(run: TextRun, bar: Shape): boolean {
  const riseEm = (run.baseline - bar.bottom) / run.fontSize;
  const isCovered = run.left >= bar.left - BAR_OVERHANG_PT && run.right <= bar.right + BAR_OVERHANG_PT;
  return isCovered && riseEm > BAR_RISE_RANGE_EM.min && riseEm < BAR_RISE_RANGE_EM.max;
}

/** Browsers draw list bullets as shapes and not as characters. */
function insertDrawnBullets(runs: TextRun[], shapes: Shape[]): TextRun[] {
  const bullets = new Map<TextRun, Shape>();
  for (const shape of shapes.filter(hasBulletSize)) {
    const center = (shape.top + shape.bottom) / 2;
    const neighbors = runs.filter(
      (run) =>
        center < run.baseline &&
        center > run.baseline - run.fontSize &&
        run.right > shape.left - run.fontSize,
    );
    const item = minBy(neighbors, (run) => run.left);
    if (item && item.left > shape.right && item.left - shape.right < item.fontSize * MAX_BULLET_GAP_EM) {
      bullets.set(item, shape);
    }
  }
  return runs.flatMap((run) => {
    const bullet = bullets.get(run);
    return bullet ? [{ ...run, text: '•', left: bullet.left, right: bullet.right }, run] : run;
  });
}

function hasBulletSize({ left, top, right, bottom }: Shape): boolean {
  return bottom - top >= MIN_BULLET_SIZE_PT && Math.abs(right - left - (bottom - top)) < 1;
}
