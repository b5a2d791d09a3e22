import { difference } from 'es-toolkit';
import { estimateDurationSec } from '../../../speech/estimateDuration.ts';
import type { ScriptTurn } from '../../types.ts';
import type { Fact } from '../facts/types.ts';
import { PhraseBook } from './PhraseBook.ts';
import { omitMinorFacts, selectFacts, sumLengths } from './selectFacts.ts';
import { selectHighlights } from './selectHighlights.ts';
import type { LessonHeader } from './formatIntroduction.ts';
import { writeDialogue } from './writeDialogue.ts';

const MIN_DURATION_SEC = 4 * 60;
/** Facts of this many characters take MIN_DURATION_SEC to say, even without a question between them. */
const SUFFICIENT_FACT_LENGTH = 4000;
/** Under ten minutes by a margin for the error of the estimate. */
const MAX_DURATION_SEC = 9.7 * 60;
/** Condensing removes whole facts, so on average a condensed script ends a little under the limit. */
export const CONDENSED_DURATION_SEC = 9.4 * 60;
/** No script of MAX_DURATION_SEC holds more characters of facts than this. */
const MAX_FACT_LENGTH = 7500;
const FILL_RATIO = 0.97;

interface Script {
  turns: ScriptTurn[];
  /** The turn that teaches each fact. */
  turnIndexByFact: Map<Fact, number>;
  durationSec: number;
}

/** Teaches all of `facts` if they fit in MAX_DURATION_SEC, and otherwise `quizFacts` and the best of the rest. */
export function writeScript(header: LessonHeader, facts: Fact[], quizFacts: Fact[]): Script {
  const { takeaways, examples } = selectHighlights(facts);
  const requiredFacts = [...quizFacts, ...takeaways, ...examples];
  const candidates = omitMinorFacts(facts, requiredFacts, MAX_FACT_LENGTH);
  let maxLength = MAX_FACT_LENGTH;
  while (true) {
    const taughtFacts = selectFacts(candidates, requiredFacts, maxLength);
    const script = writeDraft(header, facts, taughtFacts, takeaways);
    const canShrink = difference(taughtFacts, requiredFacts).length > 0;
    if (script.durationSec <= MAX_DURATION_SEC || !canShrink) return script;
    maxLength = sumLengths(taughtFacts) * FILL_RATIO * (MAX_DURATION_SEC / script.durationSec);
  }
}

/** Times the script that writeScript will give. A script that must be condensed need not be condensed for that. */
export function predictDurationSec(header: LessonHeader, facts: Fact[]): number {
  if (sumLengths(selectFirstDraftFacts(facts, [])) >= MAX_FACT_LENGTH * FILL_RATIO)
    return CONDENSED_DURATION_SEC;
  const { takeaways, examples } = selectHighlights(facts);
  const taughtFacts = selectFirstDraftFacts(facts, [...takeaways, ...examples]);
  const { durationSec } = writeDraft(header, facts, taughtFacts, takeaways);
  return durationSec <= MAX_DURATION_SEC ? durationSec : CONDENSED_DURATION_SEC;
}

export function reachesMinDuration(facts: Fact[]): boolean {
  if (sumLengths(selectFirstDraftFacts(facts, [])) >= SUFFICIENT_FACT_LENGTH) return true;
  return predictDurationSec({ title: '', topics: [], lessonIndex: 0 }, facts) >= MIN_DURATION_SEC;
}

function selectFirstDraftFacts(facts: Fact[], requiredFacts: Fact[]): Fact[] {
  return selectFacts(omitMinorFacts(facts, requiredFacts, MAX_FACT_LENGTH), requiredFacts, MAX_FACT_LENGTH);
}

function writeDraft(header: LessonHeader, facts: Fact[], taughtFacts: Fact[], takeaways: Fact[]): Script {
  const phraseBook = new PhraseBook(header.lessonIndex, facts);
  const { turns, turnIndexByFact } = writeDialogue(header, taughtFacts, takeaways, phraseBook);
  return { turns, turnIndexByFact, durationSec: estimateDurationSec(turns) };
}
