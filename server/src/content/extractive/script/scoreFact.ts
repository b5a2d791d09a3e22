import { sumBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { isMostlyNames } from '../language/phraseShape.ts';
import { QUANTITY } from '../language/vocabulary.ts';
import { countWords, matchesAny } from '../language/words.ts';
import { cacheByFact } from '../questions/cacheByFact.ts';

const KIND_SCORES: Record<Fact['kind'], number> = {
  keyedQuestion: 3,
  definition: 3,
  rule: 2.5,
  list: 2.5,
  cause: 2,
  contrast: 2,
  example: 1.5,
  tableRow: 1,
  statement: 1,
};

/** An author labels what a reader should be able to look up. */
const LABEL_SCORE = 1;

const EMPHASIS =
  /\b(?:always|never|only|first|most|main|primary|key|essential|critical|antidote|fatal|known as|called)\b/i;
const AUTHOR_VOICE = /^(?:I['’ ]|My )|\b(?:[Ww]e|[Oo]ur)\b/;
/** Who said or found something is seldom asked, and neither are the figures of one study. */
const REPORT =
  /^["“]|\b(?:says|said|announced|agreed|noted|discussed|respondents|placebo|randomi[sz]ed|a total of|(?:trials?|stud(?:y|ies)|survey|evidence)\b[^.]{0,80} (?:showed|found|suggested|compared|enrolled|was|were))\b/;
/** An exercise, or the setting of one. */
const SCENARIO = /^(?:Suppose|Imagine|Say|Let['’]s|Assume|Estimate|Plot)\b/;
/** Says that there is something to know, and not what. */
const VAGUENESS =
  /\b(?:a (?:variety|number) of|(?:several|many|different|various) (?:\w+ )?(?:ways|means|methods|factors|reasons)|certain conditions)[^,:;—]{0,20}\.$/;
const NOTATION = /§|[=±<>]|: .*: |\([^()]*\([^()]*\)/;
/** History and statistics. */
const BACKGROUND = /\b(?:was|were|had|[mb]illion|(?:1[5-9]|20)\d\ds?(?![\d,.]* ?(?:mg|mL|feet)))\b/;
const OBLIGATION = /\b(?:must|shall|should|may not|cannot|do not|requires?|contraindicated)\b/i;
const CUE_SCORES: [RegExp, number][] = [
  [QUANTITY, 1.25],
  [EMPHASIS, 0.5],
  [AUTHOR_VOICE, -0.75],
  [REPORT, -1.25],
  [SCENARIO, -1.5],
  [VAGUENESS, -1.5],
  [NOTATION, -1],
  [BACKGROUND, -1],
];

const EMPHASIZED_HEADING = /\b(?:key|important|warning|must.know|high.yield)\b/i;
const EMPHASIZED_HEADING_SCORE = 1.25;
/** Such text is usually a figure's label, a list of job titles or an entry of an acronym list. */
const MOSTLY_NAMES_SCORE = -3;
const MIN_WORD_COUNT = 8;
const MISSING_WORD_SCORE = -0.2;
const MAX_UNPENALIZED_WORD_COUNT = 40;
const EXCESS_WORD_SCORE = -0.02;

/** Estimates how likely an exam is to ask about `fact`, less how hard it is to follow by ear. */
export const scoreFact = cacheByFact(calculateScore);

function calculateScore(fact: Fact): number {
  const { kind, text, headingPath } = fact;
  const cueScore = sumBy(CUE_SCORES, ([cue, score]) => (cue.test(text) ? score : 0));
  const nameScore = isMostlyNames(text) && !QUANTITY.test(text) ? MOSTLY_NAMES_SCORE : 0;
  const headingScore = EMPHASIZED_HEADING.test(headingPath.at(-1) ?? '') ? EMPHASIZED_HEADING_SCORE : 0;
  const excessWordCount = Math.max(countWords(text) - MAX_UNPENALIZED_WORD_COUNT, 0);
  const missingWordCount = Math.max(MIN_WORD_COUNT - countWords(text), 0);
  // "At least one ship was lost" has the cue of a rule and is none.
  const isNarrative = kind === 'rule' && BACKGROUND.test(text) && !OBLIGATION.test(text);
  return (
    KIND_SCORES[isNarrative ? 'statement' : kind] +
    (kind === 'statement' && fact.label !== undefined ? LABEL_SCORE : 0) +
    cueScore +
    nameScore +
    headingScore +
    missingWordCount * MISSING_WORD_SCORE +
    excessWordCount * EXCESS_WORD_SCORE
  );
}

/** True for what an exam would hardly ask: a quotation, one study's figures, an exercise or an empty statement. */
export function isTrivia({ text }: Fact): boolean {
  return matchesAny([REPORT, SCENARIO, VAGUENESS], text);
}

export function isBackground({ text }: Fact): boolean {
  return BACKGROUND.test(text);
}

/** A minor fact, such as an entry of an acronym list, is taught only when there is time for everything. */
export function isMinorFact(fact: Fact): boolean {
  return scoreFact(fact) <= 0;
}
