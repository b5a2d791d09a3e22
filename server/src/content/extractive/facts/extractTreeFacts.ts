import { isSentence } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { countWords, formatSentence, trimPunctuation } from '../language/words.ts';
import type { TextNode } from './buildPassages.ts';
import {
  announcesList,
  hasLabel,
  isDependent,
  isListQuestion,
  isSelfContained,
  isStrayName,
  isSubheading,
  splitIntoRuns,
  splitOffRemarks,
} from './classifyNodes.ts';
import { createListFacts, readListItem } from './createListFacts.ts';
import { createStatementFact } from './createStatementFact.ts';
import { dependsOnContext, removeAdditiveConnective } from './dependsOnContext.ts';
import { extendScope, extractProseFacts } from './extractProseFacts.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { MAX_STATEMENT_WORD_COUNT } from './groupSentences.ts';
import { isDisclaimer } from './joinListItems.ts';
import { CONTINUATION_PREFIX } from './nestAttributeLines.ts';
import { splitLabel } from './splitLabel.ts';
import type { Fact, FactScope } from './types.ts';

const DEFAULT_LEAD_IN = 'From the notes';
/** The items under such a lead-in are true only together with it. */
const BINDING_LEAD_IN =
  /\b(?:if|when|unless|must|shall|should|may|not|except|requires?|required|to|by|that|errors|unsafe)\b/i;
const PRONOUN_OPENING = /^(?:it|they)\b/i;
/** In a lead-in, "these steps" points forward to the list. */
const FORWARD_REFERENCE = /\b(?:these|this)(?=(?: [\w-]+){1,3}$)/;

/** Extracts the facts of a paragraph or list item and of the items nested in it. */
export function extractNodeFacts({ block, children }: TextNode, parentScope: FactScope): Fact[] {
  const scope = { ...parentScope, blockIndexes: [block.index, ...parentScope.blockIndexes] };
  const { label, body } = splitLabel(block);
  const sentences = splitSentences(body);
  const lastSentence = sentences.at(-1) ?? '';
  const bodyWithoutLeadIn = sentences.slice(0, -1).join(' ');
  if (children.length === 0) {
    return extractProseFacts({ label, body: body.endsWith(':') ? bodyWithoutLeadIn : body }, scope);
  }
  if (label === '' && (isSubheading(body) || isListQuestion(body))) {
    return children[0]?.block.text.startsWith(CONTINUATION_PREFIX)
      ? extractSiblingFacts(children, scope, [createStatementFact(formatSentence(body), scope)])
      : extractSiblingFacts(children, extendScope(scope, trimPunctuation(body)));
  }
  const childScope = extendScope(scope, label);
  if (!announcesList(lastSentence)) {
    const parentFacts = extractProseFacts({ label, body }, scope);
    return extractSiblingFacts(
      parentFacts.length > 0 ? children : children.filter(isSelfContained),
      childScope,
      parentFacts,
    );
  }
  const precedingFacts = extractProseFacts({ label, body: bodyWithoutLeadIn }, scope);
  const leadIn = resolveLeadIn(lastSentence, label, precedingFacts.at(-1));
  if (leadIn === undefined) return [...precedingFacts, ...extractEach(children.filter(hasLabel), childScope)];
  const unusedFacts = precedingFacts.filter((fact) => !leadIn.startsWith(fact.text));
  return [...unusedFacts, ...extractIntroducedFacts(leadIn, children, childScope)];
}

/**
 * Extracts the facts of list items that no sentence introduces. Whole sentences stand alone. Phrases continue
 * the parent item's fact, or else take the nearest heading as their subject.
 */
export function extractSiblingFacts(nodes: TextNode[], scope: FactScope, parentFacts: Fact[] = []): Fact[] {
  const heading = scope.headingPath.at(-1) ?? DEFAULT_LEAD_IN;
  if (isDisclaimer(heading)) return [...parentFacts, ...createListFacts(heading, nodes, scope)];
  const factGroups = [parentFacts];
  for (const [index, run] of splitIntoRuns(nodes).entries()) {
    const previousFacts = factGroups.at(-1) ?? [];
    const needsPrevious = run.slice(0, 1).some(isDependent);
    if (run.every(isSelfContained)) {
      factGroups.push(extractEach(run, scope));
      continue;
    }
    const continued = index === 0 || needsPrevious ? continueFact(previousFacts.at(-1), run) : undefined;
    if (continued) {
      previousFacts.splice(-1, 1, continued);
    } else if (!isStrayName(run, nodes)) {
      const phrases = run.filter(
        (node) => !isDependent(node) || (index === 0 && PRONOUN_OPENING.test(node.block.text)),
      );
      factGroups.push(createListFacts(heading, phrases, scope));
    }
  }
  return factGroups.flat();
}

function extractIntroducedFacts(leadIn: string, nodes: TextNode[], scope: FactScope): Fact[] {
  if (nodes.length > 1 && nodes.every(hasLabel)) {
    const labelNodes = nodes.map(({ block }) => ({
      block: { ...block, text: splitLabel(block).label },
      children: [],
    }));
    return [...createListFacts(leadIn, labelNodes, scope), ...extractEach(nodes, scope)];
  }
  const splitNodes = nodes.map(splitOffRemarks);
  const items = splitNodes.map(({ item }) => item);
  const listFacts = createListFacts(leadIn, items, scope);
  const isBinding = BINDING_LEAD_IN.test(leadIn) || isDisclaimer(leadIn);
  if (listFacts.length > 1 && !isBinding && nodes.every(isSelfContained)) {
    return extractEach(nodes, scope);
  }
  const longSublists = items.filter((node) => node.children.length > 0 && !readListItem(node));
  const remarks = splitNodes.flatMap(({ remark }) => remark ?? []);
  return [...listFacts, ...extractEach([...longSublists, ...remarks], scope)];
}

function extractEach(nodes: TextNode[], scope: FactScope): Fact[] {
  return nodes.flatMap((node) => extractNodeFacts(node, scope));
}

/** Makes a list's lead-in self-contained, or returns undefined when that is impossible. */
function resolveLeadIn(sentence: string, label: string, previous: Fact | undefined): string | undefined {
  const leadIn = trimPunctuation(removeAdditiveConnective(sentence));
  if (!isSpeakable(sentence)) return undefined;
  if (label !== '' && !previous && !isSentence(leadIn)) return `${label}: ${leadIn}`;
  if (!dependsOnContext(leadIn.replace(FORWARD_REFERENCE, 'the'))) return leadIn;
  return previous && `${previous.text} ${leadIn}`;
}

/** Returns undefined when there is no fact to continue, or the result would be too long. */
function continueFact(fact: Fact | undefined, nodes: TextNode[]): Fact | undefined {
  if (!fact) return undefined;
  const items = nodes.flatMap((node) => readListItem(node) ?? []);
  const text = [fact.text, ...items.map((item) => formatSentence(item.text))].join(' ');
  if (countWords(text) > MAX_STATEMENT_WORD_COUNT) return undefined;
  return {
    ...fact,
    text,
    blockIndexes: [...fact.blockIndexes, ...items.flatMap((item) => item.blockIndexes)],
  };
}
