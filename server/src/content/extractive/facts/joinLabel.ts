import { isTitleCase } from '../../../extraction/prose/sentences.ts';
import { isAspectTitle } from '../../partition/titleText.ts';
import { isNounPhrase, isPredicate, isSentence } from '../language/phraseShape.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { isPluralNoun } from '../language/vocabulary.ts';
import { removeParentheticals } from '../language/words.ts';

const ACRONYM = /^\p{Lu}\p{Ll}?\p{Lu}{1,7}$/u;
const WORD_INITIAL = /\b\p{L}/gu;
const DEFINITE_ARTICLE = /^the /i;

/** Words a label and its phrase as a sentence where that is safe, and otherwise keeps the colon. */
export function joinLabel(label: string, phrase: string): string {
  if (isExpansion(label, phrase)) return `${label} stands for ${phrase}`;
  const continuation = decapitalizeSentence(phrase);
  const isSingularTerm =
    isNounPhrase(label) && !isAspectTitle(label) && !isPluralNoun(removeParentheticals(label));
  if (isSingularTerm && isPredicate(phrase)) return `${label} ${continuation}`;
  if (isSingularTerm && DEFINITE_ARTICLE.test(phrase) && !isSentence(phrase))
    return `${label} is ${continuation}`;
  return `${label}: ${continuation}`;
}

/** True when the letters of `acronym` occur in order among the initials of a title-case `phrase`. */
function isExpansion(acronym: string, phrase: string): boolean {
  if (!ACRONYM.test(acronym) || !isTitleCase(phrase)) return false;
  const initials = phrase.match(WORD_INITIAL)?.join('') ?? '';
  return new RegExp(`^${[...acronym].join('.{0,2}')}$`, 'i').test(initials);
}
