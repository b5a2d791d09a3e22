import type { Fact } from '../facts/types.ts';
import { countWords, removeParentheticals } from '../language/words.ts';
import { getFactName } from './describeTopic.ts';

export interface LabeledText {
  label: string;
  body: string;
}

const MAX_LABEL_WORD_COUNT = 10;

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
