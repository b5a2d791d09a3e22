import { isPastForm } from '../language/findMainVerb.ts';
import type { Clause } from '../language/parseClause.ts';
import { decapitalizeSentence, type Token } from '../language/tagTokens.ts';
import { createWordSet, NOUN_TAGS } from '../language/vocabulary.ts';
import { countWords, removeParentheticals, trimPunctuation } from '../language/words.ts';

const MAX_SUBJECT_WORD_COUNT = 10;
const UNASKABLE_SUBJECT_WORDS = createWordSet(
  ', ; : " “ = no none neither not only few there elsewhere we i it they this these which what whether if when some many much even other following additional % — –',
);
const PERFECT_PREDICATE = /^(?:not |\w+ly |also )?(?:been|become|\w+(?:ed|wn))\b/;
const CONTRACTION = /^n?['’]/;
const CONNECTIVE_ADVERB = /\b(?:also|then|therefore|thus) /;
const CLAUSE_BOUNDARY =
  /[;:—–]| - |,? (?:because|but|whereas|although|so that)\b|, (?:so|as|while|since|which|who|where|with|including|such as|especially|\w+ing)\b|,? (?:and|or),? (?:is|are|was|were|has|have|can|cannot|may|must|should|will|then)\b/;
const AGENT_NOUNS = createWordSet(`
  administrator agency analyst applicant architect assessor auditor buyer client clinician controller court custodian
  customer doctor driver employee employer facility handler holder licensee manager manufacturer nurse officer official
  operator organization owner patient people person personnel physician pic pilot prescriber processor provider responder
  seller staff steward student taxpayer team user worker you
`);

/** Returns the subject as a question can repeat it, or undefined when it is too long, vague or negative. */
export function getSimpleSubject({ opener, subject, subjectTokens }: Clause): string | undefined {
  const text = removeParentheticals(subject);
  const isSimple =
    countWords(text) <= MAX_SUBJECT_WORD_COUNT &&
    !text.includes(':') &&
    subjectTokens.some(({ pos, lemma }) => NOUN_TAGS.has(pos) || lemma === 'you') &&
    subjectTokens.every(
      (token) => token.pos !== 'AUX' && !UNASKABLE_SUBJECT_WORDS.has(token.text.toLowerCase()),
    );
  if (!isSimple) return undefined;
  return opener === '' ? decapitalizeSentence(text) : text;
}

/** Returns the first noun that modifies no other: "client" in "a new client with diabetes". */
export function findHeadNoun(tokens: readonly Token[]): Token | undefined {
  return tokens.find(({ pos }, index) => {
    const next = tokens[index + 1];
    const isModifier = NOUN_TAGS.has(next?.pos ?? '') || next?.pos === 'PART' || next?.text === '-';
    return (pos === 'PRON' || NOUN_TAGS.has(pos)) && !isModifier;
  });
}

/** True when the subject is a person or body that can act. */
export function hasAgentSubject({ subjectTokens }: Clause): boolean {
  return AGENT_NOUNS.has(findHeadNoun(subjectTokens)?.lemma ?? '');
}

/** Returns `text` up to its first added clause or remark, without parentheticals. */
export function takeFirstClause(text: string): string {
  const [firstClause = ''] = removeParentheticals(text).split(CLAUSE_BOUNDARY, 1);
  return trimPunctuation(firstClause).trim();
}

/** The lemma of a verb that was tagged as an adjective is wrong: "low" for "lower". */
export function getBaseForm({ pos, text, lemma }: Token): string {
  return pos === 'ADJ' ? text.toLowerCase() : lemma;
}

export function chooseDoForm(verb: Token): string {
  if (isPastForm(verb)) return 'did';
  return verb.text === getBaseForm(verb) ? 'do' : 'does';
}

/** Puts a clause into question order, with `predicate` in place of its own: "does warfarin block…". */
export function invertClause(clause: Clause, predicate: string): string | undefined {
  const words = clause.subject === '' ? invertInstruction(clause) : invertStatement(clause);
  return words && [...words, predicate].filter(Boolean).join(' ').replace(CONNECTIVE_ADVERB, '');
}

function invertInstruction({ verb, adverbs, predicate }: Clause): string[] | undefined {
  if (verb.lemma === 'do') return predicate.startsWith('not ') ? ['should you'] : undefined;
  return ['should you', adverbs.toLowerCase(), verb.text.toLowerCase()];
}

function invertStatement(clause: Clause): string[] | undefined {
  const { verb, adverbs, predicate } = clause;
  const subject = getSimpleSubject(clause);
  const isCapitalized = verb.text !== verb.text.toLowerCase();
  if (!subject || isCapitalized || CONTRACTION.test(predicate) || CONTRACTION.test(verb.text))
    return undefined;
  const isAuxiliary = verb.lemma === 'have' ? PERFECT_PREDICATE.test(predicate) : verb.pos === 'AUX';
  if (isAuxiliary) return [verb.text, subject, adverbs];
  return [chooseDoForm(verb), subject, adverbs, getBaseForm(verb)];
}
