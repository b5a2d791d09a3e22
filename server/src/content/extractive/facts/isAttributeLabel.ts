import { isAspectTitle } from '../../partition/titleText.ts';

const CARD_FIELD =
  /^(?:normal(?: values?)?|(?:drug )?class|(?:brand|trade|generic) name|MOA|SEs?|AEs?|ADRs?|dx|patho(?:physiology)?|labs|nursing|adverse reactions|patient education|black box(?: warning)?|cause|function|location|capacity|formula|rule|test|elements|defenses|remedies|issue|holding|syntax|ports?)$/i;

/** True for a label such as "Antidote" or "Normal", whose value means nothing without a subject. */
export function isAttributeLabel(label: string): boolean {
  return isAspectTitle(label) || CARD_FIELD.test(label);
}
