import { uniq } from 'es-toolkit';
import {
  countRepeatedRoots,
  disagreesWithVerb,
  hasSimilarLength,
  isKindOrPartOf,
  isListedUnder,
  isNamedIn,
  isOtherKind,
  mayBeTrue,
  mayBeVariant,
  overlapsOption,
} from './guards/distractorGuards.ts';
import type { DocumentIndex } from './indexDocument.ts';
import { areOpposedTerms } from './lexicon/opposites.ts';
import { isSynonymOf } from './lexicon/synonyms.ts';
import { DISTRACTOR_COUNT, TERM_TECHNIQUES, type Proposal, type Technique } from './types.ts';

/** Alternatives further down the list are too unlike the answer. */
const MAX_ALTERNATIVE_COUNT = 30;
/** The alternatives of these techniques are wrong by construction. */
const EXACT_TECHNIQUES: Technique[] = [
  'keyedQuestion',
  'quantity',
  'minimalPair',
  'fullName',
  'properName',
  'stepOrder',
];
/** Their alternatives come from the source's own structure. The others could leave a sentence true. */
const STRUCTURAL_TECHNIQUES: Technique[] = ['answeredQuestion', 'definition', 'tableCell'];
const DEFINING_PROMPT = /^(?:An? |The )?_+(?: \w+)? (?:is|are) (?:an?|the|\w+ing|\w+ (?:that|who)) /;

/** Returns the first three alternatives that pass the guards, or fewer. */
export function chooseDistractors(proposal: Proposal, document: DocumentIndex): string[] {
  const alternatives = uniq(proposal.listAlternatives()).slice(0, MAX_ALTERNATIVE_COUNT);
  if (EXACT_TECHNIQUES.includes(proposal.technique)) return alternatives.slice(0, DISTRACTOR_COUNT);

  const distractors: string[] = [];
  for (const alternative of alternatives) {
    if ([proposal.correctOption, ...distractors].some((option) => overlapsOption(alternative, option)))
      continue;
    if (isPlausible(alternative, proposal) && isWrong(alternative, proposal, document))
      distractors.push(alternative);
    if (distractors.length === DISTRACTOR_COUNT) break;
  }
  return distractors;
}

function isPlausible(alternative: string, { technique, prompt, correctOption }: Proposal): boolean {
  if (TERM_TECHNIQUES.includes(technique) && isOtherKind(alternative, correctOption)) return false;
  if (disagreesWithVerb(alternative, correctOption, prompt)) return false;
  const extraRootCount = countRepeatedRoots(prompt, alternative) - countRepeatedRoots(prompt, correctOption);
  if (extraRootCount < 0 || (extraRootCount > 0 && areOpposedTerms(alternative, correctOption))) return false;
  return hasSimilarLength(alternative, correctOption) && !isNamedIn(prompt, alternative);
}

function isWrong(alternative: string, proposal: Proposal, document: DocumentIndex): boolean {
  const { technique, prompt, correctOption } = proposal;
  if (isNestedTerm(alternative, correctOption, document)) return false;
  if (technique === 'keyTerm' && isSynonymOf(alternative, correctOption)) return false;
  const isContrasted = technique === 'series' || document.areContrasted(correctOption, alternative);
  // The definitions of contrasted terms share most of their words, yet each fits its own term only.
  if (isContrasted && DEFINING_PROMPT.test(prompt)) return true;
  const mentions = STRUCTURAL_TECHNIQUES.includes(technique) ? [] : document.findMentions(alternative);
  if (mayBeTrue(alternative, prompt, mentions)) return false;
  if (isContrasted) return true;
  if (TERM_TECHNIQUES.includes(technique) && mayBeVariant(alternative, correctOption, document.labelKeys))
    return false;
  return !isKindOrPartOf(alternative, correctOption, mentions);
}

function isNestedTerm(term: string, otherTerm: string, document: DocumentIndex): boolean {
  return (
    isListedUnder(term, otherTerm, document.findMentions(otherTerm)) ||
    isListedUnder(otherTerm, term, document.findMentions(term))
  );
}
