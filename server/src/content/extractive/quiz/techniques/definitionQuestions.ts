import { uniqBy } from 'es-toolkit';
import type { DefinitionFact } from '../../facts/types.ts';
import { isInstruction, isSentence } from '../../language/phraseShape.ts';
import { splitSentences } from '../../language/splitSentences.ts';
import { capitalizeSentence } from '../../language/words.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { isEverydayWord, listKinds } from '../lexicon/nounKinds.ts';
import { rankBy } from '../rankBy.ts';
import { formatDescriptionPrompt } from '../text/descriptionPrompt.ts';
import type { GlossaryEntry } from '../text/glossary.ts';
import { scoreDistractor } from '../scoreDistractor.ts';
import { scoreProximity } from '../text/similarity.ts';
import { calculateCoverage, createPhraseKey } from '../text/stems.ts';
import type { Proposal } from '../types.ts';

const NOUN_PHRASE_OPENING = /^(?:an?|the|any) /i;
/** Tinnitus is an early sign of toxicity, but it is not the term for one. */
const RELATIONAL_DESCRIPTION =
  /^(?:an? (?:\S+ ){0,2}(?:sign|symptom|cause|effect|example|part|member|component)|the (?:\w+est|most|capital|antidote)) (?!amount|number|level|time)/;
/** Two terms whose definitions share this much may be synonyms. */
const SYNONYM_COVERAGE = 0.75;
const SIBLING_BONUS = 3;
const UNDEFINED_TERM_BONUS = -2;
const EVERYDAY_WORD_BONUS = -8;
const INSTRUCTION_BONUS = -40;

/** Asks for the term by its definition, with the document's other defined terms as the alternatives. */
export function proposeDefinition(fact: DefinitionFact, document: DocumentIndex): Proposal[] {
  const entry = document.glossary.find((candidate) => candidate.fact === fact);
  if (!entry) return [];
  return [
    {
      technique: 'definition',
      fact,
      conceptName: capitalizeSentence(entry.term),
      prompt: formatPrompt(entry),
      correctOption: entry.term,
      listAlternatives: () => listConfusableTerms(entry, document),
      explanation: splitSentences(fact.text)[0] ?? fact.text,
      bonus: scoreEntry(entry),
    },
  ];
}

/** An instruction fits several terms, and everyone knows what an everyday word means. */
function scoreEntry({ term, description }: GlossaryEntry): number {
  if (isInstruction(description)) return INSTRUCTION_BONUS;
  return isEverydayWord(term) ? EVERYDAY_WORD_BONUS : 0;
}

function formatPrompt({ fact, term, description }: GlossaryEntry): string {
  const isLabeledSentence = fact.text.includes(': ') && isSentence(description);
  if (isLabeledSentence || !NOUN_PHRASE_OPENING.test(description))
    return formatDescriptionPrompt(term, description);
  const nounPhrase = description.replace(NOUN_PHRASE_OPENING, (word) => word.toLowerCase());
  if (listKinds(term).includes('drug')) return `Which drug is ${nounPhrase}?`;
  return RELATIONAL_DESCRIPTION.test(nounPhrase)
    ? `What is ${nounPhrase}?`
    : `What is the term for ${nounPhrase}?`;
}

/** Prefers other defined terms, but takes any key term or subject that is much more like the answer. */
function listConfusableTerms(entry: GlossaryEntry, document: DocumentIndex): string[] {
  const { glossary, distractorTerms } = document;
  const synonyms = glossary.filter((other) => mayBeSynonym(entry, other));
  const synonymKeys = synonyms.map(({ term }) => createPhraseKey(term));
  const terms = [
    ...glossary.map((other) => ({ text: other.term, bonus: scoreSibling(entry, other) })),
    ...distractorTerms
      .filter(({ isAgent, isKeyTerm, letterCase }) => isAgent || isKeyTerm || letterCase === 'name')
      .map(({ text }) => ({ text, bonus: UNDEFINED_TERM_BONUS })),
  ];
  const distinctTerms = uniqBy(terms, ({ text }) => createPhraseKey(text)).filter(
    ({ text }) => !synonymKeys.includes(createPhraseKey(text)),
  );
  return rankBy(distinctTerms, ({ text, bonus }) => scoreDistractor(text, entry.term, document) + bonus).map(
    ({ text }) => text,
  );
}

function mayBeSynonym(entry: GlossaryEntry, other: GlossaryEntry): boolean {
  return calculateCoverage(entry.descriptionStems, other.descriptionStems) >= SYNONYM_COVERAGE;
}

function scoreSibling(entry: GlossaryEntry, other: GlossaryEntry): number {
  const agreementCount = Number(other.genus === entry.genus) + Number(other.runIndex === entry.runIndex);
  return SIBLING_BONUS * agreementCount + scoreProximity(entry.fact, other.fact);
}
