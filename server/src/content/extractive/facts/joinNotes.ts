import { groupConsecutive } from '../../../extraction/collections.ts';
import { isPassivePredicate, isPredicate, isSentence } from '../language/phraseShape.ts';
import { formatSentence, removeParentheticals, trimPunctuation } from '../language/words.ts';
import { attachPredicates } from './attachPredicates.ts';

/** The subject of "must bring a battery" or "can move files" may be the reader. */
const READER_PREDICATE = /^(?:must|should|may|can)\b(?! (?:cause|lead to|result in)\b)/i;

/** True for a predicate, an instruction or a sentence, and false for a name or a value. */
export function hasVerb(text: string): boolean {
  return isPredicate(text) || isPassivePredicate(text) || isSentence(text);
}

/** Words separate notes on `subject` as sentences. Consecutive names and values share one. */
export function joinNotes(subject: string, notes: string[]): string {
  const groups = groupConsecutive(notes, (note, [first]) => !hasVerb(note) && !hasVerb(first));
  const sentences = groups.map((group, index) => {
    const text = group.join('; ');
    // The first note follows its subject already.
    return index === 0 ? text : supplySubject(subject, text);
  });
  return trimPunctuation(
    sentences.map((text, index) => (index === 0 ? `${text}.` : formatSentence(text))).join(' '),
  );
}

/** Puts `subject` before a note that lacks only that, and returns any other note unchanged. */
export function supplySubject(subject: string, note: string): string {
  if (READER_PREDICATE.test(note)) return note;
  return attachPredicates(removeParentheticals(subject), [note]) ?? note;
}
