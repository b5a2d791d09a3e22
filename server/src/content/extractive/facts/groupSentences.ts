import { dropRightWhile } from 'es-toolkit';
import { isTitleCase } from '../../../extraction/prose/sentences.ts';
import { isFragment } from '../language/phraseShape.ts';
import { countWords, formatSentence } from '../language/words.ts';
import { announcesMissingList, isMostlyWords, isTruncated } from './completeness.ts';
import { continuesSentence, needsDroppedText } from './continuesSentence.ts';
import { dependsOnContext, removeAdditiveConnective, removeLogicalConnective } from './dependsOnContext.ts';
import { isSpeakable, MAX_SENTENCE_WORD_COUNT } from './findRejectionReason.ts';

const ENCLOSING_PARENTHESES = /^\(([^()]+\.["”]?)\)$/;
const SUPPOSITION =
  /^(?:for (?:example|instance), (?:suppose|imagine|consider)|suppose|imagine|say that|let \w be)\b/i;
const EVIDENCE_CLAUSE = /, as (?:shown|evidenced|demonstrated) by [^;]+$/;

const MAX_AFTERTHOUGHT_WORD_COUNT = 8;
const MAX_CONTINUED_WORD_COUNT = 80;
/** A shorter sentence after "However", such as "Gliders are exempt", needs the one before it. */
const MIN_DETACHED_WORD_COUNT = 16;

export const MAX_STATEMENT_WORD_COUNT = 110;

/**
 * Groups a paragraph's sentences into self-contained statements. A sentence that depends on the one before
 * joins its statement, and is dropped when that one was.
 */
export function groupSentences(sentences: string[]): string[] {
  const groups: string[][] = [];
  let droppedText: string | undefined;
  for (const source of sentences) {
    const sentence = removeAdditiveConnective(shortenSentence(source.replace(ENCLOSING_PARENTHESES, '$1')));
    const openGroup = droppedText === undefined ? groups.at(-1) : undefined;
    const isUsable = canSpeakWhole(sentence);
    if (isUsable && openGroup && joinsGroup(sentence, openGroup)) {
      openGroup.push(sentence);
      continue;
    }
    const opening = isUsable ? detachSentence(sentence, droppedText) : undefined;
    if (opening !== undefined) groups.push([opening]);
    droppedText = opening === undefined ? sentence : undefined;
  }
  // A supposition at the end of a statement sets up an example that never follows.
  return groups.map(([first = '', ...rest]) =>
    [first, ...dropRightWhile(rest, isSupposition)].map(formatSentence).join(' '),
  );
}

/** What follows a supposition is true only together with it. */
export function isSupposition(sentence: string): boolean {
  return SUPPOSITION.test(sentence);
}

/** The claim of a sentence that is too long to speak holds without the evidence that follows it. */
function shortenSentence(sentence: string): string {
  return countWords(sentence) > MAX_SENTENCE_WORD_COUNT ? sentence.replace(EVIDENCE_CLAUSE, '.') : sentence;
}

function canSpeakWhole(sentence: string): boolean {
  return (
    isSpeakable(sentence) &&
    isMostlyWords(sentence) &&
    !isTruncated(sentence) &&
    !announcesMissingList(sentence)
  );
}

/** A sentence that is only clearer with `group` joins it up to a lower length than one that needs it. */
function joinsGroup(sentence: string, group: string[]): boolean {
  const groupText = group.join(' ');
  const wordCount = countWords(groupText) + countWords(sentence);
  if (wordCount > MAX_STATEMENT_WORD_COUNT) return false;
  if (dependsOnContext(sentence) || isAfterthought(sentence) || isSupposition(group.at(-1) ?? ''))
    return true;
  return wordCount <= MAX_CONTINUED_WORD_COUNT && continuesSentence(sentence, groupText);
}

/** Returns `sentence` as the opening of a statement, or undefined when it cannot be one. */
function detachSentence(sentence: string, droppedText: string | undefined): string | undefined {
  const opening =
    countWords(sentence) < MIN_DETACHED_WORD_COUNT ? sentence : removeLogicalConnective(sentence);
  const lacksContext =
    dependsOnContext(opening) || (droppedText !== undefined && needsDroppedText(opening, droppedText));
  return lacksContext ? undefined : opening;
}

/** Notes follow a sentence with phrases that share its subject: "Requires consent." "Illegal in some states." */
function isAfterthought(sentence: string): boolean {
  return (
    countWords(sentence) <= MAX_AFTERTHOUGHT_WORD_COUNT && !isTitleCase(sentence) && isFragment(sentence)
  );
}
