import { intersection } from 'es-toolkit';
import { tagTokens } from '../../language/tagTokens.ts';
import { capitalizeSentence } from '../../language/words.ts';
import { countEchoes } from '../guards/distractorGuards.ts';
import { NAME_ADJECTIVES, NAME_NOUNS } from '../lexicon/nameWords.ts';
import { listKinds } from '../lexicon/nounKinds.ts';
import { findFullNames } from '../text/abbreviations.ts';
import { isNoun } from '../text/nounPhrases.ts';
import type { Sentence } from '../text/sentences.ts';
import type { Proposal } from '../types.ts';

/** Leaves out short words, plurals, adverbs and compounds, which no substitute would resemble. */
const PLAIN_WORD = /^[A-Za-z][a-z]{3,}(?<![^si]s|ly)$/;
const ORGANIZATION_BONUS = -25;
const AFTER_HEAD = /^(?:of|for|in|on|)$/;

/** Asks what an abbreviation stands for, among names that all fit its letters. */
export function proposeFullNames(sentence: Sentence): Proposal[] {
  return findFullNames(sentence.text).map(([abbreviation, fullName]) => ({
    technique: 'fullName',
    fact: sentence.fact,
    conceptName: abbreviation,
    prompt: `What does ${abbreviation} stand for?`,
    correctOption: fullName,
    listAlternatives: () => varyName(fullName.split(' ')).map((words) => words.join(' ')),
    explanation: `${abbreviation} stands for ${fullName}.`,
    bonus: listKinds(fullName).includes('organization') ? ORGANIZATION_BONUS : 0,
  }));
}

/** Two words with two values each, so that no word is more frequent among the options than its substitute. */
function varyName(words: string[]): string[][] {
  const [first, ...others] = words.flatMap((_, index) =>
    listSubstitutes(words, index).map((word) => ({ index, word })),
  );
  const second = others.find(({ index, word }) => index !== first?.index && word !== first?.word);
  if (!first || !second) return [];
  const variant = words.with(first.index, first.word);
  return [variant, words.with(second.index, second.word), variant.with(second.index, second.word)];
}

/** A head noun says what kind of thing the name is, so its substitute must be of that kind. */
function listSubstitutes(words: string[], index: number): string[] {
  const [word = '', nextWord = ''] = words.slice(index);
  if (!PLAIN_WORD.test(word)) return [];
  const isModifier = !AFTER_HEAD.test(nextWord);
  const isAdjective = !tagTokens(word.toLowerCase()).every(isNoun) && !word.endsWith('ing');
  return [...(isAdjective ? NAME_ADJECTIVES : NAME_NOUNS)]
    .map((other) => (word === word.toLowerCase() ? other : capitalizeSentence(other)))
    .filter((other) => other.startsWith(word.charAt(0)) && countEchoes(words.join(' '), other) === 0)
    .filter((other) => isModifier || intersection(listKinds(other), listKinds(word)).length > 0);
}
