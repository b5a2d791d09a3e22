import type { DocumentIndex } from '../indexDocument.ts';
import type { NounPhrase } from '../text/nounPhrases.ts';
import { listStems } from '../text/stems.ts';
import { isAgent } from '../text/termPhrases.ts';
import type { Term } from '../text/terms.ts';
import { rankAlternatives, type HiddenTerm } from './termAlternatives.ts';
import type { Blank } from './types.ts';

const RECIPIENT_BEFORE =
  /\b(?:(?:requires?|allows?|notif(?:y|ies)|informs?)|(?:report|submit|present|transmit|sen[dt]|receive)\w* (?:\S+ ){0,6}(?:to|from)) (?:an? |the )?$/i;
/** Several roles can review or consider a thing, but only one approves it or answers for it. */
const EXCLUSIVE_DUTY =
  /\b(?:responsib|accountab|only|must|requires|(?:approv|designat|determin|issu|prepar|decid|verifi|certifi)e[sd]?\b|(?:sign|assign|appoint|submit|accept)(?:s|ed)?\b)/;
const SHARED_DUTY_BONUS = -10;
const DEFINED_ROLE_BONUS = 8;

/** Hides the role that has a duty or receives a thing, with the document's other roles as alternatives. */
export function findRoleBlank(sentence: string, hiddenTerm: HiddenTerm): Blank | undefined {
  const { term, phrase, document } = hiddenTerm;
  if (!isAgentOrRecipient(sentence, phrase)) return undefined;
  return {
    ...phrase,
    technique: 'actor',
    listAlternatives: () => rankAlternatives(hiddenTerm, listOtherRoles(term, document)),
    bonus:
      (EXCLUSIVE_DUTY.test(sentence) ? 0 : SHARED_DUTY_BONUS) + (term.isKeyTerm ? DEFINED_ROLE_BONUS : 0),
  };
}

function isAgentOrRecipient(sentence: string, phrase: NounPhrase): boolean {
  return isAgent(sentence, phrase) || RECIPIENT_BEFORE.test(sentence.slice(0, phrase.start));
}

/** "Charge nurse", "nurse" and "charge RN" may all be one person, so only clearly different roles are offered. */
function listOtherRoles(term: Term, { roles }: DocumentIndex): Term[] {
  const aliases = roles.filter(({ text }) => listStems(text)[0] === listStems(term.text)[0]);
  return roles
    .filter((role) => ![term, ...aliases].some(({ headLemma }) => headLemma === role.headLemma))
    .filter((role) => role.isAgent || role.text.includes(' '));
}
