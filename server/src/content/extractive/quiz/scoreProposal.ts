import { sum, sumBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { countWords } from '../language/words.ts';
import { listRoots } from './text/stems.ts';
import { BLANK, TECHNIQUE_SCORES, TERM_TECHNIQUES, type Proposal, type Technique } from './types.ts';

type PatternBonus = [pattern: RegExp, bonus: number];

const FACT_KIND_BONUSES: Partial<Record<Fact['kind'], number>> = {
  rule: 5,
  list: 4,
  definition: 4,
  cause: 2,
  contrast: 2,
};

const HYPOTHETICAL_CASE = /\b(?:suppose|imagine|if you (?:have|had|run|store)|you might|such as ["“])|^["“]/i;
const EXAMPLE = /\bfor (?:example|instance)|\bexample:/i;
const STUDY_DETAIL = /\b(?:study|studies|trials?|survey|poll|respondents|rats|mice)\b/i;
const DATED_STATEMENT = /\b(?:In|By|Between|[Aa]s of|[Ss]ince) (?:\w+ )?(?:19|20)\d\d\b/;
const CALCULATION = /[=±]/;
const RUN_OF_FIGURES = /(?:\b\d[\d.,]*\b\D+){4}/;
const AUTHOR_VOICE = /\b(?:[Ww]e|[Oo]ur|I (?:will|am|have)|[Ll]et['’]s)\b/;
/** What one thing does not do, most others do not do either. */
const NEGATED_BLANK = /_ (?:does|do|is|are) not\b/;
/** The words before "i.e." already say what the blank does. */
const RESTATED_BLANK = /\b(?:i\.e\.|that is,|in other words)[^()]*_/;
const HEDGE = /\b(?:may|might|could|would|also)\b(?! not)/;
const CROSS_REFERENCE = /\b(?:following|preceding(?! _| \d)|here|earlier|can be found)\b(?!.*:)|§(?!.*:)/;
/** A sentence that is cut off, or that has run into a heading. */
const BROKEN_SENTENCE = /\b(?:an?|the|and|or|to|of|that|with)["”]?[.?]$|\b\p{Lu}{5,} \p{Lu}{3,}/u;
const SPELLED_OUT_ABBREVIATION = /\bstands for\b/;

/** Wording which shows that a statement is not what an exam would ask. */
const WORDING_BONUSES: PatternBonus[] = [
  [SPELLED_OUT_ABBREVIATION, -100],
  [HYPOTHETICAL_CASE, -70],
  [RESTATED_BLANK, -55],
  [BROKEN_SENTENCE, -40],
  [CALCULATION, -40],
  [EXAMPLE, -30],
  [NEGATED_BLANK, -25],
  [DATED_STATEMENT, -25],
  [STUDY_DETAIL, -20],
  [CROSS_REFERENCE, -15],
  [RUN_OF_FIGURES, -12],
  [AUTHOR_VOICE, -10],
  [HEDGE, -8],
];

const HEADING_BONUSES: PatternBonus[] = [
  [/\b(?:example|scenario|case study)\b|^practice$/i, -45],
  [/\b(?:clinical studies|animal data)\b/i, -20],
];

/** By the number of distinct word roots in the prompt. */
const MISSING_ROOT_BONUSES = [-60, -45, -30, -14, -6, -3];
const QUESTION_FRAME = /^.* fits this description/;
const MAX_UNPENALIZED_WORD_COUNT = 22;
const EXTRA_WORD_BONUS = -0.6;

export function scoreProposal({ technique, fact, prompt, bonus }: Proposal): number {
  return sum([
    TECHNIQUE_SCORES[technique],
    bonus,
    FACT_KIND_BONUSES[fact.kind] ?? 0,
    sumMatchingBonuses(WORDING_BONUSES, prompt),
    sumMatchingBonuses(HEADING_BONUSES, fact.headingPath.at(-1) ?? ''),
    scoreSpecificity(technique, prompt),
    EXTRA_WORD_BONUS * Math.max(0, countWords(prompt) - MAX_UNPENALIZED_WORD_COUNT),
  ]);
}

/** A prompt that says little about a term or label fits others too. */
function scoreSpecificity(technique: Technique, prompt: string): number {
  if (!TERM_TECHNIQUES.includes(technique) && !prompt.startsWith(`${BLANK}: `)) return 0;
  const rootCount = listRoots(prompt.replace(QUESTION_FRAME, '')).length;
  return MISSING_ROOT_BONUSES[rootCount] ?? 0;
}

function sumMatchingBonuses(bonuses: PatternBonus[], text: string): number {
  return sumBy(bonuses, ([pattern, bonus]) => (pattern.test(text) ? bonus : 0));
}
