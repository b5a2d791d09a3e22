import { isPastForm } from '../language/findMainVerb.ts';
import type { Clause } from '../language/parseClause.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { createWordSet, NOUN_TAGS } from '../language/vocabulary.ts';
import { chooseDoForm, getBaseForm, getSimpleSubject } from './clauseText.ts';

const CONDITION_OPENER =
  /^(?:if|when|whenever|once|before|after|during|in case of|in the event)\b(?! (?:possible|necessary|needed|available|applicable|so|not)$)/i;
const GERUND_OPENER = /^\w+ \w+ing\b/;
const PURPOSE_OPENER = /^(?:in order )?to (?!date|the|an?\b)\w+/i;
const DATE_OPENER = /^(?:in|on) (?:\d{1,2} )?(?:[A-Z]\w+ )?\d{4}$/i;
const OBLIGATION_VERBS = createWordSet('must shall should');
const STATE_OR_NEGATION = /^(?:also |then )?(?:be|have|not|never|know|understand)\b/;
const AGENT_NOUNS = createWordSet(`
  administrator analyst applicant assessor client clinician customer driver employee employer facility licensee
  manufacturer nurse officer official operator organization owner patient person personnel pic pilot prescriber
  provider responder staff student taxpayer team user you
`);
const EFFECT_VERBS = createWordSet(
  'allow convert decrease enable help improve increase kill let lower raise reduce relax relieve remove replace slow stimulate',
);
const STATE_VERBS = createWordSet('have need want know see get');

/** "If the pulse is slow, hold the dose." gives "What should you do if the pulse is slow". */
export function askAboutOpener(clause: Clause): string | undefined {
  const { verb } = clause;
  const opener = decapitalizeSentence(clause.opener);
  if (DATE_OPENER.test(opener)) return isEvent(clause) ? `What happened ${opener}` : undefined;
  if (!CONDITION_OPENER.test(opener) && !PURPOSE_OPENER.test(opener)) return undefined;
  const actionQuestion =
    clause.subject === '' ? 'What should you do' : (askAboutDuty(clause) ?? askAboutHabit(clause));
  if (actionQuestion) return `${actionQuestion} ${opener}`;
  if (OBLIGATION_VERBS.has(verb.text))
    return `What is ${verb.text === 'should' ? 'recommended' : 'required'} ${opener}`;
  if (PURPOSE_OPENER.test(opener) || GERUND_OPENER.test(opener)) return undefined;
  return `What ${isPastForm(verb) ? 'happened' : 'happens'} ${opener}`;
}

/** "Statins lower cholesterol." gives "What do statins do". */
export function askAboutAction(clause: Clause): string | undefined {
  const subject = getSimpleSubject(clause);
  const isEffect = EFFECT_VERBS.has(getBaseForm(clause.verb)) && clause.predicateTokens[0]?.pos !== 'ADP';
  if (!subject || !isEffect || isPastForm(clause.verb)) return askAboutDuty(clause);
  return `What ${chooseDoForm(clause.verb)} ${subject} do`;
}

function isEvent({ verb, predicateTokens }: Clause): boolean {
  return verb.lemma !== 'be' || predicateTokens[0]?.pos === 'VERB';
}

function askAboutDuty(clause: Clause): string | undefined {
  const agent = getAgent(clause);
  const isDuty = OBLIGATION_VERBS.has(clause.verb.text) && !STATE_OR_NEGATION.test(clause.predicate);
  return agent && isDuty ? `What ${clause.verb.text} ${agent} do` : undefined;
}

function askAboutHabit(clause: Clause): string | undefined {
  const agent = getAgent(clause);
  const isAction = clause.verb.pos !== 'AUX' && !STATE_VERBS.has(clause.verb.lemma);
  return agent && isAction ? `What ${chooseDoForm(clause.verb)} ${agent} do` : undefined;
}

/** Returns the subject when its head noun is a person or body that can act: "a client with diabetes". */
function getAgent(clause: Clause): string | undefined {
  const head = clause.subjectTokens.find(
    ({ pos }, index, tokens) =>
      (pos === 'PRON' || NOUN_TAGS.has(pos)) &&
      !NOUN_TAGS.has(tokens[index + 1]?.pos ?? '') &&
      tokens[index + 1]?.pos !== 'PART',
  );
  return AGENT_NOUNS.has(head?.lemma ?? '') ? getSimpleSubject(clause) : undefined;
}
