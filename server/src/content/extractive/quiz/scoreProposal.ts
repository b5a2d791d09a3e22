import { sumBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { countWords } from '../language/words.ts';
import type { Proposal, Technique } from './types.ts';

/** Higher for a technique whose questions are more often fair. */
const TECHNIQUE_SCORES: Record<Technique, number> = {
  keyedQuestion: 100,
  answeredQuestion: 90,
  definition: 90,
  quantity: 80,
  series: 80,
  stepOrder: 88,
  category: 78,
  minimalPair: 80,
  tableCell: 72,
  opposedTerm: 76,
  siblingTerm: 60,
  subject: 64,
  timing: 60,
  designation: 60,
  keyTerm: 46,
  word: -10,
};

const FACT_KIND_BONUSES: Partial<Record<Fact['kind'], number>> = {
  rule: 5,
  definition: 4,
  cause: 2,
  contrast: 2,
};

/** Wording which shows that a statement is not what an exam would ask. */
const WORDING_BONUSES: [pattern: RegExp, bonus: number][] = [
  [
    /\b(?:for (?:example|instance)|suppose|imagine|example:|if you (?:have|had|run|store)|you might|such as ["“])/i,
    -25,
  ],
  [/\b(?:[Ww]e|[Oo]ur|I (?:will|am|have)|[Ll]et['’]s)\b/, -10],
  [/\b(?:study|studies|trials?|survey|poll|respondents|rats|mice)\b/i, -20],
  [/\b(?:following|preceding|here|earlier|can be found)\b(?!.*:)|§/, -15],
  // A sentence that extraction cut off, or that it joined to a heading.
  [/\b(?:an?|the|and|or|to|of|that|with)["”]?[.?]$|\b\p{Lu}{5,} \p{Lu}{3,}/u, -40],
  // The letters of an abbreviation show what it stands for.
  [/\bstands for\b/, -100],
  // A step of a worked example.
  [/[=±]/, -20],
  // A run of figures.
  [/(?:\b\d[\d.,]*\b\D+){4}/, -12],
  [/\b(?:may|might|could)\b(?! not)/, -5],
];

const ILLUSTRATIVE_HEADING = /\b(?:studies|example|practice|scenario|animal data)\b/i;
const ILLUSTRATION_BONUS = -15;
const COMFORTABLE_PROMPT_WORD_COUNT = 22;
const EXTRA_WORD_BONUS = -0.8;

export function scoreProposal({ technique, fact, prompt, bonus }: Proposal): number {
  const wordingBonus = sumBy(WORDING_BONUSES, ([pattern, value]) => (pattern.test(prompt) ? value : 0));
  const sectionBonus = ILLUSTRATIVE_HEADING.test(fact.headingPath.at(-1) ?? '') ? ILLUSTRATION_BONUS : 0;
  const lengthBonus = EXTRA_WORD_BONUS * Math.max(0, countWords(prompt) - COMFORTABLE_PROMPT_WORD_COUNT);
  return (
    TECHNIQUE_SCORES[technique] +
    bonus +
    (FACT_KIND_BONUSES[fact.kind] ?? 0) +
    sectionBonus +
    wordingBonus +
    lengthBonus
  );
}
