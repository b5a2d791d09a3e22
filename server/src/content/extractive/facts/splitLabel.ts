import { isTitleCase } from '../../../extraction/prose/sentences.ts';
import { parseClause } from '../language/parseClause.ts';
import { countWords, trimPunctuation } from '../language/words.ts';
import type { TextNode } from './buildPassages.ts';
import { dependsOnContext } from './dependsOnContext.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { isAttributeLabel } from './isAttributeLabel.ts';
import { lowerCapitalizedPhrase } from './lowerCapitalizedPhrase.ts';
import { removeReferences } from './removeReferences.ts';

export interface LabeledText {
  /** A glossary term or run-in heading; empty when the text has none. */
  label: string;
  body: string;
}

const MAX_UNMARKED_LABEL_WORD_COUNT = 6;
const SEPARATOR = /^(?: \([^()]{1,60}\))?\s?(?:[:.](?=\s|$)|[–—=]|-{1,2}(?=\s))\s*/;
const ARITHMETIC = /^[\d$]| [x×*/÷+−=-] /;
/** With its aside, "Example (abridged)" would pass for a title, and its sentences for rules. */
const EXAMPLE_ASIDE = /(?<=^Example) \([^()]*\)$/;
const DASH = /[–—-]/;
const UNMARKED_LABEL = /^(?:[^:;,.()–—=]|\([^()]{1,30}\)){2,70}?(?=: | [–—=-] |—[A-Z])/;
const RUN_IN_TITLE = /^\p{Lu}\p{Ll}+(?: \p{L}+){0,5} \p{Lu}\p{Ll}{3,}(?=\. \p{Lu})/u;
const UNFINISHED_PHRASE =
  /\b(?:such as|including|includes?|like|if|when|to|by|of|for|with|are|is)$|^(?:if|when)\b/i;

/** Classifying one list item asks for its label many times. */
const resultByBlock = new WeakMap<TextNode['block'], LabeledText>();

/** Separates "Half-life: the time…" into its label and body. A bold first word of a sentence is no label. */
export function splitLabel(block: TextNode['block']): LabeledText {
  const result = resultByBlock.get(block) ?? findLabeledText(block);
  resultByBlock.set(block, result);
  return result;
}

function findLabeledText(block: TextNode['block']): LabeledText {
  const text = removeReferences(block.text);
  const label = findMarkedLabel(text, block.label) ?? findUnmarkedLabel(text) ?? findRunInTitle(text) ?? '';
  const separator = SEPARATOR.exec(text.slice(label.length))?.[0];
  if (label === '' || separator === undefined) return { label: '', body: text };
  const body = text.slice(label.length + separator.length);
  if (body === '') return { label: '', body: text.replace(/\.$/, '') };
  // In "Business Plan - Annual Billing" the dash is part of one name.
  if (DASH.test(separator) && label.includes(' ') && isTitleCase(text)) return { label: '', body: text };
  if (separator.includes('=') && ARITHMETIC.test(body)) return { label: '', body: text };
  const fullLabel = label + separator.slice(0, separator.lastIndexOf(')') + 1);
  return isSpeakable(fullLabel)
    ? { label: lowerCapitalizedPhrase(fullLabel).replace(EXAMPLE_ASIDE, ''), body }
    : { label: '', body: text };
}

function findMarkedLabel(text: string, markedLabel = ''): string | undefined {
  const label = trimPunctuation(removeReferences(markedLabel));
  // Bold text with a colon inside holds a label and its body.
  return label !== '' &&
    !label.includes(': ') &&
    text.startsWith(label) &&
    SEPARATOR.test(text.slice(label.length))
    ? label
    : undefined;
}

function findUnmarkedLabel(text: string): string | undefined {
  const label = UNMARKED_LABEL.exec(text)?.[0].trimEnd();
  if (!label || countWords(label) > MAX_UNMARKED_LABEL_WORD_COUNT) return undefined;
  if (isAttributeLabel(label)) return label;
  return UNFINISHED_PHRASE.test(label) || dependsOnContext(label) || parseClause(label) ? undefined : label;
}

/** Finds "Number of Visits" in "Number of Visits. A higher count…". */
function findRunInTitle(text: string): string | undefined {
  const title = RUN_IN_TITLE.exec(text)?.[0];
  return title && isTitleCase(title) && !parseClause(title) ? title : undefined;
}
