import { tagTokens, type Token } from './tagTokens.ts';
import { AMBIGUOUS_VERBS, createWordSet, IMPERATIVE_VERBS } from './vocabulary.ts';

/** The main clause of a sentence. The token lists leave parentheticals out. */
export interface Clause {
  /** A phrase or condition before the subject, such as "If the pulse is slow"; empty when there is none. */
  opener: string;
  /** Empty for an instruction. */
  subject: string;
  subjectTokens: readonly Token[];
  /** The finite verb: "must" in "must be reported". */
  verb: Token;
  /** Adverbs between the subject and the verb, such as "never" or "usually". */
  adverbs: string;
  /** Everything after the verb. */
  predicate: string;
  predicateTokens: readonly Token[];
}

const NOUN_TAGS = createWordSet('NOUN PROPN');
const OPENER_TAGS = createWordSet('SCONJ ADP ADV PART');
const NON_SUBJECT_TAGS = createWordSet('SCONJ ADP PART CCONJ AUX');
const NOMINAL_MODIFIER_TAGS = createWordSet('DET ADP PART CCONJ');
const SUBORDINATORS = createWordSet('that which who whose where when if because while unless whether');
const NON_FINITE_FORM = /^(?:be|been|\w{2,}ing|given|taken|known|shown|written|chosen|driven|done|seen)$/i;
const PLURAL_NOUN = /(?:[^sui]s|data|people|children|women|personnel)$/;

/** Returns undefined for a fragment that has no main verb. */
export function parseClause(sentence: string): Clause | undefined {
  const tokens = removeParentheticals(tagTokens(sentence));
  for (const startIndex of findClauseStarts(tokens)) {
    const clauseTokens = tokens.slice(startIndex);
    const verbIndex = findImperativeVerb(clauseTokens) ?? findFiniteVerb(clauseTokens);
    const verb = verbIndex === undefined ? undefined : clauseTokens[verbIndex];
    if (!verb) continue;
    const leadingTokens = clauseTokens.slice(0, verbIndex);
    const subjectTokens = leadingTokens.slice(0, leadingTokens.findLastIndex(({ pos }) => pos !== 'ADV') + 1);
    if (startIndex > 0 && subjectTokens.some(({ text }) => text === ',')) continue;
    const adverbStart = (leadingTokens[subjectTokens.length] ?? verb).start;
    return {
      opener: sentence.slice(0, tokens[startIndex - 1]?.start ?? 0),
      subject: sentence.slice(subjectTokens[0]?.start ?? adverbStart, adverbStart).trim(),
      subjectTokens,
      verb,
      adverbs: sentence.slice(adverbStart, verb.start).trim(),
      predicate: sentence.slice(verb.end).trim(),
      predicateTokens: clauseTokens.slice(leadingTokens.length + 1),
    };
  }
  return undefined;
}

export function isPluralNoun(word: string): boolean {
  return PLURAL_NOUN.test(word);
}

function removeParentheticals(tokens: readonly Token[]): Token[] {
  let depth = 0;
  return tokens.filter(({ text }) => {
    if (text === '(') depth++;
    const isOutside = depth === 0;
    if (text === ')' && depth > 0) depth--;
    return isOutside;
  });
}

/** After an opener, the main clause may start at any comma. */
function findClauseStarts(tokens: Token[]): number[] {
  const [first] = tokens;
  if (!first || findImperativeVerb(tokens) !== undefined) return [0];
  const afterCommas = tokens.flatMap(({ text }, index) => (text === ',' ? [index + 1] : []));
  if (SUBORDINATORS.has(first.lemma)) return afterCommas;
  return OPENER_TAGS.has(first.pos) ? [...afterCommas, 0] : [0];
}

function findImperativeVerb(tokens: Token[]): number | undefined {
  const index = tokens[0]?.pos === 'ADV' && !SUBORDINATORS.has(tokens[0].lemma) ? 1 : 0;
  const [verb, next] = tokens.slice(index);
  if (!verb || !next || !IMPERATIVE_VERBS.has(verb.text.toLowerCase())) return undefined;
  if (next.lemma === 'of' || ['-', ':', ';'].includes(next.text)) return undefined;
  // In "Test results are confidential" the first word modifies the subject.
  const afterNouns = tokens.slice(index + 1).find(({ pos }) => !NOUN_TAGS.has(pos));
  const isSubject = afterNouns && isVerbForm(afterNouns) && !afterNouns.text.endsWith('ed');
  return isSubject ? undefined : index;
}

/** Each subordinate clause inside the subject takes one verb for itself. */
function findFiniteVerb(tokens: Token[]): number | undefined {
  if (NON_SUBJECT_TAGS.has(tokens[0]?.pos ?? '')) return undefined;
  let openClauseCount = 0;
  for (const [index, token] of tokens.entries()) {
    if (token.text === ':' || token.text === ';') return undefined;
    if (index > 0 && SUBORDINATORS.has(token.lemma)) openClauseCount++;
    if (!isFiniteVerb(tokens, index)) continue;
    if (openClauseCount === 0) return index;
    openClauseCount--;
  }
  return undefined;
}

function isFiniteVerb(tokens: Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || (!isVerbForm(token) && !AMBIGUOUS_VERBS.has(token.text.replace(/s$/, '')))) return false;
  const previous = tokens.slice(0, index).findLast(({ pos }) => pos !== 'ADV');
  if (!previous || previous.text === '-' || next?.text === '-') return false;
  if (!isVerbForm(token)) return isMistaggedVerb(previous, token, next);
  if (previous.pos === 'AUX' || previous.pos === 'PART' || previous.pos === 'CCONJ') return false;
  if (token.pos === 'AUX') return true;
  if (index > 1 && NOMINAL_MODIFIER_TAGS.has(previous.pos)) return false;
  return next?.pos !== 'AUX' && !isParticiple(tokens, index);
}

function isVerbForm({ pos, text }: Token): boolean {
  return (pos === 'VERB' || pos === 'AUX') && !NON_FINITE_FORM.test(text);
}

function isMistaggedVerb(previous: Token, token: Token, next: Token | undefined): boolean {
  if (!next || !NOUN_TAGS.has(previous.pos) || next.lemma === 'of') return false;
  const agreesWithSubject = isPluralNoun(previous.text) !== token.text.endsWith('s');
  return agreesWithSubject && !['AUX', 'VERB', 'PUNCT', 'CCONJ', 'PRON'].includes(next.pos);
}

/** In "Data stored on tape is encrypted", "stored" is not the main verb. */
function isParticiple(tokens: Token[], index: number): boolean {
  const [previous, token, ...following] = tokens.slice(index - 1);
  if (!token || token.text === token.lemma || token.text.endsWith('s')) return false;
  if (previous?.pos === 'DET') return true;
  const boundary = following.find(
    (candidate) =>
      SUBORDINATORS.has(candidate.lemma) || [',', ';'].includes(candidate.text) || isPresentTense(candidate),
  );
  return boundary !== undefined && isPresentTense(boundary);
}

function isPresentTense(token: Token): boolean {
  return isVerbForm(token) && token.text !== 'was' && (token.pos === 'AUX' || token.text.endsWith('s'));
}
