import { countBy } from 'es-toolkit';
import { isAspectTitle } from '../../../partition/titleText.ts';
import type { DefinitionFact, Fact } from '../../facts/types.ts';
import { splitSentences } from '../../language/splitSentences.ts';
import { countWords, trimPunctuation } from '../../language/words.ts';
import { isVagueNoun } from '../../terms/genericWords.ts';
import { findNounPhrases } from './nounPhrases.ts';
import { createPhraseKey, listStems } from './stems.ts';

export interface GlossaryEntry {
  fact: DefinitionFact;
  /** Without an article or an abbreviation. */
  term: string;
  /** The main clause of the definition. */
  description: string;
  descriptionStems: string[];
  /** The noun that the description builds on: "hormone" in "a hormone that…". */
  genus: string | undefined;
  /** Shared by definitions that follow each other under one heading, as the members of a set do. */
  runIndex: number;
}

const TERM_DECORATION = /^(?:an?|the) | ?\([^()]*\)|["“”]/gi;
/** Labels such as "Step 2" and "Note" give a text structure and name nothing. */
const NON_TERM_LABEL =
  /^(?:task|domain|step|chapter|part|section|table|figure|question|option|week|day) (?:\S*\d|one|two|three|four|five)|^(?:all|both|note|other|what|how|(?:general|special) rules?)\b| (?:[–-]|vs\.?) /i;
const CAPITALIZED_HEADING = /\p{Lu}{5,} \p{Lu}{2}|\p{Lu}{2} \p{Lu}{5}/u;
const PARTICIPLE_END = /s \w+ed$/;
const SECOND_CLAUSE = /(?:, (?:although|so|(?:and|but) (?:is|are|it))| and (?:is|are|must)) .*/;
const LINKING_VERB = /^(?:\w+ly )?(?:refers? to|means) /i;
const SEMICOLON_OUTSIDE_PARENTHESES = /; (?![^(]*\))/;
const LOWER_CASE_CONTENT_WORD = /(?:^| )\p{Ll}{4}/u;
const MAX_TERM_WORD_COUNT = 6;
const MAX_DESCRIPTION_WORD_COUNT = 30;
/** A label that recurs more often, such as "Owner:", names a field and not a term. */
const MAX_LABEL_COUNT = 2;

/** Returns the definitions among `facts` that define a real term. */
export function listGlossaryEntries(facts: Fact[]): GlossaryEntry[] {
  let runIndex = 0;
  const entries = facts.flatMap((fact, index) => {
    if (fact.kind !== 'definition') return [];
    const previous = facts[index - 1];
    if (previous?.kind !== 'definition' || previous.headingPath.at(-1) !== fact.headingPath.at(-1))
      runIndex++;
    return createEntry(fact, runIndex);
  });
  const labelCounts = countBy(entries, ({ term }) => createPhraseKey(term));
  return entries.filter(
    ({ term, description }) =>
      isTerm(term) &&
      !isVagueNoun(term.toLowerCase()) &&
      !PARTICIPLE_END.test(term) &&
      (labelCounts[createPhraseKey(term)] ?? 0) <= MAX_LABEL_COUNT &&
      // A description in title case spells out an abbreviation, or is a name.
      LOWER_CASE_CONTENT_WORD.test(description),
  );
}

export function isTerm(text: string): boolean {
  return (
    countWords(text) <= MAX_TERM_WORD_COUNT &&
    !NON_TERM_LABEL.test(text) &&
    !isAspectTitle(text) &&
    !CAPITALIZED_HEADING.test(text)
  );
}

function createEntry(fact: DefinitionFact, runIndex: number): GlossaryEntry {
  const description = shortenDefinition(fact.definition);
  return {
    fact,
    term: fact.term.replace(TERM_DECORATION, ''),
    description,
    descriptionStems: listStems(description),
    genus: findNounPhrases(description)[0]?.head.lemma,
    runIndex,
  };
}

function shortenDefinition(definition: string): string {
  const [sentence = ''] = splitSentences(definition.replace(LINKING_VERB, '').replace(SECOND_CLAUSE, ''));
  const [firstClause = ''] = sentence.split(SEMICOLON_OUTSIDE_PARENTHESES);
  return trimPunctuation(countWords(sentence) > MAX_DESCRIPTION_WORD_COUNT ? firstClause : sentence);
}
