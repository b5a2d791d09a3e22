import { takeWhile } from 'es-toolkit';
import { startsInLowercase } from '../../../extraction/prose/sentences.ts';
import { isGenericTitle } from '../../partition/titleText.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { parseClause } from '../language/parseClause.ts';
import { isFragment, isMostlyNames, isSentence } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { QUANTITY } from '../language/vocabulary.ts';
import { capitalizeSentence, countWords, removeParentheticals, trimPunctuation } from '../language/words.ts';
import { isBareCitation } from './completeness.ts';
import { createKeyedQuestionFacts } from './createKeyedQuestionFacts.ts';
import { classifyStatement, createStatementFact } from './createStatementFact.ts';
import { createTableRowFacts } from './createTableRowFacts.ts';
import { definesTerm } from './definesTerm.ts';
import { dependsOnContext } from './dependsOnContext.ts';
import { groupSentences, isSupposition } from './groupSentences.ts';
import { canOwnAttributes, isAttributeLabel, isGlossaryHeading } from './isAttributeLabel.ts';
import { joinLabel } from './joinLabel.ts';
import { trimConjunction } from './joinListItems.ts';
import { isTermLabel } from './labelShape.ts';
import type { LabeledText } from './splitLabel.ts';
import type { Fact, FactScope } from './types.ts';

