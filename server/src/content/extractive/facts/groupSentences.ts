import { dropRightWhile } from 'es-toolkit';
import { isTitleCase } from '../../../extraction/prose/sentences.ts';
import { isFragment } from '../language/phraseShape.ts';
import { countWords, formatSentence } from '../language/words.ts';
import { continuesSentence } from './continuesSentence.ts';
import { dependsOnContext, removeAdditiveConnective } from './dependsOnContext.ts';
import { isMostlyWords, isSpeakable, isTruncated } from './findRejectionReason.ts';

const ENCLOSING_PARENTHESES = /^\(([^()]+\.["”]?)\)$/;
/** At the end of a statement, this sets up an example that never follows. */
const OPEN_EXAMPLE = /^For (?:example|instance), (?:suppose|imagine|consider)\b/;

const MAX_AFTERTHOUGHT_WORD_COUNT = 8;
const MAX_CONTINUED_WORD_COUNT = 80;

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
    } else if (!dependsOnContext(bareSentence) && !(openGroup && extendsGroup(bareSentence, openGroup))) {
      openGroup = [bareSentence];
      groups.push(openGroup);
    } else if (openGroup && countWords([...openGroup, sentence].join(' ')) <= MAX_STATEMENT_WORD_COUNT) {
      openGroup.push(bareSentence);
    } else {
      openGroup = undefined;
    }
  }
  return groups.map((group) =>
    dropRightWhile(group, (sentence) => OPEN_EXAMPLE.test(sentence))
      .map(formatSentence)
      .join(' '),
  );
}

/** Such a sentence is clearer with `group`, but still worth hearing alone. */
function extendsGroup(sentence: string, group: string[]): boolean {
  if (isAfterthought(sentence)) return true;
  const groupText = group.join(' ');
  return (
    countWords(`${groupText} ${sentence}`) <= MAX_CONTINUED_WORD_COUNT &&
    continuesSentence(sentence, groupText)
  );
}

/** Notes follow a sentence with phrases that share its subject: "Requires consent." "Illegal in some states." */
function isAfterthought(sentence: string): boolean {
  return (
    countWords(sentence) <= MAX_AFTERTHOUGHT_WORD_COUNT && !isTitleCase(sentence) && isFragment(sentence)
  );
}
