import { sortBy } from 'es-toolkit';
import type { ListFact } from '../../facts/types.ts';
import { countWords, formatSentence, trimPunctuation } from '../../language/words.ts';
import { nameLongestPhrase } from '../text/conceptName.ts';
import { DISTRACTOR_COUNT, type Proposal } from '../types.ts';

/** Numbered lists often hold items whose order means nothing. */
const SEQUENCE_CUE = /\b(?:steps?|stages|phases|sequence|order(?! to)|process|procedure|life ?cycle)\b/i;
const MAX_STEP_WORD_COUNT = 12;

/** Asks for a step in the middle of a procedure, since common sense often gives the first and the last. */
export function proposeStepOrder(fact: ListFact): Proposal[] {
  const steps = fact.items.map(trimPunctuation);
  const isSequence = fact.isOrdered && SEQUENCE_CUE.test(fact.leadIn);
  if (!isSequence || steps.some((step) => countWords(step) > MAX_STEP_WORD_COUNT)) return [];

  const index = Math.floor(steps.length / 2);
  const [previousStep, step] = steps.slice(index - 1);
  if (!step || steps.length <= DISTRACTOR_COUNT) return [];
  const canNamePreviousStep = steps.length > DISTRACTOR_COUNT + 1;
  const question = canNamePreviousStep ? `What comes right after “${previousStep}”?` : 'What comes third?';
  return [
    {
      technique: 'stepOrder',
      fact,
      conceptName: nameLongestPhrase(fact.leadIn),
      prompt: `${formatSentence(fact.leadIn)} ${question}`,
      correctOption: step,
      listAlternatives: () =>
        sortBy(
          steps.map((text, position) => ({ text, distance: Math.abs(position - index) })),
          ['distance'],
        ).map(({ text }) => text),
      explanation: fact.text,
      bonus: 0,
    },
  ];
}
