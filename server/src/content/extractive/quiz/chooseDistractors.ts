import { uniq } from 'es-toolkit';
import {
  hasSimilarLength,
  isKindOrPartOf,
  isNamedIn,
  isOtherKind,
  mayBeTrue,
  mayBeVariant,
  overlapsOption,
} from './guards/distractorGuards.ts';
import type { DocumentIndex } from './indexDocument.ts';
import { DISTRACTOR_COUNT, TERM_TECHNIQUES, type Proposal, type Technique } from './types.ts';

/** Alternatives further down the list are too unlike the answer. */
const MAX_ALTERNATIVE_COUNT = 20;
/** The alternatives of these techniques are wrong by construction. */
const EXACT_TECHNIQUES: Technique[] = ['keyedQuestion', 'quantity', 'minimalPair', 'stepOrder'];
/** These put another phrase into a sentence, which could leave the sentence true. */
const SUBSTITUTING_TECHNIQUES: Technique[] = [
  'series',
  'designation',
  'category',
  'opposedTerm',
  'siblingTerm',
  'subject',
  'keyTerm',
  'word',
];

/** Returns the first three alternatives that pass the guards, or fewer. */
export function chooseDistractors(proposal: Proposal, document: DocumentIndex): string[] {
  const alternatives = uniq(proposal.listAlternatives()).slice(0, MAX_ALTERNATIVE_COUNT);
  if (EXACT_TECHNIQUES.includes(proposal.technique)) return alternatives.slice(0, DISTRACTOR_COUNT);

  const distractors: string[] = [];
  for (const alternative of alternatives) {
    const isDistinct = ![proposal.correctOption, ...distractors].some((option) =>
      overlapsOption(alternative, option),
    );
    if (isDistinct && isPlausible(alternative, proposal) && isWrong(alternative, proposal, document))
      distractors.push(alternative);
    if (distractors.length === DISTRACTOR_COUNT) break;
  }
  return distractors;
}

function isPlausible(alternative: string, { technique, prompt, correctOption }: Proposal): boolean {
  if (TERM_TECHNIQUES.includes(technique) && isOtherKind(alternative, correctOption)) return false;
  return hasSimilarLength(alternative, correctOption) && !isNamedIn(prompt, alternative);
}

function isWrong(
  alternative: string,
  { technique, prompt, correctOption }: Proposal,
  document: DocumentIndex,
): boolean {
  if (TERM_TECHNIQUES.includes(technique) && mayBeVariant(alternative, correctOption, document.labelKeys))
    return false;
  if (!SUBSTITUTING_TECHNIQUES.includes(technique)) return true;
  const mentions = document.findMentions(alternative);
  return !mayBeTrue(alternative, prompt, mentions) && !isKindOrPartOf(alternative, correctOption, mentions);
}
