import { mentionsTopic } from '../language/mentionsTopic.ts';
import { parseClause } from '../language/parseClause.ts';
import { isPredicate } from '../language/phraseShape.ts';
import { createWordSet, isPluralNoun } from '../language/vocabulary.ts';
import { countWords, removeParentheticals } from '../language/words.ts';
import { isTermLabel } from './labelShape.ts';

const MAX_TERM_WORD_COUNT = 6;
const MAX_SUBJECT_WORD_COUNT = 8;
const MAX_CLAUSE_WORD_COUNT = 22;
const ADVISORY_VERBS = createWordSet('must should may might');
const MIN_DEFINITION_WORD_COUNT = 2;
const MAX_SERIES_ITEM_WORD_COUNT = 3;
const MIN_SERIES_ITEM_COUNT = 3;
/** A value, a comparison, a time, a duty or a remark says something about a term, but not what it is. */
const COMMENT_OPENING =
  /^(?:[<>≤≥~$]? ?\d|(?:must|should|may|no|not|only|less|more|every|even|there|we|you|think|\w+er than)\b)/i;

/** True when the sentences after `label` say what it is, so that someone who hears the first could name it. */
export function definesTerm(label: string, [phrase = '', ...rest]: string[]): boolean {
  if (countWords(removeParentheticals(label)) > MAX_TERM_WORD_COUNT || !isTermLabel(label)) return false;
  const description = removeParentheticals(phrase);
  if (countWords(description) < MIN_DEFINITION_WORD_COUNT) return false;
  if (COMMENT_OPENING.test(description) || isSeries(description)) return false;
  const clause = isPredicate(phrase) ? undefined : parseClause(phrase);
  // A longer subject is a description that the parser took for a sentence.
  if (!clause || countWords(clause.subject) > MAX_SUBJECT_WORD_COUNT) return true;
  // "Ribosomes: make proteins" is no instruction, and "Flexion: the chin tucks in" describes its term.
  if (clause.subject === '') return isPluralNoun(label) && !label.includes(' ');
  return (
    rest.length === 0 &&
    countWords(description) <= MAX_CLAUSE_WORD_COUNT &&
    !ADVISORY_VERBS.has(clause.verb.lemma) &&
    !mentionsTopic(clause.subject, label)
  );
}

/** True for "cameras, locks, guards", which lists parts or examples. */
function isSeries(description: string): boolean {
  const items = description.split(', ');
  return (
    items.length >= MIN_SERIES_ITEM_COUNT &&
    items.every((item) => countWords(item) <= MAX_SERIES_ITEM_WORD_COUNT)
  );
}
