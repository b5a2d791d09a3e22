import type { Token } from './tagTokens.ts';
import {
  AMBIGUOUS_VERBS,
  createWordSet,
  IMPERATIVE_VERBS,
  isPluralNoun,
  NOUN_TAGS,
  SUBORDINATORS,
} from './vocabulary.ts';

const NON_SUBJECT_TAGS = createWordSet('SCONJ ADP PART CCONJ AUX');
const TAGS_BEFORE_NON_FINITE_VERB = createWordSet('AUX PART CCONJ');
const TAGS_BEFORE_MODIFIER = createWordSet('DET ADP');
const TAGS_AFTER_NOUN = createWordSet('AUX VERB PUNCT CCONJ PRON');
const WORDS_AFTER_NOUN = createWordSet('of - ; case cases');
const OBJECT_START_TAGS = createWordSet('DET PRON NOUN PROPN ADJ NUM SCONJ');
const CLAUSE_SUBJECT_WORDS = createWordSet('a an the it you we they');
const ARTICLES = createWordSet('a an the these');
const COMMAND_ADVERBS = createWordSet('always never');
const UNMARKED_PLURAL = /^(?:[A-Z]{2,}|\w+(?:ia|a|i)|staff|men|both|many|some|most)$/;
const NON_FINITE_FORM =
  /^(?:be|been|\w{2,}ing|given|taken|known|shown|written|chosen|driven|done|seen|based)$/i;
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}/u;
const YEAR = /^(?:1\d|20)\d\ds?$/;
const PERSONAL_SUBJECT = /^(?:\p{Lu}\p{Ll}+|we|he|she|they)$/u;

export function findImperativeVerb(tokens: Token[]): number | undefined {
  const index = tokens[0]?.pos === 'ADV' && !SUBORDINATORS.has(tokens[0].lemma) ? 1 : 0;
  const [verb, next] = [tokens[index], tokens[index + 1]];
  if (!verb || !next || !IMPERATIVE_VERBS.has(verb.text.toLowerCase())) return undefined;
  if (WORDS_AFTER_NOUN.has(next.text.toLowerCase())) return undefined;
  if (COMMAND_ADVERBS.has(tokens[0]?.lemma ?? '')) return index;
  // In "Test results are confidential" and "Use cases: backups" the first word is part of a noun phrase.
  const afterNouns = tokens.slice(index + 1).find(({ pos }) => !NOUN_TAGS.has(pos));
  const isNounPhrase =
    afterNouns && (afterNouns.text === ':' || (isVerbForm(afterNouns) && !isPastForm(afterNouns)));
  return isNounPhrase ? undefined : index;
}

/** Each subordinate clause inside the subject takes one verb for itself. */
export function findFiniteVerb(tokens: Token[]): number | undefined {
  if (NON_SUBJECT_TAGS.has(tokens[0]?.pos ?? '')) return undefined;
  let openClauseCount = 0;
  for (const [index, token] of tokens.entries()) {
    if (token.text === ':' || token.text === ';') return undefined;
    if (opensClause(token, tokens[index - 1])) openClauseCount++;
    if (!isFiniteVerb(tokens, index)) continue;
    if (openClauseCount === 0) return index;
    openClauseCount--;
  }
  return undefined;
}

/** A weaker test than findFiniteVerb: false only when no token can be a finite verb at all. */
export function mayHaveVerb(tokens: readonly Token[]): boolean {
  return tokens.some((token, index) => {
    const previous = tokens[index - 1];
    const isNominal = token.pos === 'NOUN' || token.pos === 'ADJ';
    return (
      isVerbForm(token) ||
      (isNominal && previous && isMistaggedVerb(previous, token, tokens.slice(index + 1)))
    );
  });
}

export function isPastForm({ pos, text, lemma }: Token): boolean {
  if (pos === 'AUX') return ['was', 'were', 'had', 'did'].includes(text);
  return pos === 'VERB' && text.toLowerCase() !== lemma && !text.endsWith('s');
}

/** A relative clause may omit its "that": "the time it takes". */
function opensClause(token: Token, previous: Token | undefined): boolean {
  if (!previous) return false;
  return SUBORDINATORS.has(token.lemma) || (previous.pos === 'NOUN' && CLAUSE_SUBJECT_WORDS.has(token.text));
}

