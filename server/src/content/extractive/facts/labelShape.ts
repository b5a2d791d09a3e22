import { isNounPhrase } from '../language/phraseShape.ts';
import { isCommonWord, tagTokens } from '../language/tagTokens.ts';
import { IMPERATIVE_VERBS, SUBORDINATORS } from '../language/vocabulary.ts';
import { removeParentheticals } from '../language/words.ts';
import { isAttributeLabel } from './isAttributeLabel.ts';

const VALUE = /^[<>≤≥~]? ?\d[\d.,]*(?: ?[-–] ?\d[\d.,]*)?%?$/;
const COMPOSITE = / [-–—] |[:?]| (?:vs?\.?|versus) /;
const NUMBERED_PART = /^(?:section|part|chapter|step|option|task|week|day) \d/i;

/** True for a label that names something. An instruction, a condition, a value or a field's name does not. */
export function isTermLabel(label: string): boolean {
  const name = removeParentheticals(label);
  if (VALUE.test(name) || COMPOSITE.test(name) || NUMBERED_PART.test(name)) return false;
  const [first, second] = tagTokens(name);
  const isInstruction = second && first?.pos === 'VERB' && IMPERATIVE_VERBS.has(first.text.toLowerCase());
  return (
    !isInstruction && !SUBORDINATORS.has(first?.lemma ?? '') && !isAttributeLabel(name) && isNounPhrase(name)
  );
}

/** True for a label such as "Mild" or "7-10", which leaves its noun to the heading. */
export function isModifierLabel(label: string): boolean {
  if (VALUE.test(label)) return true;
  const word = label.toLowerCase();
  return !word.includes(' ') && isCommonWord(word) && tagTokens(word).every(({ pos }) => pos === 'ADJ');
}
