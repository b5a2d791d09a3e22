import { meanBy, sumBy, takeWhile } from 'es-toolkit';
import type { DocumentIndex } from './indexDocument.ts';
import { scoreNameSimilarity } from './text/similarity.ts';
import { calculateCoverage, createPhraseKey, listStems, removeArticle } from './text/stems.ts';
import { scoreProminence } from './text/terms.ts';
import { TERM_TECHNIQUES, type FactQuestion, type Technique } from './types.ts';

const NAMING_TECHNIQUES: Technique[] = [...TERM_TECHNIQUES, 'category', 'designation', 'agency'];
const FIGURE_TECHNIQUES: Technique[] = ['quantity', 'category'];
const YEAR = /\b(?:in|by|between|since) (?:\w+ )?(?:19|20)\d\d\b/i;
const MIN_RULE_SHARE = 0.2;
const BACKGROUND_BONUS = -80;
const REPEAT_COVERAGE = 0.5;
const REPEAT_BONUS = -30;
const MIN_FAMILIAR_MENTION_COUNT = 4;
const DOUBLED_MENTIONS_BONUS = -12;
const OPENING_BONUS = -22;
/** The similarity of two single words of the same kind. */
const TYPICAL_SIMILARITY = 5;
const SIMILARITY_WEIGHT = 5;
const CONTRASTED_BONUS = 3;
const PASSING_DISTRACTOR_BONUS = -6;

/** Scores what shows only once the distractors are chosen. */
export function scoreOptions(question: FactQuestion, document: DocumentIndex): number {
  const { technique, correctOption, distractors } = question;
  const terms = TERM_TECHNIQUES.includes(technique) ? distractors.map(removeArticle) : [];
  return (
    scoreNovelty(question, document) +
    scoreRelevance(question, document) +
    (NAMING_TECHNIQUES.includes(technique) ? scoreDominance(question, document) : 0) +
    sumBy(terms, (term) => scoreDistractor(term, removeArticle(correctOption), document))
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
  const isBackground = fact.kind === 'example' ? FIGURE_TECHNIQUES.includes(technique) : YEAR.test(fact.text);
  const ruleShare = meanBy(facts, ({ kind }) => Number(kind === 'rule'));
  return isBackground && fact.kind !== 'rule' && ruleShare >= MIN_RULE_SHARE ? BACKGROUND_BONUS : 0;
}

/** A listener who knows nothing picks the option that the document opens with or keeps repeating. */
function scoreDominance({ correctOption, distractors }: FactQuestion, document: DocumentIndex): number {
  if (document.sentences[0]?.phraseKey.startsWith(createPhraseKey(correctOption))) return OPENING_BONUS;
  const countMentions = (option: string): number => document.findMentions(option).length;
  const distractorCount = Math.max(MIN_FAMILIAR_MENTION_COUNT, ...distractors.map(countMentions));
  return DOUBLED_MENTIONS_BONUS * Math.max(0, Math.log2(countMentions(correctOption) / distractorCount));
}

/** A phrase that is unlike the answer, or that the document uses only in passing, is either absurd or true too. */
function scoreDistractor(distractor: string, answer: string, document: DocumentIndex): number {
  const likenessBonus =
    SIMILARITY_WEIGHT * Math.min(0, scoreNameSimilarity(answer, distractor) - TYPICAL_SIMILARITY);
  if (document.areContrasted(answer, distractor)) return CONTRASTED_BONUS + likenessBonus / 2;
  const key = createPhraseKey(distractor);
  const isPassing = !document.labelKeys.has(key) && scoreProminence(document.termsByKey.get(key)) < 0;
  return likenessBonus + (isPassing ? PASSING_DISTRACTOR_BONUS : 0);
}
