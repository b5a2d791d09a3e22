import { parseClause, type Clause } from '../../language/parseClause.ts';
import { createWordSet } from '../../language/vocabulary.ts';
import { removeParentheticals } from '../../language/words.ts';
import { cacheByText } from './cacheByText.ts';
import { isTerm } from './glossary.ts';
import { isDescriptiveWord } from './nounPhrases.ts';
import { removeArticle } from './stems.ts';

export interface Subject {
  /** With its article, if it has one, and without a parenthesis: "The critical path". */
  text: string;
  /** Without its article: "critical path". */
  name: string;
  clause: Clause;
}

const PLAIN_NAME = /^\p{L}[\p{L}\d'’/. -]+(?<!\w\w[^e]ed)$/u;
/** "Card issued by a state" is a fragment, although its participle looks like a verb. */
const PARTICIPLE_PHRASE = /^(?:\w+ed|paid|made|held|sent) (?:by|in|into|to|for|with|on|or)\b/;
const CHARACTERIZING_VERB =
  /^(?:(?:is|are) (?:an?|any|the|always|used (?:to|for)|responsible|defined|designed|when)\b|(?:mean|refer|describe|measure|consist|determine|define|represent|involve|convert|contain|prevent)s?\b|identif(?:y|ies)\b|(?:occur|happen)s? when|results? from)/;
const HEDGING_VERB = /^(?:can|should|will|would|may|might|could)\b|^\S+ (?:also|not)\b/;
const CONNECTIVE_ADVERB = /also|therefore|then|thus/;
const CHARACTERIZING_BONUS = 8;
const HEDGING_BONUS = -8;
const NON_NAME_TAGS = createWordSet('PRON DET SCONJ ADV AUX');

/** Returns the subject of `sentence` if it names a thing, unlike "They", "Some of the rules" or "Other drugs". */
export const findNamedSubject = cacheByText((sentence): Subject | undefined => {
  const clause = parseClause(sentence);
  if (!clause || PARTICIPLE_PHRASE.test(getVerbPhrase(clause))) return undefined;
  const text = removeParentheticals(clause.subject);
  const name = removeArticle(text);
  const nameTokens = clause.subjectTokens.slice(name === text ? 0 : 1);
  const isName = nameTokens.every((token) => !NON_NAME_TAGS.has(token.pos) && !isDescriptiveWord(token.text));
  return isName && PLAIN_NAME.test(name) && isTerm(name) ? { text, name, clause } : undefined;
});

/** Higher for a predicate that is likely to be true of its own subject alone. */
export function scorePredicate(clause: Clause): number {
  const verbPhrase = getVerbPhrase(clause);

  if (CHARACTERIZING_VERB.test(verbPhrase)) return CHARACTERIZING_BONUS;
  const isHedged = HEDGING_VERB.test(verbPhrase) || CONNECTIVE_ADVERB.test(clause.adverbs);
  return isHedged ? HEDGING_BONUS : 0;
}

function getVerbPhrase({ verb, predicate }: Clause): string {
  return `${verb.text} ${predicate}`;
}
