import { range } from 'es-toolkit';
import type { ListFact } from '../../facts/types.ts';
import { countWords, formatSentence, trimPunctuation } from '../../language/words.ts';
import { nameLongestPhrase } from '../text/conceptName.ts';
import { DISTRACTOR_COUNT, type Proposal } from '../types.ts';

/** Numbered lists often hold items whose order means nothing. */
const SEQUENCE_CUE = /\b(?:steps?|stages|phases|sequence|order(?! to)|process|procedure|life ?cycle)\b/i;
const MAX_STEP_WORD_COUNT = 12;
const ORDINALS = ['first', 'second', 'third'];

/** Asks for each step in the middle of a procedure, since common sense often gives the first and the last. */
export function proposeStepOrder(fact: ListFact): Proposal[] {
  const steps = fact.items.map(trimPunctuation);
  const isSequence = fact.isOrdered && SEQUENCE_CUE.test(fact.leadIn) && steps.length > DISTRACTOR_COUNT;
  if (!isSequence || steps.some((step) => countWords(step) > MAX_STEP_WORD_COUNT)) return [];

  // A step that the prompt names cannot be an option, and a list of four has none to spare.
  const canNameStep = steps.length > DISTRACTOR_COUNT + 1;
  return range(1, steps.length - 1).map((index) => ({
    technique: 'stepOrder',
    fact,
    conceptName: `${nameLongestPhrase(fact.leadIn)}: order`,
    prompt: `${formatSentence(fact.leadIn)} What comes ${canNameStep ? `right after “${steps[index - 1]}”` : ORDINALS[index]}?`,
    correctOption: steps[index] ?? '',
    listAlternatives: () => [
      ...steps.slice(index + 1),
      ...steps.slice(0, canNameStep ? index - 1 : index).reverse(),
    ],
    explanation: fact.text,
    bonus: 0,
  }));
}
