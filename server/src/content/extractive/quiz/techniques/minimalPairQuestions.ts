import { chooseIndefiniteArticle } from '../../terms/articles.ts';
import { findContrastBlanks } from '../blanks/lexiconBlanks.ts';
import type { Blank } from '../blanks/types.ts';
import { isNamedIn } from '../guards/distractorGuards.ts';
import type { Sentence } from '../text/sentences.ts';
import type { Proposal } from '../types.ts';
import { hideSpan, proposeBlank } from './blankQuestions.ts';

const INDEFINITE_ARTICLE_BEFORE = /\ban? $/i;
/** The second blank starts a predicate of its own, or stands in a contrasting clause. */
const INDEPENDENT_LINK = /\w,? (?:and|but) (?:(?:is|are|an?) )?$|, (?:while|and) |\b(?:whereas|but) /;
/** In "as price rises, demand falls" both opposites together are true too. */
const DEPENDENCE = /\b(?:if|when|as|because|since|so|thus|thereby|therefore)\b/i;

/** Two blanks with two values each give four options of equal length, and need no other text. */
export function proposeMinimalPair(sentence: Sentence): Proposal[] {
  const { text } = sentence;
  const [first, second] = findContrastBlanks(text).filter((blank) => isOpenChoice(text, blank));
  if (!first || !second || sentence.precedingText !== '' || !areIndependent(text, first, second)) return [];

  const [firstValues, secondValues] = [listValues(text, first), listValues(text, second)];
  // With "maximum" and "minimum" in one sentence, the two options that repeat a word would be absurd.
  if (firstValues.some((value) => secondValues.includes(value))) return [];
  const [correctOption = '', ...alternatives] = firstValues.flatMap((firstValue) =>
    secondValues.map((secondValue) => `${firstValue} / ${secondValue}`),
  );
  return [
    {
      ...proposeBlank(sentence, first),
      prompt: hideSpan(hideSpan(text, second), first),
      correctOption,
      listAlternatives: () => alternatives,
    },
  ];
}

function listValues(text: string, blank: Blank): string[] {
  return [text.slice(blank.start, blank.end).toLowerCase(), ...blank.listAlternatives()];
}

/** False when "a" or "an" decides the blank, or when the sentence repeats its value. */
function isOpenChoice(text: string, blank: Blank): boolean {
  const hasArticle = INDEFINITE_ARTICLE_BEFORE.test(text.slice(0, blank.start));
  if (hasArticle && new Set(listValues(text, blank).map(chooseIndefiniteArticle)).size > 1) return false;
  return !isNamedIn(hideSpan(text, blank), text.slice(blank.start, blank.end));
}

function areIndependent(text: string, first: Blank, second: Blank): boolean {
  if (DEPENDENCE.test(text.slice(0, second.start))) return false;
  return INDEPENDENT_LINK.test(text.slice(first.end, second.start));
}
