import { sumBy } from 'es-toolkit';
import { estimateDurationSec } from '../../../speech/estimateDuration.ts';
import type { Fact } from '../facts/types.ts';
import { selectFacts } from './selectFacts.ts';
import { selectExamples, selectTakeaways } from './selectHighlights.ts';
import { writeDialogue, type LessonHeader, type Script } from './writeDialogue.ts';

const MAX_DURATION_SEC = 9.6 * 60;
/** The facts of a typical script of MAX_DURATION_SEC have about this many characters. */
const MAX_FACT_LENGTH = 6400;
const SHRINK_MARGIN = 0.95;

interface TimedScript extends Script {
  durationSec: number;
  examples: Fact[];
}

/** Teaches all of `facts` if they fit in MAX_DURATION_SEC, and otherwise `quizFacts` and the best of the rest. */
export function writeScript(header: LessonHeader, facts: Fact[], quizFacts: Fact[]): TimedScript {
  const takeaways = selectTakeaways(facts);
  const examples = selectExamples(facts.filter((fact) => !takeaways.includes(fact)));
  const requiredFacts = [...quizFacts, ...takeaways, ...examples];
  let taughtFacts = selectFacts(facts, requiredFacts, MAX_FACT_LENGTH);
  while (true) {
    const script = writeDialogue(header, taughtFacts, takeaways);
    const durationSec = estimateDurationSec(script.turns);
    const canShrink = taughtFacts.some((fact) => !requiredFacts.includes(fact));
    if (durationSec <= MAX_DURATION_SEC || !canShrink) return { ...script, durationSec, examples };
    const length = sumBy(taughtFacts, (fact) => fact.text.length);
    taughtFacts = selectFacts(
      facts,
      requiredFacts,
      (length * SHRINK_MARGIN * MAX_DURATION_SEC) / durationSec,
    );
  }
}
