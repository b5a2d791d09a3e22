import type { Clause } from '../language/parseClause.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { countWords } from '../language/words.ts';

const MAX_SUBJECT_WORD_COUNT = 10;
const PARENTHETICAL = / ?\([^()]*\)/g;
const COMPLEX_SUBJECT_WORDS = createWordSet(
  ', ; : no none neither not only few there we i it they that which who what whether if when some many other',
);
const PERFECT_PREDICATE = /^(?:not |\w+ly |also )?(?:been|\w+ed)\b/;
const ADDITIVE_ADVERB = /\b(?:also|then|therefore|thus) /;

export function removeParentheticals(text: string): string {
  return text.replace(PARENTHETICAL, '');
}

/** Returns the subject as a question can repeat it, or undefined when it is too long, vague or negative. */
export function getSimpleSubject({ subject, subjectTokens }: Clause): string | undefined {
  const text = removeParentheticals(subject);
  const isSimple =
    text !== '' &&
    countWords(text) <= MAX_SUBJECT_WORD_COUNT &&
    subjectTokens.every(
      (token) => token.pos !== 'AUX' && !COMPLEX_SUBJECT_WORDS.has(token.text.toLowerCase()),
    );
  return isSimple ? decapitalizeSentence(text) : undefined;
}

/** Puts a clause into question order, with `predicate` in place of its own: "does warfarin block…". */
export function invertClause(clause: Clause, predicate: string): string | undefined {
  const words = clause.subject === '' ? invertInstruction(clause) : invertStatement(clause);
  return words && [...words, predicate].filter(Boolean).join(' ').replace(ADDITIVE_ADVERB, '');
}

function invertInstruction({ verb, adverbs, predicate }: Clause): string[] | undefined {
  if (verb.lemma === 'do') return predicate.startsWith('not ') ? ['should you'] : undefined;
  return ['should you', adverbs.toLowerCase(), verb.text.toLowerCase()];
}

function invertStatement(clause: Clause): string[] | undefined {
  const { verb, adverbs, predicate } = clause;
  const subject = getSimpleSubject(clause);
  if (!subject || /^n['’]t/.test(predicate) || /^['’]/.test(verb.text)) return undefined;
  const isAuxiliary = verb.lemma === 'have' ? PERFECT_PREDICATE.test(predicate) : verb.pos === 'AUX';
  if (isAuxiliary) return [verb.text, subject, adverbs];
  return [chooseDoForm(verb.text, verb.lemma), subject, adverbs, verb.lemma];
}

function chooseDoForm(verb: string, lemma: string): string {
  if (verb === lemma) return 'do';
  return verb.endsWith('s') ? 'does' : 'did';
}
