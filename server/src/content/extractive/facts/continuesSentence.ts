import { isAspectTitle } from '../../partition/titleText.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { parseClause } from '../language/parseClause.ts';
import { isInstruction, isPassivePredicate, isPredicate } from '../language/phraseShape.ts';
import { QUANTITY } from '../language/vocabulary.ts';
import { countWords, matchesAny } from '../language/words.ts';
import { removeResolvedDemonstratives } from './dependsOnContext.ts';

const MAX_FOLLOW_UP_WORD_COUNT = 12;
const MAY_HAVE_DEFINITE_SUBJECT = /\bThe |\bof the /;
const BARE_DEFINITE_NOUN = /(?<=^The |\bof the )\p{Ll}+$/u;
/** The parser takes some past forms for participles, and then finds no clause. */
const SUBJECT_OF_PAST_VERB = /^The \p{Ll}+(?= \p{Ll}+ed (?:to|in|the|an?) )/u;
/** Each leaves out what it compares with or belongs to: at risk of what, other than what. */
const ELLIPSES = [
  /\bat (?:the )?(?:\w+ )?risk\b(?! (?:of|for|from)\b)/,
  /^(?:Other|Additional|Further|Similar|Later|Subsequent|Each) (?!than\b|of\b)/,
  /\b(?:as well|too|instead)\.$|\b(?:is|are) (?:one|another) (?:counter)?(?:example|exception)[.;,]/,
  /^.{0,40}\bthe (?:situation|problem|issue|process|approach|study|trial)(?:,| (?:is|was|can|will|would)\b)/i,
  /^(?:Some|Most|Many|Several) cases (?!of\b)/,
  /^(?:Even if|In reality|Regardless|Many of the|Both types|More recently)\b|^(?:\S+ ){1,3}(?:ha(?:s|ve) since|was chosen for) /,
  /, (?:however|therefore|though),/,
];
const MODIFIED_DEFINITE_SUBJECT = /^The (\p{Ll}+) (\p{Ll}+) (?!of\b)/u;
const BACKWARD_PHRASE = /\bsuch an? |\bthis (?:kind|type|sort) of |\bthe (?:latter|former)\b/;
const DEMONSTRATIVE_NOUN = /\b(?:this|these) (\p{L}{4,})/u;
const RECOMMENDATION = /\b(?:is|are|be) (?:not )?(?:recommended|required|needed|advised|indicated)\.?$/;
const FIRST_WORDS = /^(\w+(?: \w+){0,2}?) (?:included?|is|are|may|can)\b/;
const CONDITION_OPENING = /^(?:If|When|Unless) /;
const OBLIGATION = /\b(?:must|shall|should|may not)\b/;
const FINITE_OPENING = /^(?:Is|Can|Cannot|Does|Has) \p{Ll}/u;

/** Returns "notice" for "The notice states the reason": a subject that does not say which one is meant. */
export function findBareDefiniteSubject(sentence: string): string | undefined {
  if (!MAY_HAVE_DEFINITE_SUBJECT.test(sentence)) return undefined;
  const subject = parseClause(sentence)?.subject ?? SUBJECT_OF_PAST_VERB.exec(sentence)?.[0] ?? '';
  return BARE_DEFINITE_NOUN.exec(subject)?.[0];
}

/** True when `sentence` has no pronoun or connective, and yet leaves part of its meaning to `previousText`. */
export function continuesSentence(sentence: string, previousText: string): boolean {
  if (matchesAny(ELLIPSES, sentence) || isFollowUp(sentence) || omitsSubject(sentence)) return true;
  return (
    sharesCondition(sentence, previousText) ||
    repeatsNounOf(sentence, previousText) ||
    hasBackwardPhrase(sentence) ||
    hasSubjectFrom(sentence, previousText) ||
    resumesNounPhrase(sentence, previousText)
  );
}

/** True when `sentence` is pointless without `droppedText`. An obligation or a quantity is worth hearing even so. */
export function needsDroppedText(sentence: string, droppedText: string): boolean {
  if (sharesCondition(sentence, droppedText)) return true;
  if (OBLIGATION.test(sentence) || QUANTITY.test(sentence)) return false;
  return omitsSubject(sentence) || hasBackwardPhrase(sentence) || hasSubjectFrom(sentence, droppedText);
}

/** In "If it leaks, close the valve. Call the utility." the condition governs both instructions. */
function sharesCondition(sentence: string, previousText: string): boolean {
  if (!CONDITION_OPENING.test(previousText)) return false;
  const clause = parseClause(sentence);
  return clause?.subject === '' && clause.opener === '';
}

/** Notes leave out a subject that they have just named: "Can be spread by email." */
function omitsSubject(sentence: string): boolean {
  if (FINITE_OPENING.test(sentence)) return true;
  return (isPredicate(sentence) || isPassivePredicate(sentence)) && parseClause(sentence) === undefined;
}

/** "Dialysis is recommended" and "Symptoms include thirst" do not say when, or of what. */
function isFollowUp(sentence: string): boolean {
  if (isAspectTitle(FIRST_WORDS.exec(sentence)?.[1] ?? '')) return true;
  return (
    countWords(sentence) <= MAX_FOLLOW_UP_WORD_COUNT &&
    (RECOMMENDATION.test(sentence) || isInstruction(sentence))
  );
}

/** True for "…and apply these rules" after text about rules. */
function repeatsNounOf(sentence: string, previousText: string): boolean {
  const noun = DEMONSTRATIVE_NOUN.exec(sentence)?.[1];
  return noun !== undefined && previousText.includes(noun);
}

function hasBackwardPhrase(sentence: string): boolean {
  return BACKWARD_PHRASE.test(sentence) && BACKWARD_PHRASE.test(removeResolvedDemonstratives(sentence));
}

/** True for "The notice…" after text that introduces "a notice". */
function hasSubjectFrom(sentence: string, previousText: string): boolean {
  const noun = findBareDefiniteSubject(sentence);
  if (noun === undefined || !mentionsTopic(previousText, noun)) return false;
  const previous = previousText.toLowerCase();
  return (
    !previous.includes(`the ${noun}`) ||
    ['a', 'an'].some((article) => previous.includes(` ${article} ${noun} `))
  );
}

/** True for "The lower dose…" after "a lower dose", and for "The revised plan…" after text about revising. */
function resumesNounPhrase(sentence: string, previousText: string): boolean {
  const [, modifier, noun] = MODIFIED_DEFINITE_SUBJECT.exec(sentence) ?? [];
  if (modifier === undefined) return false;
  if (modifier.endsWith('ed')) return mentionsTopic(previousText, modifier);
  return ['a', 'an'].some((article) => previousText.includes(` ${article} ${modifier} ${noun}`));
}
