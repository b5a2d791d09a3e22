import { findFullNames } from '../../terms/abbreviations.ts';
import { varyName } from '../blanks/varyName.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import type { Sentence } from '../text/sentences.ts';
import type { Proposal } from '../types.ts';

/** An abbreviation that the document hardly uses is not worth learning. */
const MIN_MENTION_COUNT = 3;
const UNUSED_ABBREVIATION_BONUS = -14;

/** Asks what an abbreviation stands for, among names that all fit its letters. */
export function proposeFullNames(sentence: Sentence, document: DocumentIndex): Proposal[] {
  return findFullNames(sentence.text).map(([abbreviation, fullName]) => ({
    technique: 'fullName',
    fact: sentence.fact,
    conceptName: abbreviation,
    prompt: `What does ${abbreviation} stand for?`,
    correctOption: fullName,
    listAlternatives: () => varyName(fullName, { keepsInitials: true }),
    explanation: `${abbreviation} stands for ${fullName}.`,
    bonus: document.findMentions(abbreviation).length < MIN_MENTION_COUNT ? UNUSED_ABBREVIATION_BONUS : 0,
  }));
}
