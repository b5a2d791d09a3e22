import type { DefinitionFact } from '../../facts/types.ts';
import { splitSentences } from '../../language/splitSentences.ts';
import { capitalizeSentence } from '../../language/words.ts';
import { isPerson } from '../blanks/termFamilies.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { rankBy } from '../rankBy.ts';
import type { GlossaryEntry } from '../text/glossary.ts';
import { scoreNameSimilarity, scoreProximity } from '../text/similarity.ts';
import { calculateCoverage } from '../text/stems.ts';
import type { Proposal } from '../types.ts';

const NOUN_PHRASE_OPENING = /^(?:an?|the|any) /i;
/** Two terms whose definitions share this much may be synonyms. */
const SYNONYM_COVERAGE = 0.75;
const MIN_DISTINCTIVE_STEM_COUNT = 4;
const MISSING_STEM_BONUS = -12;

/** Asks for the term by its definition, with the document's other defined terms as the alternatives. */
export function proposeDefinition(fact: DefinitionFact, { glossary }: DocumentIndex): Proposal[] {
  const entry = glossary.find((candidate) => candidate.fact === fact);
  if (!entry) return [];
  return [
    {
      technique: 'definition',
      fact,
      conceptName: capitalizeSentence(entry.term),
      prompt: wordPrompt(entry.description),
      correctOption: entry.term,
      listAlternatives: () => listConfusableTerms(entry, glossary),
      explanation: splitSentences(fact.text)[0] ?? fact.text,
      bonus: MISSING_STEM_BONUS * Math.max(0, MIN_DISTINCTIVE_STEM_COUNT - entry.descriptionStems.length),
    },
  ];
}

function wordPrompt(description: string): string {
  if (!NOUN_PHRASE_OPENING.test(description))
    return `Which term fits this description: “${capitalizeSentence(description)}”?`;
  return `What is the term for ${description.replace(NOUN_PHRASE_OPENING, (word) => word.toLowerCase())}?`;
}

function listConfusableTerms(
  { fact, term, descriptionStems }: GlossaryEntry,
  glossary: GlossaryEntry[],
): string[] {
  const others = glossary.filter(
    (other) =>
      isPerson(other.term) === isPerson(term) &&
      calculateCoverage(descriptionStems, other.descriptionStems) < SYNONYM_COVERAGE,
  );
  const scoreEntry = (other: GlossaryEntry): number =>
    scoreNameSimilarity(term, other.term) + scoreProximity(fact, other.fact);
  return rankBy(others, scoreEntry).map((other) => other.term);
}
