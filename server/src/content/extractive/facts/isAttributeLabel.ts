import { isAspectTitle } from '../../partition/titleText.ts';
import { isNounPhrase } from '../language/phraseShape.ts';

const CARD_FIELD =
  /^(?:normal(?: values?)?|(?:drug )?class|(?:brand|trade|generic) name|MOA|SEs?|AEs?|ADRs?|dx|patho(?:physiology)?|labs|nursing(?: care)?|adverse reactions|patient education|black box(?: warning)?|cause|function|location|capacity|formula|rule|test|elements|defenses|remedies|issue|holding|syntax|ports?|supporting role|complication|what it is|dosing|rationale|reasons|risks|alternatives?|current practice|main concern)$/i;
const GLOSSARY_HEADING =
  /^(?:(?:key|important) )?(?:definitions|terms|terminology|vocab(?:ulary)?|glossary)$/i;
const COURSE_HEADING = /\b(?:notes|outline|study guide|cheat sheet|(?:exam|lecture|week|chapter|unit) \d+)$/i;

/** True for a label such as "Antidote" or "Normal", whose value means nothing without a subject. */
export function isAttributeLabel(label: string): boolean {
  return isAspectTitle(label) || CARD_FIELD.test(label);
}

/** Under such a heading every label is a term, even "Monitoring" or "Function". */
export function isGlossaryHeading(heading: string): boolean {
  return GLOSSARY_HEADING.test(heading);
}

/** False for a heading that names a part of the document, and no thing that could have an antidote or a cause. */
export function canOwnAttributes(heading: string): boolean {
  return !isGlossaryHeading(heading) && !COURSE_HEADING.test(heading) && isNounPhrase(heading);
}
