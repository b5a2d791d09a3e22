import { isSentence } from '../language/phraseShape.ts';
import { trimPunctuation } from '../language/words.ts';
import { announcesList } from './classifyNodes.ts';
import { announcesMissingList } from './completeness.ts';
import { dependsOnContext, removeAdditiveConnective, removeLogicalConnective } from './dependsOnContext.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { isDisclaimer } from './joinListItems.ts';
import type { Fact } from './types.ts';

const BINDING_LEAD_IN =
  /\b(?:if|when|unless|must|shall|should|may|not|except|requires?|required|that|errors|unsafe|examples?)\b|\b(?:to|by)\b(?<!related to)/i;
/** In a lead-in, "these steps" points forward to the list. */
const FORWARD_REFERENCE = /\b(?:these|this)(?=(?: [\w-]+){1,3}$)/;
const EMPTY_LEAD_IN = /^(?:additional|further|other|some|more) (?:\w+ )?(?:facts|points|notes|remarks)\b/i;
const BARE_SUGGESTION = /^(?:You|We) (?:might|could)$/;

/** True for a lead-in such as "Further facts include", which adds nothing to whole sentences. */
export function isEmptyLeadIn(leadIn: string): boolean {
  return EMPTY_LEAD_IN.test(leadIn);
}

/** True when the items under `leadIn` are true only together with it. */
export function isBinding(leadIn: string): boolean {
  return BINDING_LEAD_IN.test(leadIn) || isDisclaimer(leadIn);
}

/** Returns the index of the sentence that introduces a list, or -1. A remark such as "This is not all:" may follow it. */
export function findLeadInIndex(sentences: string[]): number {
  const [previous = '', last = ''] = [sentences.at(-2), sentences.at(-1)];
  if (!announcesList(last)) return -1;
  return sentences.length - (announcesMissingList(previous) && dependsOnContext(last) ? 2 : 1);
}

/** Makes a list's lead-in self-contained, or returns undefined when that is impossible. */
export function resolveLeadIn(
  sentence: string,
  label: string,
  previous: Fact | undefined,
): string | undefined {
  const leadIn = trimPunctuation(removeAdditiveConnective(sentence));
  if (!isSpeakable(sentence)) return undefined;
  if (label !== '' && !previous && !isSentence(leadIn)) return `${label}: ${leadIn}`;
  if (isIndependent(leadIn)) return leadIn;
  if (previous) return `${previous.text} ${leadIn}`;
  const bareLeadIn = removeLogicalConnective(leadIn);
  return isIndependent(bareLeadIn) ? bareLeadIn : undefined;
}

function isIndependent(leadIn: string): boolean {
  return !BARE_SUGGESTION.test(leadIn) && !dependsOnContext(leadIn.replace(FORWARD_REFERENCE, 'the'));
}
