import { takeWhile } from 'es-toolkit';
import { isTitleCase } from '../../../extraction/prose/sentences.ts';
import { isPastForm } from '../language/findMainVerb.ts';
import { isSentence } from '../language/phraseShape.ts';
import { decapitalizeSentence, tagTokens } from '../language/tagTokens.ts';
import { isPluralNoun, SUBORDINATORS } from '../language/vocabulary.ts';
import { attachPredicates, isSingularSubject } from './attachPredicates.ts';

const ACRONYM = /^\p{Lu}\p{Ll}?\p{Lu}{1,7}$/u;
const WORD_INITIAL = /\b\p{L}/gu;
const EXPANSION_END = /[;,] | [-–—] /;
// A role needs an article of its own, which "Scribe is the person who…" would lack.
const DEFINITE_ARTICLE = /^the (?!person|individual|official|entity)/i;
/** The tagger reads "the FDA addresses safety" and "the attacker captures packets" as one compound noun. */
const HIDDEN_VERB = /^[Tt]he (?:\p{Lu}+|\p{Ll}+[eo]r) \p{Ll}+s (?!of|for|that|in)/u;
/** "Stroke: loss of speech" names an effect, so only a noun that says what kind of thing a term is counts. */
const GENUS_OPENING =
  /^(?:(?:(?:in)?ability|tendency) to|(?:act|process|practice|study|amount|number|percentage|probability|ratio|movement|removal) of|difference between) (?![\d$])/i;
const SPECIES_OPENING = /^(?:form|type|kind|method|measure) of /i;
/** Such a noun needs no article, whereas "Botnet is a network" would lack one. */
const UNCOUNTABLE_TERM = /(?:[a-z]{3}ing|ware|ity|ism|[eo]sis|emia|itis)$|^\p{Lu}{2,}(?: \(.*\))?$/u;
const LINKING_VERB = /^(?:is|are) (?!.*\?)/i;
const PLURAL_VERB = /^(?:include|consist of|refer to) /i;
const INDEFINITE_ARTICLE = /^an? /i;

/** Words a label and its phrase as a sentence where that is safe, and otherwise keeps the colon. */
export function joinLabel(label: string, phrase: string): string {
  const [opening = ''] = phrase.split(EXPANSION_END);
  if (isExpansion(label, phrase) || isExpansion(label, opening)) return `${label} stands for ${phrase}`;
  if (LINKING_VERB.test(phrase) || (PLURAL_VERB.test(phrase) && isPluralNoun(label)))
    return `${label} ${decapitalizeSentence(phrase)}`;
  const complement = wordComplement(label, phrase);
  if (complement !== undefined && isSingularSubject(label)) return `${label} is ${complement}`;
  return attachPredicates(label, [phrase]) ?? `${label}: ${decapitalizeSentence(phrase)}`;
}

/** Returns `phrase` as the words after "is", or undefined when it may not say what `label` is. */
function wordComplement(label: string, phrase: string): string | undefined {
  const complement = decapitalizeSentence(phrase);
  if (GENUS_OPENING.test(phrase)) return isSentence(phrase) ? undefined : `the ${complement}`;
  if (SPECIES_OPENING.test(phrase)) return isSentence(phrase) ? undefined : `a ${complement}`;
  const hasArticle = INDEFINITE_ARTICLE.test(phrase)
    ? UNCOUNTABLE_TERM.test(label)
    : DEFINITE_ARTICLE.test(phrase);
  return hasArticle && lacksMainVerb(phrase) ? complement : undefined;
}

/** A past form may be the main verb of a sentence that the parser missed, so it rules the phrase out. */
function lacksMainVerb(phrase: string): boolean {
  const mainTokens = takeWhile([...tagTokens(phrase)], ({ lemma }) => !SUBORDINATORS.has(lemma));
  return (
    !HIDDEN_VERB.test(phrase) &&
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
