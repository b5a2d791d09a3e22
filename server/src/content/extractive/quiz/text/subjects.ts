import { parseClause } from '../../language/parseClause.ts';
import { createWordSet } from '../../language/vocabulary.ts';
import { removeParentheticals } from '../../language/words.ts';
import { removeArticle } from '../../terms/articles.ts';
import { isDescriptiveWord } from '../../terms/genericWords.ts';
import { cacheByText } from './cacheByText.ts';
import { isTerm } from './glossary.ts';

interface Subject {
  /** Without its article and any parenthesis: "critical path". */
  name: string;
  /** The predicate says what the subject is, as "are objects that…" does, so it fits no other subject. */
  isCharacterized: boolean;
}

const PLAIN_NAME = /^\p{L}[\p{L}\d'’/. -]+(?<!\w\w[^e]ed)$/u;
/** "Card issued by a state" is a fragment, although its participle looks like a verb. */
const PARTICIPLE_PHRASE = /^(?:\w+ed|paid|made|held|sent) (?:by|in|into|to|for|with|on|or)\b/;
const CHARACTERIZING_VERB =
  /^(?:(?:is|are) (?:\w+ly )?(?:an?|any|\w+ (?:that|who)|the|always|used (?:to|for)|responsible|defined|designed|when)\b|(?:mean|refer|describe|measure|consist|determine|define|represent|involve|convert|contain|prevent)s?\b|identif(?:y|ies)\b|(?:occur|happen)s? when|results? from)/;
const NON_NAME_TAGS = createWordSet('PRON DET SCONJ ADV AUX');

/** Returns the subject of `sentence` if it names a thing, unlike "They", "Some of the rules" or "Other drugs". */
export const findNamedSubject = cacheByText((sentence): Subject | undefined => {
  const clause = parseClause(sentence);
  const verbPhrase = `${clause?.verb.text} ${clause?.predicate}`;
  if (!clause || PARTICIPLE_PHRASE.test(verbPhrase)) return undefined;
  const text = removeParentheticals(clause.subject);
  const name = removeArticle(text);
  const nameTokens = clause.subjectTokens.slice(name === text ? 0 : 1);
  const isName = nameTokens.every((token) => !NON_NAME_TAGS.has(token.pos) && !isDescriptiveWord(token.text));
  if (!isName || !PLAIN_NAME.test(name) || !isTerm(name)) return undefined;
  return { name, isCharacterized: CHARACTERIZING_VERB.test(verbPhrase) };
});
