import { maxBy, orderBy } from 'es-toolkit';
import type { Fact } from '../../facts/types.ts';
import { calculateOverlap, getFactKeywords, listKeywords } from '../keywords.ts';
import type { Exchange } from '../planExchanges.ts';
import { listRecallChecks } from './listRecallChecks.ts';
import type { RecallCheck } from './types.ts';

const MIN_CHECK_COUNT = 2;
/** A third or fourth check is asked only when it scores at least this. */
const MIN_OPTIONAL_SCORE = 5;
/** scoreAnswer reads every taught fact, so it rates only this many checks. */
const SHORTLIST_LENGTH = 8;
const EARLIER_PART_SCORE = -3;
const JUST_HEARD_SCORE = -3.5;
const RECENT_EXCHANGE_COUNT = 2;
const TAKEAWAY_SCORE = -0.5;
const REPEATED_TECHNIQUE_SCORE = -1;
const AMBIGUOUS_SCORE = -6;
const POOR_ANSWER_SCORE = -3;
/** An answer that this share of the facts mention is the lesson's own subject. */
const GUESSABLE_SHARE = 0.35;
const REPEATED_FACT_SCORE = -100;

/** Chooses the question for the listener that ends each of `parts`. A part without a good one has undefined. */
export function planRecallChecks(parts: Exchange[][], takeaways: Fact[]): (RecallCheck | undefined)[] {
  const checks: (RecallCheck | undefined)[] = [];
  for (const [partIndex, part] of parts.entries()) {
    const taughtFacts = listFacts(parts.slice(0, partIndex + 1).flat());
    const [partFacts, lastFacts] = [listFacts(part), listFacts(part.slice(-RECENT_EXCHANGE_COUNT))];
    const scoreTiming = ({ fact, technique, cue }: RecallCheck): number =>
      (partFacts.includes(fact) ? 0 : EARLIER_PART_SCORE) +
      (lastFacts.includes(fact) ? JUST_HEARD_SCORE : 0) +
      (takeaways.includes(fact) ? TAKEAWAY_SCORE : 0) +
      (checks.at(-1)?.technique === technique ? REPEATED_TECHNIQUE_SCORE : 0) +
      (checks.some((check) => check?.fact === fact || check?.cue === cue) ? REPEATED_FACT_SCORE : 0);
    const timedChecks = taughtFacts
      .flatMap(listRecallChecks)
      .map((check) => ({ ...check, score: check.score + scoreTiming(check) }));
    const candidates = orderBy(timedChecks, ['score'], ['desc'])
      .slice(0, SHORTLIST_LENGTH)
      .map((check) => ({ ...check, score: check.score + scoreAnswer(check, taughtFacts) }));
    checks.push(maxBy(candidates, ({ score }) => score));
  }
  const requiredChecks = orderBy(
    checks.filter((check) => check !== undefined),
    ['score'],
    ['desc'],
  ).slice(0, MIN_CHECK_COUNT);
  return checks.map((check) =>
    check && (check.score >= MIN_OPTIONAL_SCORE || requiredChecks.includes(check)) ? check : undefined,
  );
}

function listFacts(exchanges: Exchange[]): Fact[] {
  return exchanges.flatMap(({ facts }) => facts);
}

function scoreAnswer(check: RecallCheck, taughtFacts: Fact[]): number {
  const { technique, cue, answer } = check;
  if (technique === 'keyed') return 0;
  const keywords = listKeywords(technique === 'abbreviation' ? cue : answer);
  const mentionCount = taughtFacts.filter(
    (fact) => calculateOverlap(keywords, getFactKeywords(fact)) === 1,
  ).length;
  // An ending or abbreviation that only its own fact mentions is not worth remembering.
  if (technique === 'abbreviation') return mentionCount > 1 ? 0 : POOR_ANSWER_SCORE;
  const isIncidental = technique === 'ending' && mentionCount === 1;
  const isGuessable = technique !== 'term' && mentionCount > 1 + GUESSABLE_SHARE * taughtFacts.length;
  return (
    (isGuessable || isIncidental ? POOR_ANSWER_SCORE : 0) +
    (isAmbiguous(check, taughtFacts) ? AMBIGUOUS_SCORE : 0)
  );
}

/** True when another fact has every word of the question and not its answer, so that it may answer it differently. */
function isAmbiguous({ fact, cue, answer }: RecallCheck, taughtFacts: Fact[]): boolean {
  const [cueKeywords, answerKeywords] = [listKeywords(cue), listKeywords(answer)];
  return taughtFacts.some((other) => {
    const keywords = getFactKeywords(other);
    return (
      other !== fact &&
      calculateOverlap(cueKeywords, keywords) === 1 &&
      calculateOverlap(answerKeywords, keywords) < 1
    );
  });
}
