import { countWords, formatSentence } from '../language/words.ts';
import { dependsOnContext, removeAdditiveConnective } from './dependsOnContext.ts';
import { isMostlyWords, isSpeakable, isTruncated } from './findRejectionReason.ts';

const ENCLOSING_PARENTHESES = /^\(([^()]+\.)\)$/;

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
    if (!isSpeakable(sentence) || !isMostlyWords(sentence) || isTruncated(sentence)) {
      openGroup = undefined;
    } else if (!dependsOnContext(bareSentence)) {
      openGroup = [bareSentence];
      groups.push(openGroup);
    } else if (openGroup && countWords([...openGroup, sentence].join(' ')) <= MAX_STATEMENT_WORD_COUNT) {
      openGroup.push(sentence);
    } else {
      openGroup = undefined;
    }
  }
  return groups.map((group) => group.map(formatSentence).join(' '));
}
