import { meanBy, sum, takeWhile } from 'es-toolkit';
import { removeArticle } from '../terms/articles.ts';
import type { DocumentIndex } from './indexDocument.ts';
import { scoreDistractor } from './scoreDistractor.ts';
import { calculateCoverage, createPhraseKey, listStems } from './text/stems.ts';
import { TERM_TECHNIQUES, type FactQuestion, type Technique } from './types.ts';

const NAMING_TECHNIQUES: Technique[] = [...TERM_TECHNIQUES, 'category', 'series', 'designation', 'agency'];
const FIGURE_TECHNIQUES: Technique[] = ['quantity', 'category'];
const DATE_PHRASE = /\b(?:in|by|between|since) (?:\w+ )?(?:19|20)\d\d\b/i;
const MIN_RULE_SHARE = 0.2;
const BACKGROUND_BONUS = -80;
const REPEAT_COVERAGE = 0.5;
const REPEAT_BONUS = -30;
const MIN_FAMILIAR_MENTION_COUNT = 4;
const DOUBLED_MENTIONS_BONUS = -16;
const OPENING_BONUS = -22;
/** What three contrasted terms of one kind score, the weakest counted twice. */
const FAIR_TERMS_SCORE = 60;
/** Roles are alike by nature, so three that the document names repeatedly are enough. */
const FAIR_ROLES_SCORE = 28;

/** Beyond this most distractors are absurd, so each further point counts twice. */
const TOLERABLE_SHORTFALL = 28;

/** Scores what shows only once the distractors are chosen. The result is never positive. */
export function scoreOptions(question: FactQuestion, document: DocumentIndex): number {
  const { technique } = question;
  return (
    scoreNovelty(question, document) +
    scoreRelevance(question, document) +
    (NAMING_TECHNIQUES.includes(technique) ? scoreDominance(question, document) : 0) +
    (TERM_TECHNIQUES.includes(technique) ? scoreTerms(question, document) : 0)
  );
}

/** An earlier lesson has probably asked about a statement that the document repeats. */
function scoreNovelty({ fact, prompt, correctOption }: FactQuestion, document: DocumentIndex): number {
  const earlierMentions = takeWhile(document.findMentions(correctOption), (mention) => mention.fact !== fact);
  const coverages = earlierMentions.map(({ stems }) => calculateCoverage(listStems(prompt), stems));
  return Math.max(...coverages) >= REPEAT_COVERAGE ? REPEAT_BONUS : 0;
}

/** In a document of rules, dates and the figures of examples are only background. */
function scoreRelevance({ technique, fact }: FactQuestion, { facts }: DocumentIndex): number {
  const isBackground =
    fact.kind === 'example' ? FIGURE_TECHNIQUES.includes(technique) : DATE_PHRASE.test(fact.text);
  const ruleShare = meanBy(facts, ({ kind }) => Number(kind === 'rule'));
  return isBackground && fact.kind !== 'rule' && ruleShare >= MIN_RULE_SHARE ? BACKGROUND_BONUS : 0;
}

/** A listener who knows nothing picks the option that the document opens with or keeps repeating. */
function scoreDominance({ correctOption, distractors }: FactQuestion, document: DocumentIndex): number {
  const opensDocument = document.sentences[0]?.phraseKey.startsWith(createPhraseKey(correctOption));
  const countMentions = (option: string): number => document.findMentions(option).length;
  const distractorCount = Math.max(MIN_FAMILIAR_MENTION_COUNT, ...distractors.map(countMentions));
  const doublingCount = Math.max(0, Math.log2(countMentions(correctOption) / distractorCount));
  return Math.min(opensDocument ? OPENING_BONUS : 0, DOUBLED_MENTIONS_BONUS * doublingCount);
}

/** One absurd or true distractor spoils a question, so the weakest counts twice. */
function scoreTerms(
  { technique, correctOption, distractors }: FactQuestion,
  document: DocumentIndex,
): number {
  const answer = removeArticle(correctOption);
  const scores = distractors.map((text) => scoreDistractor(removeArticle(text), answer, document));
  const fairScore = technique === 'actor' ? FAIR_ROLES_SCORE : FAIR_TERMS_SCORE;
  const shortfall = Math.max(0, fairScore - sum(scores) - Math.min(...scores));
  return -shortfall - Math.max(0, shortfall - TOLERABLE_SHORTFALL);
}
