import { escapeRegExp } from 'es-toolkit';
import { capitalizeSentence } from '../../language/words.ts';
import { findAgencyBlanks, findDesignationBlanks } from '../blanks/designationBlanks.ts';
import { findNameBlanks } from '../blanks/nameBlanks.ts';
import { findTermBlanks } from '../blanks/termBlanks.ts';
import type { Blank } from '../blanks/types.ts';
import { findValueBlanks } from '../blanks/varyValue.ts';
import { findWordBlanks, listContentWords } from '../blanks/wordBlanks.ts';
import { isNamedIn } from '../guards/distractorGuards.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { findEnclosingPhrase, findMeasure, nameAspect, nameDuty } from '../text/conceptName.ts';
import type { Span } from '../text/nounPhrases.ts';
import type { Sentence } from '../text/sentences.ts';
import { BLANK, TERM_TECHNIQUES, type Proposal } from '../types.ts';

/** An abbreviation or a converted value right after a blank would give the answer away. */
const RESTATEMENT = /^((?: ?[^\s(),.;]+){0,2}?) \([^()]*(?:\([^()]*\))?\)/;
/** A long comment at the end of a sentence adds no condition, and makes a card slow to read. */
const LONG_TRAILING_COMMENT =
  /(?<=_.{40,}), (?:including|such as|which)(?!.*\b(?:unless|except|only|if)\b) [^_;]{60,}\.$/;
const ATTACHED_UNIT = /^\p{L}/u;

export function proposeSingleBlanks(sentence: Sentence, document: DocumentIndex): Proposal[] {
  const blanks = [
    ...findValueBlanks(sentence.text),
    ...findDesignationBlanks(sentence.text, document),
    ...findAgencyBlanks(sentence.text, document),
    ...findNameBlanks(sentence.text),
    ...findTermBlanks(sentence.text, document),
  ];
  return blanks
    .map((blank) => proposeBlank(sentence, blank))
    .filter(({ correctOption }) => !isNamedIn(sentence.precedingText, correctOption));
}

export function proposeWordBlanks(sentences: Sentence[]): Proposal[] {
  const contentWords = listContentWords(sentences.map(({ text }) => text));
  return sentences.flatMap((sentence) =>
    findWordBlanks(sentence.text, contentWords).map((blank) => proposeBlank(sentence, blank)),
  );
}

export function proposeBlank(sentence: Sentence, blank: Blank): Proposal {
  const { technique, listAlternatives, bonus } = blank;
  const correctOption = sentence.text.slice(blank.start, blank.end);
  const prompt = addPrecedingText(
    sentence,
    hideSpan(sentence.text, blank).replace(LONG_TRAILING_COMMENT, '.'),
  );
  return {
    technique,
    fact: sentence.fact,
    conceptName: nameConcept(sentence.text, blank),
    prompt: ['quantity', 'category'].includes(technique) ? hideRepeats(prompt, correctOption) : prompt,
    correctOption,
    listAlternatives,
    explanation: addPrecedingText(sentence, sentence.text),
    bonus,
  };
}

export function hideSpan(text: string, { start, end }: Span): string {
  const after = text.slice(end).replace(RESTATEMENT, '$1').replace(ATTACHED_UNIT, ' $&');
  return text.slice(0, start) + BLANK + after;
}

function nameConcept(text: string, blank: Blank): string {
  const { technique, start, end } = blank;
  if (technique === 'actor') return nameDuty(text, blank);
  if (technique === 'properName' || TERM_TECHNIQUES.includes(technique))
    return capitalizeSentence(text.slice(start, end));
  const aspect = technique === 'quantity' ? findMeasure(text, blank) : findEnclosingPhrase(text, blank);
  return nameAspect(text, aspect);
}

function hideRepeats(prompt: string, answer: string): string {
  const wholeAnswer = new RegExp(String.raw`(?<=\s)${escapeRegExp(answer)}(?=\s|[.,;](?!\d))`, 'g');
  return prompt.replace(wholeAnswer, BLANK);
}

function addPrecedingText({ precedingText }: Sentence, text: string): string {
  return `${precedingText} ${text}`.trim();
}
