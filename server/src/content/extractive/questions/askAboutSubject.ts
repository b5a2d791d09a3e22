import type { Clause } from '../language/parseClause.ts';
import { MODAL_VERBS } from '../language/vocabulary.ts';
import { countWords } from '../language/words.ts';
import { removeArticle } from '../terms/articles.ts';
import { getBaseForm, getSimpleSubject, hasAgentSubject, takeFirstClause } from './clauseText.ts';
import type { Wording } from './types.ts';

const MIN_PREDICATE_WORD_COUNT = 2;
const MAX_PREDICATE_WORD_COUNT = 15;
const MAX_SUBJECT_WORD_COUNT = 6;
/** The subject of these is a thing, so "What" is the right word whatever the noun. */
const EFFECT =
  /^(?:activate|affect|block|cause|convert|decrease|increase|inhibit|lower|measure|prevent|produce|protect|raise|reduce|regulate|relieve|reverse|secrete|stimulate|trigger) (?!to |by |in |with |when |as |from |over |after |during |and |or )/;
const PASSIVE_USE =
  /^(?:be )?(?:used (?:to|for)|(?:recommended|preferred|indicated) (?:for|in|to)|required for) /;
const RESPONSIBILITY = /^(?:responsible|accountable) for /;
const DUTY = /^(?:approve|assign|designate|notify|sign|submit|report|authorize) /;
/** The question is heard before the subject, so nothing in it may refer to the subject. */
const REFERENCE =
  /\b(?:its?|their|them|they|his|her|this|these|that|other|also|\w+sel(?:f|ves))\b|,| and \w+s (?:the|an?|\w+ing) /;
const INDEFINITE_SUBJECT = /^(?:all|any|both|certain|each|every|most|several|such|various|you)\b/;

/** "Naloxone reverses an opioid overdose." gives "What reverses an opioid overdose". */
export function askAboutSubject(clause: Clause): Wording | undefined {
  const answer = getSimpleSubject(clause);
  const predicate = takeFirstClause(clause.predicate);
  const wordCount = countWords(predicate);
  if (!answer || countWords(answer) > MAX_SUBJECT_WORD_COUNT || INDEFINITE_SUBJECT.test(answer))
    return undefined;
  if (wordCount < MIN_PREDICATE_WORD_COUNT || wordCount > MAX_PREDICATE_WORD_COUNT) return undefined;
  if (clause.adverbs !== '' || REFERENCE.test(predicate)) return undefined;
  const opening = hasAgentSubject(clause) ? askWho(clause, answer) : askWhat(clause);
  return opening ? { text: `${opening} ${predicate}`, answer } : undefined;
}

/** A subject of one word, such as "organizations", is the same for every duty of a document. */
function askWho({ verb, predicate }: Clause, subject: string): string | undefined {
  if (['is', 'are'].includes(verb.text) && RESPONSIBILITY.test(predicate)) return 'Who is';
  const isRole = countWords(removeArticle(subject)) > 1;
  return isRole && verb.text === 'must' && DUTY.test(predicate) ? 'Who must' : undefined;
}

function askWhat({ verb, predicate }: Clause): string | undefined {
  if (MODAL_VERBS.has(verb.text))
    return EFFECT.test(predicate) || PASSIVE_USE.test(predicate) ? `What ${verb.text}` : undefined;
  if (['is', 'are'].includes(verb.text)) return PASSIVE_USE.test(predicate) ? 'What is' : undefined;
  const baseForm = getBaseForm(verb);
  const singularForm = `${baseForm}s`;
  const isPresent = verb.text === baseForm || verb.text === singularForm;
  return isPresent && EFFECT.test(`${baseForm} ${predicate}`) ? `What ${singularForm}` : undefined;
}
