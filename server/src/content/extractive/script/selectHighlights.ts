import { sortBy, uniqBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { isSentence } from '../language/phraseShape.ts';
import { countWords } from '../language/words.ts';
import { rankFacts } from './selectFacts.ts';

const TAKEAWAY_COUNT = 3;
const EXAMPLE_COUNT = 2;
const MIN_TAKEAWAY_WORD_COUNT = 7;
const MAX_TAKEAWAY_WORD_COUNT = 32;
const MAX_EXAMPLE_WORD_COUNT = 50;
const CONTINUATION = /\b(?:also|among other things)\b/;
const EXAMPLE_CUE = /\b(?:for instance|examples?|such as)\b|\be\.g\./i;

/** Selects the best facts of a convenient length, of different kinds and sections where possible. */
export function selectTakeaways(facts: Fact[]): Fact[] {
  const ranked = rankFacts(facts);
  const concise = ranked.filter(({ text }) => {
    const wordCount = countWords(text);
    return wordCount >= MIN_TAKEAWAY_WORD_COUNT && wordCount <= MAX_TAKEAWAY_WORD_COUNT;
  });
  const sentences = concise.filter((fact) => isSentence(fact.text) && !CONTINUATION.test(fact.text));
  const sectionLeaders = uniqBy(sentences, (fact) => fact.headingPath.at(-1));
  const shortestFirst = sortBy(ranked, [(fact) => fact.text.length]);
  const takeaways = uniqBy(
    [
      ...uniqBy(sectionLeaders, (fact) => fact.kind).slice(0, TAKEAWAY_COUNT - 1),
      ...sectionLeaders,
      ...sentences,
      ...concise,
      ...shortestFirst,
    ],
    (fact) => fact.text,
  ).slice(0, TAKEAWAY_COUNT);
  return facts.filter((fact) => takeaways.includes(fact));
}

/** Selects facts in which the source itself gives an example. Many lessons have none. */
export function selectExamples(facts: Fact[]): Fact[] {
  return rankFacts(facts)
    .filter(({ text }) => EXAMPLE_CUE.test(text) && countWords(text) <= MAX_EXAMPLE_WORD_COUNT)
    .slice(0, EXAMPLE_COUNT);
}
