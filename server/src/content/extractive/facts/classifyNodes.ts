import { hasSentenceEnd, isTitleCase, startsInLowercase } from '../../../extraction/prose/sentences.ts';
import {
  CORRELATIVE,
  isFragment,
  isInstruction,
  isNounPhrase,
  isPredicate,
  isSentence,
} from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { tagTokens } from '../language/tagTokens.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { countWords, removeParentheticals, trimPunctuation } from '../language/words.ts';
import type { TextNode } from './buildPassages.ts';
import { dependsOnContext } from './dependsOnContext.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { splitLabel } from './splitLabel.ts';

const MAX_SUBHEADING_WORD_COUNT = 12;
/** A shorter instruction in notes, such as "hold if HR < 60", leaves its object to the heading. */
const MIN_INSTRUCTION_WORD_COUNT = 12;
const MIN_SENTENCE_WORD_COUNT = 3;
const MIN_UNPARSED_WORD_COUNT = 6;
const SUBJECT_OPENING_TAGS = createWordSet('NOUN DET SCONJ');
const EQUATION = /^\p{L}[^=(]{2,40} = \S/u;
const LIST_ANNOUNCEMENT =
  /(?::|…|\.{3})$|\b(?:the following|as follows)\b|^there (?:are|may be) (?:two|three|four|five|several) |\b(?:includes?|including|such as|are|to|by|of|for|with|if|when|that|you|must|should|may)$/i;

const SINGLE_QUESTION = /^(?:what|which|why|how|when|where|who) [^.?!]{3,100}\?$/i;
const VERB_PHRASE =
  /^(?!(?:prior|before|after|during|in|on|at|for|as|what|why|how|where|who|which)\b)\S+(?: \S+){3,}(?<![:?])$/i;
const STATEMENT_CUE = /: |\b(?:is|are|must|can|should|not)\b/i;
const CONDITION_OPENING = /^(?:if|when|to|for) /i;

export function announcesList(sentence: string): boolean {
  return LIST_ANNOUNCEMENT.test(sentence);
}

/** True for a parent item that only names the subject of its children, such as "Naming convention". */
export function isSubheading(text: string): boolean {
  const phrase = trimPunctuation(text);
  return (
    countWords(removeParentheticals(phrase)) <= MAX_SUBHEADING_WORD_COUNT &&
    isSpeakable(phrase) &&
    !announcesList(phrase) &&
    !CONDITION_OPENING.test(phrase) &&
    !dependsOnContext(phrase) &&
    (isTitleCase(phrase) || !isSentence(phrase))
  );
}

/** True for a parent item such as "Process data while it is created", which says something and names no topic. */
export function isVerbPhrase(text: string): boolean {
  return VERB_PHRASE.test(text) && !isTitleCase(text) && !isNounPhrase(text);
}

/** True for a question that the items under it answer. */
export function isListQuestion(text: string): boolean {
  return (
    SINGLE_QUESTION.test(text) &&
    !announcesList(text) &&
    !dependsOnContext(text) &&
    isSpeakable(text.slice(0, -1))
  );
}

export function hasLabel({ block }: TextNode): boolean {
  return splitLabel(block).label !== '';
}

export function isDependent({ block }: TextNode): boolean {
  return dependsOnContext(splitSentences(splitLabel(block).body)[0] ?? '');
}

/** True for a list item that needs neither its heading nor the item before it. */
export function isSelfContained(node: TextNode): boolean {
  if (hasLabel(node)) return true;
  const { body } = splitLabel(node.block);
  const [sentence = ''] = splitSentences(body);
  if (node.children.length > 1 && node.children.every(hasLabel)) return true;
  if (isDependent(node) || isPredicate(sentence)) return false;
  if (node.children.length > 0) return isSubheading(body) || announcesList(body) || !isFragment(sentence);
  const wordCount = countWords(sentence);
  if (wordCount < MIN_SENTENCE_WORD_COUNT || isName(body)) return false;
  if (EQUATION.test(sentence) || CORRELATIVE.test(sentence)) return true;
  if (hasSentenceEnd(sentence)) return isSentence(sentence) || isUnparsedSentence(sentence);
  return isSentence(sentence) && (wordCount >= MIN_INSTRUCTION_WORD_COUNT || !isInstruction(sentence));
}

/** The parser reads a verb into "Licensed Practical Nurse", but no sentence of a list is in title case. */
function isName(text: string): boolean {
  return isTitleCase(text) && !EQUATION.test(text) && !STATEMENT_CUE.test(text);
}

/** The parser misses some main verbs, so punctuated text passes if it is long or opens like a subject. */
function isUnparsedSentence(sentence: string): boolean {
  if (startsInLowercase(sentence) || isFragment(sentence)) return false;
  const opensWithSubject = SUBJECT_OPENING_TAGS.has(tagTokens(sentence)[0]?.pos ?? '');
  return countWords(sentence) >= (opensWithSubject ? MIN_UNPARSED_WORD_COUNT : MIN_INSTRUCTION_WORD_COUNT);
}
