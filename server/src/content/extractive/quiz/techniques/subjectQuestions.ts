import { sum } from 'es-toolkit';
import type { Fact } from '../../facts/types.ts';
import type { Clause } from '../../language/parseClause.ts';
import { MODAL_VERBS } from '../../language/vocabulary.ts';
import { capitalizeSentence, trimPunctuation } from '../../language/words.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { isPerson } from '../lexicon/nounKinds.ts';
import { rankBy } from '../rankBy.ts';
import type { Sentence } from '../text/sentences.ts';
import { scoreNameSimilarity, scoreProximity } from '../text/similarity.ts';
import { createPhraseKey } from '../text/stems.ts';
import { findNamedSubject, scorePredicate, type Subject } from '../text/subjects.ts';
import { classifyLetterCase, scoreProminence } from '../text/terms.ts';
import { BLANK, type Proposal } from '../types.ts';

/** What follows these would not be part of the question. */
const SECOND_CLAUSE = /[;:]| [—–] |, (?:so|but|while|whereas|(?:and|or) (?:the|an?|it|they))\b/;
/** These words may agree with a plural subject too. */
const PLURAL_AGREEMENT = /\b(?:they|their|them|each other|and|or|but)\b/;
const PROMINENCE_WEIGHT = 0.1;
const SIBILANT_ENDING = /(?:[sxzo]|[cs]h)$/;
const CONSONANT_Y_ENDING = /(?<![aeo])y$/;

/** Turns "A counteroffer ends the offer" into "What ends the offer?", with other subjects as the alternatives. */
export function proposeSubjectQuestion(sentence: Sentence, document: DocumentIndex): Proposal[] {
  const subject = findNamedSubject(sentence.text);
  const prompt = subject && wordSubjectQuestion(subject);
  if (!subject || !prompt || sentence.precedingText !== '') return [];
  return [
    {
      technique: 'subject',
      fact: sentence.fact,
      conceptName: capitalizeSentence(subject.name),
      prompt: mayBePersonalName(subject) ? sentence.text.replace(subject.clause.subject, BLANK) : prompt,
      correctOption: subject.text,
      listAlternatives: () => listOtherSubjects(subject, sentence.fact, document),
      explanation: sentence.text,
      bonus:
        scoreProminence(document.termsByKey.get(createPhraseKey(subject.name))) +
        scorePredicate(subject.clause),
    },
  ];
}

/** "What" takes a singular verb whatever the answer, so the verb does not show which options fit. */
function wordSubjectQuestion({ name, clause }: Subject): string | undefined {
  const { opener, adverbs, predicate } = clause;
  const verb = findSingularVerb(clause);
  if (!verb || opener.includes(',') || SECOND_CLAUSE.test(predicate)) return undefined;
  const words = [
    opener && `${opener},`,
    isPerson(name) ? 'who' : 'what',
    adverbs,
    verb,
    trimPunctuation(predicate),
  ];
  return capitalizeSentence(`${words.filter(Boolean).join(' ').replace(' ,', ',')}?`);
}

function findSingularVerb({ verb, predicate }: Clause): string | undefined {
  if (['are', 'were'].includes(verb.text)) return undefined;
  if (verb.text !== verb.lemma || MODAL_VERBS.has(verb.text)) return verb.text;
  if (PLURAL_AGREEMENT.test(predicate)) return undefined;
  if (verb.text === 'have') return 'has';
  return SIBILANT_ENDING.test(verb.text)
    ? `${verb.text}es`
    : `${verb.text.replace(CONSONANT_Y_ENDING, 'ie')}s`;
}

/** Nothing shows whether "Frame Relay" or "Paul Baran" is a who or a what. */
function mayBePersonalName({ text, name }: Subject): boolean {
  return text === name && name.includes(' ') && classifyLetterCase(name) === 'name';
}

/** Short notes have too few subjects, so their other noun phrases follow. */
function listOtherSubjects(subject: Subject, fact: Fact, document: DocumentIndex): string[] {
  const subjects = rankBy(document.distractorSubjects, (other) =>
    sum([
      scoreNameSimilarity(subject.name, other.name),
      scoreProximity(fact, other.fact),
      Number(other.clause.verb.lemma === subject.clause.verb.lemma),
      Number((other.text === other.name) === (subject.text === subject.name)),
      PROMINENCE_WEIGHT * other.prominence,
    ]),
  );
  return [...subjects, ...document.distractorTerms].map(({ text }) => text);
}
