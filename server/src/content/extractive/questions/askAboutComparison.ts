import type { Clause } from '../language/parseClause.ts';
import { chooseDoForm, getSimpleSubject, takeFirstClause } from './clauseText.ts';
import type { Wording } from './types.ts';

const NOUN_PHRASE = String.raw`(?!expected|usual|normal|\d|that|those|it\b|they|for |in |with )((?:(?!in |by |for |at |when |if |and )[\p{L}-]+ ){0,4}[\p{L}-]+)`;
const COMPARATIVE = new RegExp(
  String.raw`^(?:\w+ly |often |much )?(?:(?:more|less) \w+|(?!other|rather)\w+er)(?: and (?:(?:more|less) \w+|\w+er))? than ${NOUN_PHRASE}$`,
  'u',
);
const DIFFERENCE = new RegExp(String.raw`^from ${NOUN_PHRASE} (?:in|by) `, 'u');

/** "Tape is cheaper than disk." gives "How does tape compare with disk". */
export function askAboutComparison(clause: Clause): Wording | undefined {
  const { verb, predicate } = clause;
  const subject = getSimpleSubject(clause);
  if (!subject) return undefined;
  const compared = ['is', 'are'].includes(verb.text) && COMPARATIVE.exec(takeFirstClause(predicate))?.[1];
  if (compared)
    return { text: `How ${verb.text === 'is' ? 'does' : 'do'} ${subject} compare with ${compared}` };
  const contrasted = verb.lemma === 'differ' && DIFFERENCE.exec(predicate)?.[1];
  return contrasted ? { text: `How ${chooseDoForm(verb)} ${subject} differ from ${contrasted}` } : undefined;
}
