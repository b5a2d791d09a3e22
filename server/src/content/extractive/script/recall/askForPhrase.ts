import { takeRightWhile } from 'es-toolkit';
import { formatAnswer } from '../../facts/createKeyedQuestionFacts.ts';
import type { Fact } from '../../facts/types.ts';
import { tagTokens, type Token } from '../../language/tagTokens.ts';
import { createWordSet, NOUN_TAGS, VAGUE_WORDS } from '../../language/vocabulary.ts';
import { countWords, removeParentheticals, trimPunctuation } from '../../language/words.ts';
import { takeFirstClause } from '../../questions/clauseText.ts';
import { parseReliableClause } from '../../questions/parseReliableClause.ts';
import type { HostQuestion } from '../../questions/types.ts';
import { isDescriptiveWord, isVagueNoun } from '../../terms/genericWords.ts';
import { calculateOverlap, listKeywords } from '../keywords.ts';
import type { RecallDraft } from './types.ts';

const MAX_SENTENCE_WORD_COUNT = 24;
const MAX_ANSWER_WORD_COUNT = 9;
const MIN_QUESTION_KEYWORD_COUNT = 2;
const MIN_OPENING_KEYWORD_COUNT = 3;
const MIN_ENDING_WORD_COUNT = 2;
/** An answer with more of its words in the question is given away. */
const MAX_ANSWER_OVERLAP = 0.6;
/** These have many right answers, however short the source's own is. */
const OPEN_QUESTION =
  /^What (?:may|might|could|would|will|did) | (?:provide|offer|involve|support|affect|suggest)\?$/;
const ANSWER_CONTINUATION = /^,? (?:such as|including|like|and|or)\b|^:|^, \w+ing,/;
const VAGUE_ANSWER =
  /\b(?:following|several|various|variety|certain|some|many|more|appropriate|considerable|it|its|their|them|this|these|other)\b|\b(?:a|and|that|of|with|to|is)$/i;
const SPECIAL_PUNCTUATION = /[:;?"“=]/;
const DEMONSTRATIVE = /\b(?:this|these|those|such(?! as))\b/i;
const MIN_CLAUSE_WORD_COUNT = 5;
const LAST_PHRASE_TAGS = createWordSet('VERB AUX ADP');
const PHRASE_OPENING_TAGS = createWordSet('VERB AUX ADP DET');
/** The answers of these techniques are whole statements or lists. */
const COMPLETE_ANSWER_TECHNIQUES = createWordSet('opener list tableRow');

/** Asks a host's question again, if its answer is one short phrase or one short sentence. */
export function repeatHostQuestion(
  question: HostQuestion,
  fact: Fact,
  sentence: string,
): RecallDraft | undefined {
  const { technique, text: cue, answer } = question;
  if (technique === 'keyed' && answer) return { technique, cue, answer: formatAnswer(answer) };
  if (OPEN_QUESTION.test(cue) || listKeywords(cue).size < MIN_QUESTION_KEYWORD_COUNT) return undefined;
  if (!answer || countWords(answer) > MAX_ANSWER_WORD_COUNT)
    return isPlainSentence(sentence) ? { technique: 'statement', cue, answer: sentence } : undefined;
  if (!isDefinite(answer, cue)) return undefined;
  const [, afterAnswer = ''] = removeParentheticals(sentence).split(answer);
  if (isPartialList(fact) || ANSWER_CONTINUATION.test(afterAnswer)) return undefined;
  return {
    technique: 'clause',
    cue,
    answer,
    ...(!COMPLETE_ANSWER_TECHNIQUES.has(technique) && { sentence }),
  };
}

/** Hides the name or compound noun that ends the first clause: "Gliders often circle in…" for "warm air". */
export function askForEnding(sentence: string): RecallDraft | undefined {
  const statement = takeFirstClause(sentence);
  const tokens = tagTokens(statement);
  const phrase = takeRightWhile(
    [...tokens],
    ({ pos, text }) => NOUN_TAGS.has(pos) || pos === 'ADJ' || text === '-',
  );
  const start = phrase[0]?.start ?? statement.length;
  const [cue, answer] = [statement.slice(0, start).trim(), statement.slice(start)];
  const isWholePhrase =
    PHRASE_OPENING_TAGS.has(tokens.at(-phrase.length - 1)?.pos ?? '') && statement[start - 1] === ' ';
  const isAnswerable = listKeywords(cue).size >= MIN_OPENING_KEYWORD_COUNT && isDefinite(answer, cue);
  return isWholePhrase &&
    isCompoundTerm(phrase) &&
    isAnswerable &&
    !sentence.includes(':') &&
    isPlainSentence(statement)
    ? { technique: 'ending', cue, answer, sentence }
    : undefined;
}

/** The last resort, which fits any statement: hides the last phrase of its first clause, or else its last word. */
export function askForLastWords(sentence: string): RecallDraft {
  const clause = takeFirstClause(sentence);
  const statement = countWords(clause) >= MIN_CLAUSE_WORD_COUNT ? clause : trimPunctuation(sentence);
  const phraseOpening = tagTokens(statement)
    .slice(1, -1)
    .findLast(({ pos, end }) => LAST_PHRASE_TAGS.has(pos) && statement[end] === ' ');
  const start = phraseOpening?.end ?? Math.max(statement.lastIndexOf(' '), 1);
  const [cue, answer] = [statement.slice(0, start), statement.slice(start).trim()];
  const endsInNoun = NOUN_TAGS.has(tagTokens(statement).at(-1)?.pos ?? '');
  const isFlawed = !endsInNoun || !isDefinite(answer, cue) || !isPlainSentence(statement);
  return { technique: 'lastWords', cue, answer, sentence, isFlawed };
}

function isPlainSentence(text: string): boolean {
  return (
    countWords(text) <= MAX_SENTENCE_WORD_COUNT &&
    !SPECIAL_PUNCTUATION.test(text) &&
    !DEMONSTRATIVE.test(text) &&
    parseReliableClause(text) !== undefined
  );
}

/** True for "control tower", and not for "regular basis" or "available time". */
function isCompoundTerm(phrase: Token[]): boolean {
  const head = phrase.at(-1);
  const isNamingNoun = head !== undefined && NOUN_TAGS.has(head.pos) && !isVagueNoun(head.lemma);
  return (
    isNamingNoun &&
    phrase.length >= MIN_ENDING_WORD_COUNT &&
    !phrase.some(({ text }) => isDescriptiveWord(text))
  );
}

/** Phrases under a question heading are only part of its answer, as are the items of a divided list. */
function isPartialList(fact: Fact): boolean {
  return fact.kind === 'list' && (fact.leadIn.endsWith('?') || fact.text.includes('among other things'));
}

/** False for an answer that the question gives away, or that says next to nothing. */
function isDefinite(answer: string, cue: string): boolean {
  const keywords = listKeywords(answer);
  const isVague = VAGUE_ANSWER.test(answer) || answer.split(' ').every((word) => VAGUE_WORDS.has(word));
  return keywords.size > 0 && !isVague && calculateOverlap(keywords, listKeywords(cue)) <= MAX_ANSWER_OVERLAP;
}
