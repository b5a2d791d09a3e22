import { isTitleCase } from '../../../extraction/prose/sentences.ts';
import { isFragment } from '../language/phraseShape.ts';
import { countWords, formatSentence } from '../language/words.ts';
import { dependsOnContext, removeAdditiveConnective } from './dependsOnContext.ts';
import { isMostlyWords, isSpeakable, isTruncated } from './findRejectionReason.ts';

const ENCLOSING_PARENTHESES = /^\(([^()]+\.["”]?)\)$/;

const MAX_AFTERTHOUGHT_WORD_COUNT = 8;

export const MAX_STATEMENT_WORD_COUNT = 110;

/**
 * Groups a paragraph's sentences into self-contained statements. A sentence that depends on the one before
 * joins its statement, and is dropped when that one was.
 */
export function groupSentences(sentences: string[]): string[] {
  const groups: string[][] = [];
  let openGroup: string[] | undefined;
  for (const sentence of sentences.map((text) => text.replace(ENCLOSING_PARENTHESES, '$1'))) {
    const bareSentence = removeAdditiveConnective(sentence);
    if (!isSpeakable(bareSentence) || !isMostlyWords(sentence) || isTruncated(sentence)) {
      openGroup = undefined;
    } else if (!dependsOnContext(bareSentence) && !(openGroup && isAfterthought(bareSentence))) {
      openGroup = [bareSentence];
      groups.push(openGroup);
    } else if (openGroup && countWords([...openGroup, sentence].join(' ')) <= MAX_STATEMENT_WORD_COUNT) {
      openGroup.push(bareSentence);
    } else {
      openGroup = undefined;
    }
  }
  return groups.map((group) => group.map(formatSentence).join(' '));
}

/** Notes follow a sentence with phrases that share its subject: "Requires consent." "Illegal in some states." */
function isAfterthought(sentence: string): boolean {
  return (
    countWords(sentence) <= MAX_AFTERTHOUGHT_WORD_COUNT && !isTitleCase(sentence) && isFragment(sentence)
  );
}
