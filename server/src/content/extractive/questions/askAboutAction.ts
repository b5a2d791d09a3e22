import { isPastForm } from '../language/findMainVerb.ts';
import type { Clause } from '../language/parseClause.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { chooseDoForm, getBaseForm, getSimpleSubject, hasAgentSubject } from './clauseText.ts';
import type { Wording } from './types.ts';

export const OBLIGATION_VERBS = createWordSet('must shall should');
const STATE_OR_NEGATION = /^(?:also |then )?(?:be|have|not|never|know|understand)\b/;
const EFFECT_VERBS = createWordSet(`
  allow connect convert decrease deny enable filter help improve increase kill let lower move pump raise reduce relax
  relieve remove replace slow stimulate strengthen translate
`);
const STATE_VERBS = createWordSet('have need want know see get forget');

/** "Statins lower cholesterol." gives "What do statins do". */
export function askAboutAction(clause: Clause): Wording | undefined {
  const text = askAboutEffect(clause) ?? askAboutDuty(clause);
  return text ? { text } : undefined;
}

export function askAboutDuty(clause: Clause): string | undefined {
  const agent = hasAgentSubject(clause) && getSimpleSubject(clause);
  const isDuty = OBLIGATION_VERBS.has(clause.verb.text) && !STATE_OR_NEGATION.test(clause.predicate);
  return agent && isDuty ? `What ${clause.verb.text} ${agent} do` : undefined;
}

export function askAboutHabit(clause: Clause): string | undefined {
  const agent = hasAgentSubject(clause) && getSimpleSubject(clause);
  const isAction = clause.verb.pos !== 'AUX' && !STATE_VERBS.has(clause.verb.lemma);
  return agent && isAction ? `What ${chooseDoForm(clause.verb)} ${agent} do` : undefined;
}

function askAboutEffect(clause: Clause): string | undefined {
  const { verb, predicateTokens } = clause;
  const subject = getSimpleSubject(clause);
  const hasObject = !['ADP', 'ADV', 'PUNCT', 'SCONJ'].includes(predicateTokens[0]?.pos ?? 'PUNCT');
  const isEffect = EFFECT_VERBS.has(getBaseForm(verb)) && hasObject && !isPastForm(verb);
  return subject && isEffect ? `What ${chooseDoForm(verb)} ${subject} do` : undefined;
}
