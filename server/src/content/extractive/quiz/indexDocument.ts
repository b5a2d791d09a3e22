import { groupBy, memoize, uniq, uniqBy } from 'es-toolkit';
import type { SourceBlock } from '../../../extraction/types.ts';
import type { Fact } from '../facts/types.ts';
import { removeParentheticals } from '../language/words.ts';
import { indexFullNames } from '../terms/abbreviations.ts';
import { areOpposedTerms } from './lexicon/opposites.ts';
import { findEnumerations } from './text/enumerations.ts';
import { findAgencies } from './text/findAgencies.ts';
import { listGlossaryEntries, type GlossaryEntry } from './text/glossary.ts';
import { listLabels, listRoleTerms } from './text/labelTerms.ts';
import { listSentences, type Sentence } from './text/sentences.ts';
import { createPhraseKey } from './text/stems.ts';
import { indexTerms, isEstablishedTerm, isRole, isVagueTerm, type Term } from './text/terms.ts';

/** What the techniques need from the text around a lesson, to find distractors and to check that they are false. */
export interface DocumentIndex {
  /** The text of all blocks. */
  text: string;
  facts: Fact[];
  sentences: Sentence[];
  /** Returns the sentences that mention a phrase. */
  findMentions(phrase: string): Sentence[];
  /** True for opposites, and for terms that the document lists together, defines side by side or gives sibling sections. */
  areContrasted(term: string, otherTerm: string): boolean;
  glossary: GlossaryEntry[];
  /** The phrase keys of the headings, the defined terms and the abbreviated names. */
  labelKeys: Set<string>;
  termsByKey: Map<string, Term>;
  distractorTerms: Term[];
  roles: Term[];
  /** Returns the full name of an abbreviation that any block spells out, and any other text as it is. */
  spellOut(text: string): string;
  agencies: string[];
}

/** A document with fewer established terms than this needs all its phrases as distractors. */
const MIN_ESTABLISHED_TERM_COUNT = 30;

export function indexDocument(facts: Fact[], blocks: SourceBlock[]): DocumentIndex {
  const sentences = facts.flatMap(listSentences);
  const glossary = listGlossaryEntries(facts);
  const labelSets = listLabelSets(facts, glossary);
  const documentText = blocks.map(({ text }) => text).join('\n');
  const fullNames = indexFullNames(blocks);
  const labels = [...labelSets, ...fullNames, listLabels(blocks)].flat();
  const labelKeys = new Set(labels.map(createPhraseKey));
  const termsByKey = indexTerms(sentences, labelKeys);

  const terms = [...termsByKey.values()].filter((term) => !isVagueTerm(term));
  const establishedTerms = terms.filter(isEstablishedTerm);
  const distractorTerms = establishedTerms.length < MIN_ESTABLISHED_TERM_COUNT ? terms : establishedTerms;
  const roles = [...distractorTerms, ...listRoleTerms(uniq(labels))].filter(isRole);
  return {
    text: documentText,
    facts,
    sentences,
    findMentions: createMentionFinder(sentences),
    areContrasted: createContrastTest([
      ...labelSets,
      ...sentences.flatMap(({ text }) => findEnumerations(text)),
    ]),
    glossary,
    labelKeys,
    termsByKey,
    distractorTerms,
    roles: uniqBy(roles, ({ text }) => createPhraseKey(text)),
    spellOut: (text) => fullNames.get(text) ?? text,
    agencies: findAgencies(documentText, fullNames),
  };
}

/** Returns the headings by their parent, and the defined terms by their run. */
function listLabelSets(facts: Fact[], glossary: GlossaryEntry[]): string[][] {
  const factGroups = Object.values(
    groupBy(facts, ({ headingPath }) => JSON.stringify(headingPath.slice(0, -1))),
  );
  const runs = Object.values(groupBy(glossary, ({ runIndex }) => runIndex));
  return [
    ...factGroups.map((group) =>
      uniq(group.flatMap(({ headingPath }) => headingPath.slice(-1))).map(removeParentheticals),
    ),
    ...runs.map((run) => run.map(({ term }) => term)),
  ];
}

function createMentionFinder(sentences: Sentence[]): DocumentIndex['findMentions'] {
  const findByKey = memoize((key: string) => sentences.filter(({ phraseKey }) => phraseKey.includes(key)));
  return (phrase) => findByKey(createPhraseKey(phrase));
}

function createContrastTest(termSets: string[][]): DocumentIndex['areContrasted'] {
  const keySets = termSets.map((terms) => terms.map(createPhraseKey));
  const findSiblingKeys = memoize(
    (key: string) => new Set(keySets.filter((keys) => keys.includes(key)).flat()),
  );
  return (term, otherTerm) =>
    findSiblingKeys(createPhraseKey(term)).has(createPhraseKey(otherTerm)) ||
    areOpposedTerms(term, otherTerm);
}
