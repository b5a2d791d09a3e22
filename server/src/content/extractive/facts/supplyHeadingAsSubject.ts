import type { ParagraphBlock } from '../../../extraction/types.ts';
import { isAspectTitle } from '../../partition/titleText.ts';
import { isFragment, isNounPhrase, isSentence } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { dependsOnContext } from './dependsOnContext.ts';

const OPENING_PRONOUN = /^(?:It|They)(?= )/;
const OPENING_ARTICLE = /^(?:An?|The|Any) /;

/**
 * Rewrites the first paragraph of a section when it leaves its subject to the heading. Under "Insulin",
 * "It lowers glucose" becomes "Insulin lowers glucose", and "A hormone that…" becomes a glossary entry.
 */
export function supplyHeadingAsSubject(block: ParagraphBlock, heading: string): ParagraphBlock {
  if (block.label !== undefined || isAspectTitle(heading) || !isNounPhrase(heading)) return block;
  const [sentence = ''] = splitSentences(block.text);
  if (OPENING_PRONOUN.test(sentence) && dependsOnContext(sentence)) {
    return { ...block, text: heading + block.text.replace(OPENING_PRONOUN, '') };
  }
  const isPhrase = OPENING_ARTICLE.test(sentence) ? !isSentence(sentence) : isFragment(sentence);
  if (isPhrase && sentence.endsWith('.')) {
    return { ...block, label: heading, text: `${heading}: ${block.text}` };
  }
  return block;
}
