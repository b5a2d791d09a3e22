import type { DefinitionFact } from '../../facts/types.ts';
import { parseClause } from '../../language/parseClause.ts';
import { splitSentences } from '../../language/splitSentences.ts';
import { capitalizeSentence } from '../../language/words.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { isEverydayWord, listKinds } from '../lexicon/nounKinds.ts';
import { rankBy } from '../rankBy.ts';
import type { GlossaryEntry } from '../text/glossary.ts';
import { scoreNameSimilarity, scoreProximity } from '../text/similarity.ts';
import { calculateCoverage } from '../text/stems.ts';
import { DISTRACTOR_COUNT, type Proposal } from '../types.ts';

const NOUN_PHRASE_OPENING = /^(?:an?|the|any) /i;
/** Tinnitus is an early sign of toxicity, but it is not the term for one. */
const RELATIONAL_DESCRIPTION =
  /^(?:an? (?:\S+ ){0,2}(?:sign|symptom|cause|effect|example|part|member|component)|the (?:\w+est|most|capital|antidote)) (?!amount|number|level|time)/;
/** Two terms whose definitions share this much may be synonyms. */
const SYNONYM_COVERAGE = 0.75;
const SIBLING_BONUS = 3;
const UNDEFINED_TERM_BONUS = -2;
const MIN_DISTINCTIVE_STEM_COUNT = 4;
const MISSING_STEM_BONUS = -22;
const EVERYDAY_WORD_BONUS = -12;
const INSTRUCTION_BONUS = -40;
/** The best distractors are terms that the source itself defines side by side. */
const WHOLE_SET_BONUS = 10;

/** Asks for the term by its definition, with the document's other defined terms as the alternatives. */
export function proposeDefinition(fact: DefinitionFact, document: DocumentIndex): Proposal[] {
  const entry = document.glossary.find((candidate) => candidate.fact === fact);
  if (!entry) return [];
  const runLength = document.glossary.filter(({ runIndex }) => runIndex === entry.runIndex).length;
  return [
    {
      technique: 'definition',
      fact,
      conceptName: capitalizeSentence(entry.term),
      prompt: wordPrompt(entry),
      correctOption: entry.term,
      listAlternatives: () => listConfusableTerms(entry, document),
      explanation: splitSentences(fact.text)[0] ?? fact.text,
      bonus: scoreEntry(entry) + (runLength > DISTRACTOR_COUNT ? WHOLE_SET_BONUS : 0),
    },
  ];
}

/** An instruction or a brief description fits several terms, and everyone knows what an everyday word means. */
function scoreEntry({ term, description, descriptionStems }: GlossaryEntry): number {
  if (parseClause(description)?.subject === '') return INSTRUCTION_BONUS;
  const missingStemCount = Math.max(0, MIN_DISTINCTIVE_STEM_COUNT - descriptionStems.length);
  return MISSING_STEM_BONUS * missingStemCount + (isEverydayWord(term) ? EVERYDAY_WORD_BONUS : 0);
}

function wordPrompt({ term, description }: GlossaryEntry): string {
  const noun = listKinds(term).includes('drug') ? 'drug' : 'term';
  if (!NOUN_PHRASE_OPENING.test(description))
    return `Which ${noun} fits this description: “${capitalizeSentence(description)}”?`;
  const nounPhrase = description.replace(NOUN_PHRASE_OPENING, (word) => word.toLowerCase());
  if (noun === 'drug') return `Which drug is ${nounPhrase}?`;
  return RELATIONAL_DESCRIPTION.test(nounPhrase)
    ? `What is ${nounPhrase}?`
    : `What is the term for ${nounPhrase}?`;
}

/** Prefers other defined terms, but takes any key term or subject that is much more like the answer. */
function listConfusableTerms(
  entry: GlossaryEntry,
  { glossary, distractorSubjects }: DocumentIndex,
): string[] {
  const synonyms = glossary.filter((other) => mayBeSynonym(entry, other)).map(({ term }) => term);
  const definedTerms = glossary.map((other) => ({
    name: other.term,
    fact: other.fact,
    bonus: scoreSibling(entry, other),
  }));
  const otherTerms = distractorSubjects.map(({ name, fact }) => ({
    name,
    fact,
    bonus: UNDEFINED_TERM_BONUS,
  }));
  const rankedTerms = rankBy(
    [...definedTerms, ...otherTerms].filter(({ name }) => !synonyms.includes(name)),
    ({ name, fact, bonus }) =>
      scoreNameSimilarity(entry.term, name) + scoreProximity(entry.fact, fact) + bonus,
  );
  return rankedTerms.map(({ name }) => name);
}

function mayBeSynonym(entry: GlossaryEntry, other: GlossaryEntry): boolean {
  return calculateCoverage(entry.descriptionStems, other.descriptionStems) >= SYNONYM_COVERAGE;
}

function scoreSibling(entry: GlossaryEntry, other: GlossaryEntry): number {
  return SIBLING_BONUS * (Number(other.genus === entry.genus) + Number(other.runIndex === entry.runIndex));
}
