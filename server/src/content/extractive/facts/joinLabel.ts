import { takeWhile } from 'es-toolkit';
import { isTitleCase } from '../../../extraction/prose/sentences.ts';
import { isAspectTitle } from '../../partition/titleText.ts';
import { isPastForm } from '../language/findMainVerb.ts';
import { isNounPhrase, isPredicate, isSentence } from '../language/phraseShape.ts';
import { decapitalizeSentence, tagTokens } from '../language/tagTokens.ts';
import { isPluralNoun, SUBORDINATORS } from '../language/vocabulary.ts';
import { removeParentheticals } from '../language/words.ts';

const ACRONYM = /^\p{Lu}\p{Ll}?\p{Lu}{1,7}$/u;
const WORD_INITIAL = /\b\p{L}/gu;
// A role needs an article of its own, which "Scribe is the person who…" would lack.
const DEFINITE_ARTICLE = /^the (?!person|individual|official|entity)/i;
/** The tagger reads "the FDA addresses safety" as one compound noun. */
const NAMED_AGENT = /^[Tt]he \p{Lu}+ \p{Ll}+s (?!of|for|that|in)/u;

/** Words a label and its phrase as a sentence where that is safe, and otherwise keeps the colon. */
export function joinLabel(label: string, phrase: string): string {
  if (isExpansion(label, phrase)) return `${label} stands for ${phrase}`;
  const continuation = decapitalizeSentence(phrase);
  const isSingularTerm =
    isNounPhrase(label) && !isAspectTitle(label) && !isPluralNoun(removeParentheticals(label));
  if (isSingularTerm && isPredicate(phrase)) return `${label} ${continuation}`;
  if (isSingularTerm && isDefiniteDescription(phrase)) return `${label} is ${continuation}`;
  return `${label}: ${continuation}`;
}

/** A past form may be the main verb of a sentence that the parser missed, so it rules the phrase out. */
function isDefiniteDescription(phrase: string): boolean {
  const mainTokens = takeWhile([...tagTokens(phrase)], ({ lemma }) => !SUBORDINATORS.has(lemma));
  return (
    DEFINITE_ARTICLE.test(phrase) &&
    !NAMED_AGENT.test(phrase) &&
    !isSentence(phrase) &&
    !mainTokens.some((token, index) => isPastForm(token) && mainTokens[index - 1]?.pos !== 'DET')
  );
}

/** True when the letters of `acronym` occur in order among the initials of a title-case `phrase`. */
function isExpansion(acronym: string, phrase: string): boolean {
  if (!ACRONYM.test(acronym) || !isTitleCase(phrase)) return false;
  const initials = phrase.match(WORD_INITIAL)?.join('') ?? '';
  return new RegExp(`^${[...acronym].join('.{0,2}')}$`, 'i').test(initials);
}
