import type { Clause } from '../language/parseClause.ts';
import { countWords } from '../language/words.ts';
import { removeArticle } from '../terms/articles.ts';
import { getSimpleSubject, hasAgentSubject, takeFirstClause } from './clauseText.ts';
import type { Wording } from './types.ts';

const MIN_STEM_WORD_COUNT = 2;
const MAX_STEM_WORD_COUNT = 15;
const NEGATIVE_PREDICATE = /^(not|never|n['’]t) (.*)/;
/** With one of these, a plain "No" would overstate the source or answer half of the question. */
const QUALIFIER =
  /\b(?:only|just|always|necessarily|unless|except|until|without|other than|instead|rather|yet|all|every|\w+ly|not|no|nor|however|as (?:well|long)|to be)\b/;
const SECOND_STATEMENT = /,(?!(?: [\w-]+,?){1,4} or )|["“]|\b(?:and|this|these)\b/;

/** "Antibiotics do not treat viruses." gives "Do antibiotics treat viruses", which is answered with "No". */
export function askAboutNegation(clause: Clause): Wording | undefined {
  const [, negation, rest] = NEGATIVE_PREDICATE.exec(clause.predicate) ?? [];
  if (!rest || clause.verb.pos !== 'AUX' || QUALIFIER.test(`${clause.adverbs} ${rest}`)) return undefined;
  const stem = takeFirstClause(rest);
  const wordCount = countWords(stem);
  if (wordCount < MIN_STEM_WORD_COUNT || wordCount > MAX_STEM_WORD_COUNT || SECOND_STATEMENT.test(stem))
    return undefined;
  const opening = formatOpening(clause);
  const text = [opening, negation === 'never' ? 'ever' : '', stem].filter(Boolean).join(' ');
  return opening ? { text, answer: 'No' } : undefined;
}

function formatOpening(clause: Clause): string | undefined {
  const verb = clause.verb.text.toLowerCase();
  if (clause.subject === '') return verb === 'do' ? 'should you' : undefined;
  const subject = getSimpleSubject(clause);
  if (
    !subject ||
    clause.subjectTokens.some(({ lemma }) => ['all', 'most', 'certain', 'every', 'any'].includes(lemma))
  )
    return undefined;
  if (['must', 'shall'].includes(verb)) return `may ${subject}`;
  // Said of a thing, "may not" means that it is uncertain.
  if (verb === 'may')
    return hasAgentSubject(clause) && removeArticle(subject) !== subject ? `may ${subject}` : undefined;
  return ['is', 'are', 'do', 'does', 'can', 'should', 'will'].includes(verb)
    ? `${verb} ${subject}`
    : undefined;
}
