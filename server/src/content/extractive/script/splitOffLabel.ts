import type { Fact } from '../facts/types.ts';
import { countWords, removeParentheticals } from '../language/words.ts';

export interface LabeledText {
  label: string;
  body: string;
}

const MAX_LABEL_WORD_COUNT = 10;

/** The term that a fact defines, its label, or the subject of its table row. */
export function getFactName(fact: Fact): string | undefined {
  if (fact.kind === 'definition') return fact.term;
  if (fact.kind === 'tableRow') return fact.cells[0]?.value;
  return 'label' in fact ? fact.label : undefined;
}

/** Splits a fact that is worded as "Label: body", where the label is its term, row or heading and no sentence. */
export function splitOffLabel(fact: Fact): LabeledText | undefined {
  if (fact.kind === 'list' && fact.leadIn.endsWith('?'))
    return { label: fact.leadIn, body: fact.spokenItems };
  const label = [getFactName(fact), fact.headingPath.at(-1)].find(
    (name) => name !== undefined && fact.text.toLowerCase().startsWith(`${name.toLowerCase()}: `),
  );
  if (label === undefined || countWords(removeParentheticals(label)) > MAX_LABEL_WORD_COUNT) return undefined;
  return { label, body: fact.text.slice(`${label}: `.length) };
}
