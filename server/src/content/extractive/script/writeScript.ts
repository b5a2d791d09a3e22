import { difference, sumBy } from 'es-toolkit';
import { estimateDurationSec } from '../../../speech/estimateDuration.ts';
import type { ScriptTurn } from '../../types.ts';
import type { Fact } from '../facts/types.ts';
import { PhraseBook } from './PhraseBook.ts';
import { selectFacts } from './selectFacts.ts';
import { selectExamples, selectTakeaways } from './selectHighlights.ts';
import { writeDialogue, type LessonHeader } from './writeDialogue.ts';

/** Under ten minutes by a margin for the error of the estimate. */
const MAX_DURATION_SEC = 9.7 * 60;
/** No script of MAX_DURATION_SEC holds more characters of facts than this. */
const MAX_FACT_LENGTH = 7500;
const SHRINK_MARGIN = 0.97;

interface Script {
  turns: ScriptTurn[];
  /** The turn that teaches each fact. */
  turnIndexByFact: Map<Fact, number>;
  durationSec: number;
  examples: Fact[];
}

/** Teaches all of `facts` if they fit in MAX_DURATION_SEC, and otherwise `quizFacts` and the best of the rest. */
export function writeScript(header: LessonHeader, facts: Fact[], quizFacts: Fact[]): Script {
  const takeaways = selectTakeaways(facts);
  const examples = selectExamples(difference(facts, takeaways));
  const requiredFacts = [...quizFacts, ...takeaways, ...examples];
  const lessonText = facts.map((fact) => fact.text).join('\n');
  let maxLength = MAX_FACT_LENGTH;
  while (true) {
    const taughtFacts = selectFacts(facts, requiredFacts, maxLength);
    const phraseBook = new PhraseBook(header.lessonIndex, lessonText);
    const { turns, turnIndexByFact } = writeDialogue(header, taughtFacts, takeaways, phraseBook);
    const durationSec = estimateDurationSec(turns);
    const canShrink = difference(taughtFacts, requiredFacts).length > 0;
    if (durationSec <= MAX_DURATION_SEC || !canShrink)
      return { turns, turnIndexByFact, durationSec, examples };
    maxLength =
      sumBy(taughtFacts, (fact) => fact.text.length) * SHRINK_MARGIN * (MAX_DURATION_SEC / durationSec);
  }
}
