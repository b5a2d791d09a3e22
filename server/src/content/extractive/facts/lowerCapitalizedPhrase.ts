import { cleanHeading } from '../../partition/cleanHeading.ts';
import { isCommonWord } from '../language/tagTokens.ts';

const CAPITALIZED_PHRASE = /^(?=.*\p{Lu}{6})[\p{Lu}—-]+(?: [\p{Lu}—-]+)+$/u;

/** Rewrites a label or cell such as "RISK RESPONSE" in title case, and leaves acronyms such as "IV PRN" alone. */
export function lowerCapitalizedPhrase(text: string): string {
  return CAPITALIZED_PHRASE.test(text)
    ? cleanHeading(text, (word) => !isCommonWord(word.toLowerCase()))
    : text;
}
