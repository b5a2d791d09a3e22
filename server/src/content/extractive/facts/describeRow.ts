import { mentionsTopic } from '../language/mentionsTopic.ts';
import { isMostlyNames, isNounPhrase, isPredicate, isSentence } from '../language/phraseShape.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { isPluralNoun } from '../language/vocabulary.ts';
import { formatSentence, formatSeries } from '../language/words.ts';
import type { TableRowFact } from './types.ts';

export type Cell = TableRowFact['cells'][number];

export const ATTRIBUTE_HEADER =
  /\b(?:name|onset|peak|duration|dose|dosage|range|level|antidote|agent|route|rate|size|limit|value|cost|price|capacity|frequency|speed|unit|symbol|suffix|class|type|example|sign|symptom|effect|port|time|test|target|availability|durability|fee|population|definition|meaning|use|case|indication|contraindication|input|output|role|feature|advantage|disadvantage|benefit|cause|treatment|element|defense|function|location|formula|description|outcome|goal|complication|dosing|alternative|concern)s?$/i;
export const NUMERIC_VALUE = /^[<>≤≥~$−+-]?\s?\d/;
const SAMPLE_SIZE = / ?\(n ?= ?\d+\)/i;
const SENTENCE_BREAK = /\. \p{Lu}/u;
const SEMICOLON_OUTSIDE_PARENTHESES = /; (?![^(]*\))/;
const COMMA_OUTSIDE_PARENTHESES = /, (?![^(]*\))/;
const CONJUNCTION_OPENING = /^(?:and|or|but|etc|such as|including|which|especially)\b/;
const CONJUNCTION = / (?:and|or) /;
/** Any other header, such as "Exception" or "Myth", may change what its sentence claims. */
const NEUTRAL_HEADER = /\b(?:impact|effect|intervention|description|action)$/i;
const PREPOSITIONS: [RegExp, string][] = [
  [/^(?:examples?|purposes?|(?:dis)?advantages?|toxicity|mechanism.*|.*\beffects?)$/i, 'of'],
  [/^(?:exceptions?|alternatives?)$/i, 'to'],
];

/** True when the columns are attributes of the row, so that a cell can be spoken as "the onset is 15 minutes". */
export function areAttributeCells(cells: Cell[]): boolean {
  return (
    cells.some(({ header }) => ATTRIBUTE_HEADER.test(header)) &&
    cells.every(
      ({ header, value }) =>
        isNounPhrase(header) &&
        (isPluralNoun(header) || !SEMICOLON_OUTSIDE_PARENTHESES.test(value)) &&
        !SENTENCE_BREAK.test(value) &&
        !isSentence(value) &&
        !isPredicate(value),
    )
  );
}

/** `isComparison` is true when `subject` is an attribute and the headers name the things compared. */
export function describeRow(subject: string, cells: Cell[], isComparison: boolean): string {
  if (areAttributeCells(cells)) {
    return `For ${decapitalizeSentence(subject)}, ${formatSeries(cells.map(describeAttribute))}.`;
  }
  if (cells.length > 1 && cells.every(({ value }) => NUMERIC_VALUE.test(value))) {
    const values = cells.map(({ header, value }) => `${value} for ${header.replace(SAMPLE_SIZE, '')}`);
    return formatSentence(`${subject}: ${formatSeries(values)}`);
  }
  if (cells.length > 1 && isComparison) {
    const values = cells.map(
      ({ header, value }) => `for ${decapitalizeSentence(header)}, ${decapitalizeSentence(value)}`,
    );
    return formatSentence(`${subject}: ${values.join('; ')}`);
  }
  const sentences =
    subject.includes(': ') || isSentence(subject) || !isNounPhrase(subject)
      ? [subject, ...cells.map((cell) => describeEntry(cell))]
      : cells.map((cell, index) => (index === 0 ? describeFirstEntry(cell, subject) : describeEntry(cell)));
  return sentences.map(formatSentence).join(' ');
}

export function describeAttribute({ header, value }: Cell): string {
  return isPluralNoun(header)
    ? `the ${lowerHeader(header)} include ${decapitalizeSentence(completeSeries(value))}`
    : `the ${lowerHeader(header)} is ${decapitalizeSentence(value)}`;
}

/** A value that is a sentence about `subject` needs neither the subject nor the header. */
function describeFirstEntry(cell: Cell, subject: string): string {
  if (isSentence(cell.value) && mentionsTopic(cell.value, subject) && NEUTRAL_HEADER.test(cell.header))
    return cell.value;
  const preposition = PREPOSITIONS.find(([header]) => header.test(cell.header))?.[1] ?? 'for';
  return describeEntry(cell, ` ${preposition} ${decapitalizeSentence(subject)}`);
}

function describeEntry({ header, value }: Cell, owner = ''): string {
  const spokenValue = isMostlyNames(value) ? completeSeries(value) : value;
  return `${lowerHeader(header)}${owner}: ${decapitalizeSentence(spokenValue)}`;
}

/** A header names an attribute, so its title case marks no name. */
function lowerHeader(header: string): string {
  return header.split(' ').map(decapitalizeSentence).join(' ');
}

/** Adds the "and" that tells a listener where a list of values ends. */
function completeSeries(value: string): string {
  const hasSemicolons = SEMICOLON_OUTSIDE_PARENTHESES.test(value);
  const items = value.split(hasSemicolons ? SEMICOLON_OUTSIDE_PARENTHESES : COMMA_OUTSIDE_PARENTHESES);
  const lastItem = items.pop() ?? '';
  if (items.length === 0 || CONJUNCTION_OPENING.test(lastItem)) return value;
  if (hasSemicolons) return `${items.join('; ')}; and ${lastItem}`;
  return CONJUNCTION.test(lastItem) ? value : formatSeries([...items, lastItem]);
}