function isFiniteVerb(tokens: Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || !(isVerbForm(token) || canBeVerb(token, next))) return false;
  const previous = findPreviousWord(tokens, index);
  if (!previous || previous.text === '-' || next?.text === '-') return false;
  if (!isVerbForm(token)) return isMistaggedVerb(previous, token, tokens.slice(index + 1));
  if (TAGS_BEFORE_NON_FINITE_VERB.has(previous.pos)) return false;
  if (token.pos === 'AUX') return true;
  if (endsCompoundNoun(tokens, index)) return false;
  if (index > 1 && (TAGS_BEFORE_MODIFIER.has(previous.pos) || previous.text === 'for')) return false;
  if (token.text === token.lemma && !tokens.slice(0, index).some(isPluralMarker)) return false;
  // In "training needs vary…" the first of two verb forms is a noun.
  const isFollowedByVerb =
    next?.pos === 'AUX' ||
    (next?.pos === 'VERB' &&
      next.text === next.lemma &&
      AMBIGUOUS_VERBS.has(token.text) &&
      token.lemma !== 'help');
  return !isFollowedByVerb && !(isPastForm(token) && isParticiple(tokens, index));
}

/** The tagger reads the last word of "Object Lock" and "data transfer" as a verb. */
function endsCompoundNoun(tokens: Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || OBJECT_START_TAGS.has(next?.pos ?? '')) return false;
  if ((!next || next.text === '.') && CAPITALIZED_WORD.test(token.text)) return true;
  return previous?.text.toLowerCase() === 'data' && token.text === token.lemma && tokens[0]?.pos !== 'DET';
}

/** A noun or adjective never directly precedes an article, so in "the sponsor signs the charter" it is a verb. */
function canBeVerb({ text, lemma, pos }: Token, next: Token | undefined): boolean {
  if (pos !== 'NOUN' && pos !== 'ADJ') return false;
  return AMBIGUOUS_VERBS.has(text) || IMPERATIVE_VERBS.has(lemma) || ARTICLES.has(next?.text ?? '');
}

function findPreviousWord(tokens: Token[], index: number): Token | undefined {
  return tokens.slice(0, index).findLast(({ pos }) => pos !== 'ADV');
}

function isPluralMarker({ text, pos }: Token): boolean {
  return pos === 'PRON' || pos === 'CCONJ' || isPluralNoun(text) || UNMARKED_PLURAL.test(text);
}

function isVerbForm({ pos, text }: Token): boolean {
  return (pos === 'VERB' || pos === 'AUX') && !NON_FINITE_FORM.test(text);
}

/** "Warfarin blocks vitamin K": a word that can be a verb, agrees with the noun before it and has no rival. */
function isMistaggedVerb(previous: Token, token: Token, following: Token[]): boolean {
  const [next] = following;
  if (!next || next.lemma === 'of' || TAGS_AFTER_NOUN.has(next.pos)) return false;
  // A subject can end in an adjective: "An estate in common passes a share…".
  const endsSubject = NOUN_TAGS.has(previous.pos) || (previous.pos === 'ADJ' && ARTICLES.has(next.text));
  if (!endsSubject) return false;
  const agreesWithSubject = isPluralNoun(previous.text) !== token.text.endsWith('s');
  return agreesWithSubject && !hasVerbInSameClause(following);
}

/** "Data stored on tape is encrypted" and "A device designed to block noise" have no past tense. */
function isParticiple(tokens: Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (previous?.pos === 'DET' || hasVerbInSameClause(tokens.slice(index + 1))) return true;
  const hasPersonalSubject = previous?.pos !== 'NOUN' && PERSONAL_SUBJECT.test(previous?.text ?? '');
  const isNarrative = hasPersonalSubject || tokens.some(({ text }) => YEAR.test(text));
  const hasObject = OBJECT_START_TAGS.has(next?.pos ?? '') && next?.text !== 'for';
  return next?.text === 'by' || !(isNarrative || hasObject);
}

function hasVerbInSameClause(tokens: Token[]): boolean {
  const isClearVerb = (token: Token): boolean =>
    isVerbForm(token) && (token.pos === 'AUX' || token.text.endsWith('s'));
  const verbIndex = tokens.findIndex(isClearVerb);
  if (verbIndex === -1 || findPreviousWord(tokens, verbIndex)?.pos === 'CCONJ') return false;
  return !tokens
    .slice(0, verbIndex)
    .some(({ lemma }) => SUBORDINATORS.has(lemma) || lemma === ',' || lemma === ';');
}
