import { groupBy, sortBy, uniq } from 'es-toolkit';
import { readPdf } from '../../src/extraction/pdf/readPdf.ts';
import type { RunPage } from '../../src/extraction/pdf/types.ts';
import { countWords } from '../../src/extraction/prose/sentences.ts';

const MIN_PAGE_COUNT = 3;
const MIN_PAGE_SHARE = 0.25;
const MIN_WORD_COUNT = 3;
const NUMBER = /\d+/g;

/** Works from the raw text runs, independently of the extraction step whose result it checks. */
export async function findRunningLines(data: Uint8Array): Promise<string[]> {
  const { pages } = await readPdf({ data: new Uint8Array(data), partIndex: 0, partCount: 1 });
  const lines = pages.flatMap(readOuterLines).filter((line) => countWords(line) >= MIN_WORD_COUNT);
  const minCount = Math.max(MIN_PAGE_COUNT, pages.length * MIN_PAGE_SHARE);
  const groups = Object.values(groupBy(lines, (line) => line.replace(NUMBER, '#')));
  return uniq(groups.filter((group) => group.length >= minCount).flat());
}

function readOuterLines({ runs }: RunPage): string[] {
  const baselines = runs.map((run) => Math.round(run.baseline));
  return uniq([Math.min(...baselines), Math.max(...baselines)]).map((baseline) => {
    const lineRuns = runs.filter((run) => Math.round(run.baseline) === baseline);
    return sortBy(lineRuns, ['left'])
      .map((run) => run.text)
      .join(' ');
  });
}
