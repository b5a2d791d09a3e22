import { uniq } from 'es-toolkit';
import { hasSimilarLength, isNamedIn, mayBeTrue, overlapsOption } from './guards/distractorGuards.ts';
import type { Sentence } from './text/sentences.ts';
import { DISTRACTOR_COUNT, type Proposal, type Technique } from './types.ts';

/** Alternatives further down the list are too unlike the answer. */
const MAX_ALTERNATIVE_COUNT = 20;
/** The alternatives of these techniques are wrong by construction. */
const EXACT_TECHNIQUES: Technique[] = ['keyedQuestion', 'quantity', 'minimalPair'];
/** These put another phrase into a sentence, which could leave the sentence true. */
const SUBSTITUTING_TECHNIQUES: Technique[] = [
  'series',
  'category',
  'siblingTerm',
  'subject',
  'keyTerm',
  'word',
];

/** Returns the first three alternatives that pass the guards, or fewer. */
export function chooseDistractors(proposal: Proposal, documentSentences: Sentence[]): string[] {
  if (EXACT_TECHNIQUES.includes(proposal.technique))
    return proposal.listAlternatives().slice(0, DISTRACTOR_COUNT);

  const distractors: string[] = [];
  for (const alternative of uniq(proposal.listAlternatives()).slice(0, MAX_ALTERNATIVE_COUNT)) {
    if (distractors.length === DISTRACTOR_COUNT) break;
    const isDistinct = ![proposal.correctOption, ...distractors].some((option) =>
      overlapsOption(alternative, option),
    );
    if (isDistinct && isPlausibleAndWrong(alternative, proposal, documentSentences))
      distractors.push(alternative);
  }
  return distractors;
}

function isPlausibleAndWrong(
  alternative: string,
  proposal: Proposal,
  documentSentences: Sentence[],
): boolean {
  const { technique, prompt, correctOption } = proposal;
  if (!hasSimilarLength(alternative, correctOption) || isNamedIn(prompt, alternative)) return false;
  return !SUBSTITUTING_TECHNIQUES.includes(technique) || !mayBeTrue(alternative, prompt, documentSentences);
}
