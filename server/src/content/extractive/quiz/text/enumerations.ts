import { findNounPhrases, type NounPhrase } from './nounPhrases.ts';

const SEPARATOR = /^(?:[,;]|[,;]? (?:and|or|and\/or|versus)) (?:an? |the )?$/;
/** A comma alone also ends an opening phrase, as in "after surgery, patients rest". */
const SERIES_CUE = /\b(?:and|or|versus) (?:an? |the )?$|\be\.g\.[^)]*$/;

/** Returns the noun phrases of each series in `sentence`. What a writer lists together is alike, yet not the same. */
export function findEnumerations(sentence: string): string[][] {
  const runs: NounPhrase[][] = [];
  for (const phrase of findNounPhrases(sentence)) {
    const run = runs.at(-1);
    if (run && SEPARATOR.test(sentence.slice(run.at(-1)?.end, phrase.start))) run.push(phrase);
    else runs.push([phrase]);
  }
  const series = runs.filter(
    (run) => run.length > 1 && SERIES_CUE.test(sentence.slice(0, run.at(-1)?.start)),
  );
  return series.map((run) => run.map(({ text }) => text));
}