const MIN_STATEMENT_WORD_COUNT = 3;
const MAX_VALUE_WORD_COUNT = 50;
const DEFINITION_LABEL = /^(?:definition|what it is)$/i;
const FALSEHOOD_LABEL = /^(?:myth|misconception|false|wrong|incorrect)(?: #?\d+)?$/i;
const METADATA_LABEL = /^(?:revised|(?:last )?updated|authors?|instructor)$/i;
const PATIENT_GROUP_HEADING = /^(adult|pa?ediatric|geriatric) (?:dos(?:e|age|ing)|use)\b/i;
const OPEN_QUESTION = /^(?:what|why|how|when|where|who) (?:\S+ )+\S+\?$/i;
const PRONOUN_OPENING = /^(?:it|this|they|these) /i;
/** The parser can take a long description for a sentence: "a figure derived from…, which makes…". */
const DESCRIPTION_OPENING = /^an? (?:\S+ ){1,3}(?:\w+ed|that|which|of) /;
const VERB_OPENING = /^(?:\p{Ll}+s|can|may|must|should) /u;
const ARTICLE_OPENING = /^(?:An?|The) /;
const PRONOUN_AND_LINKING_VERB =
  /^(?:(?:this|it) is (?=an? |the |when )|(?:these|they) are |in this context, )/i;
const COMMA_BEFORE_PRONOUN = /(?<!^(?:if|when|in|for|after|before|once) [^,]*), (?=(?:this|these) )/i;
const EXPLANATION_OPENING = /^(?:This|These|It) (?:can|is|are|may|happens|occurs)\b/;
const EQUATION = /\S = \S/;

export function extractProseFacts({ label, body }: LabeledText, scope: FactScope): Fact[] {
  const sentences = splitSentences(trimConjunction(body));
  if (FALSEHOOD_LABEL.test(label) || METADATA_LABEL.test(label)) return [];
  if (label === '') return extractAnsweredQuestion(sentences, scope) ?? extractStatements(sentences, scope);
  const heading = scope.headingPath.at(-1);
  if (isRunInHeading(label, sentences)) return extractStatements(sentences, extendScope(scope, label));
  const isValue = sentences.length === 1 || countWords(body) <= MAX_VALUE_WORD_COUNT;
  if (isAttributeLabel(label) && heading && canOwnAttributes(heading) && isValue) {
    if (DEFINITION_LABEL.test(label)) return extractLabeledFacts(heading, sentences, scope);
    // "Antidote: naloxone" under "Morphine" is a table row in all but layout.
    const rowCell = { header: '', value: nameOwner(heading) };
    return createTableRowFacts([rowCell, { header: label, value: body }], scope);
  }
  return extractLabeledFacts(label, sentences, scope);
}

/** A dose under "Adult Dosage for Heparin" is for adult patients, and not for a dosage. */
function nameOwner(heading: string): string {
  const group = PATIENT_GROUP_HEADING.exec(heading)?.[1];
  return group === undefined ? removeParentheticals(heading) : `${group.toLowerCase()} patients`;
}

export function extendScope(scope: FactScope, heading: string): FactScope {
  if (heading === '' || isGenericTitle(heading)) return scope;
  return { ...scope, headingPath: [...scope.headingPath, heading] };
}

/** True for "Suppose that…" with no conclusion. That is known only once the next list item had its chance to add one. */
export function isBareSupposition({ text }: Fact): boolean {
  return isSupposition(text) && splitSentences(text).length === 1;
}

/** Reads a paragraph such as "What is escrow? Money that a third party holds." */
function extractAnsweredQuestion(
  [prompt = '', reply, ...rest]: string[],
  scope: FactScope,
): Fact[] | undefined {
  if (!reply || reply.endsWith('?') || !OPEN_QUESTION.test(prompt) || dependsOnContext(prompt))
    return undefined;
  const details = takeWhile(rest, dependsOnContext);
  const answer = [reply, ...details].join(' ');
  return [
    ...createKeyedQuestionFacts({ prompt, answer, distractors: [] }, scope),
    ...extractStatements(rest.slice(details.length), scope),
  ];
}

function extractLabeledFacts(
  label: string,
  [firstSentence = '', ...rest]: string[],
  scope: FactScope,
): Fact[] {
  const phrase = resolveLabelPronoun(firstSentence);
  return groupSentences([joinLabel(label, phrase), ...rest]).flatMap((text, index): Fact[] => {
    const hasLabel = index === 0 && text.startsWith(capitalizeSentence(label));
    if (
      hasLabel &&
      (definesTerm(label, [phrase, ...rest]) || isGlossaryHeading(scope.headingPath.at(-1) ?? ''))
    ) {
      return [{ ...scope, kind: 'definition', text, term: label, definition: trimPunctuation(phrase) }];
    }
    if (hasLabel && !isAttributeLabel(label))
      return [{ ...scope, kind: classifyStatement(text, scope), text, label }];
    return hasLabel || isCompleteStatement(text)
      ? [createStatementFact(text, extendScope(scope, label))]
      : [];
  });
}

/** After a label, "This is an attack that…" and "…, this allows…" refer to nothing outside the entry. */
function resolveLabelPronoun(sentence: string): string {
  return sentence.replace(PRONOUN_AND_LINKING_VERB, '').replace(COMMA_BEFORE_PRONOUN, '; ');
}

function extractStatements(sentences: string[], scope: FactScope): Fact[] {
  return groupSentences(sentences)
    .filter((text) => isCompleteStatement(text) && !isBareCitation(text))
    .map((text) => createStatementFact(text, scope));
}

/** A run-in heading only names the subject of whole sentences, which make sense without it. */
function isRunInHeading(label: string, [sentence, ...rest]: string[]): boolean {
  if (sentence === undefined || isGenericTitle(label) || isSupposition(sentence)) return true;
  // "Pricing: pricing varies by region" would say its first word twice.
  const startsWithLabel = sentence.toLowerCase().startsWith(`${label.toLowerCase()} `);
  if (startsWithLabel && VERB_OPENING.test(sentence.slice(label.length + 1))) return true;
  if (PRONOUN_OPENING.test(sentence) || DESCRIPTION_OPENING.test(sentence) || !isSentence(sentence))
    return false;
  if (mentionsTopic(parseClause(sentence)?.subject ?? '', label)) return true;
  if (!sentence.endsWith('.') || startsInLowercase(sentence)) return false;
  // "Authority: The caller claims authority" has the word, but not as the name of what it describes.
  const isNamed = label.includes(' ')
    ? sentence.toLowerCase().includes(removeParentheticals(label).toLowerCase())
    : mentionsTopic(sentence, label) && !ARTICLE_OPENING.test(sentence);
  return isNamed || (rest.length > 0 && !isTermLabel(label) && !isAttributeLabel(label));
}

function isCompleteStatement(text: string): boolean {
  const [sentence = text, nextSentence = ''] = splitSentences(text);
  if (countWords(text) < MIN_STATEMENT_WORD_COUNT) return false;
  // "Skin necrosis. This can happen early." names its subject and then explains it.
  if (EXPLANATION_OPENING.test(nextSentence) && !isMostlyNames(sentence)) return true;
  return EQUATION.test(sentence) || QUANTITY.test(sentence) || !isFragment(sentence);
}
