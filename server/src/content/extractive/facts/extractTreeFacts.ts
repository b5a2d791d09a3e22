import { parseClause } from '../language/parseClause.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { countWords, formatSentence, trimPunctuation } from '../language/words.ts';
import type { TextNode } from './buildPassages.ts';
import { createListFacts, readListItem } from './createListFacts.ts';
import { dependsOnContext } from './dependsOnContext.ts';
import { extendScope, extractProseFacts, isStandaloneSentence } from './extractProseFacts.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { splitLabel } from './splitLabel.ts';
import type { Fact, FactScope } from './types.ts';

const MAX_SUBHEADING_WORD_COUNT = 9;
const LIST_ANNOUNCEMENT =
  /:$|\b(?:the following|as follows)\b|\b(?:includes?|including|such as|are|to|by|of|for|with|if|when)$/i;
/** The items under such a lead-in are true only together with it. */
const BINDING_LEAD_IN =
  /\b(?:if|when|unless|must|shall|should|may|not|never|avoid|except|requires?|required|to|by|that)\b/i;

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
  if (label === '' && isSubheading(body)) {
    return extractSiblingFacts(children, extendScope(scope, trimPunctuation(body)));
  }
  const childScope = extendScope(scope, label);
  if (!LIST_ANNOUNCEMENT.test(lastSentence)) {
    return extractSiblingFacts(children, childScope, extractProseFacts({ label, body }, scope));
  }
  const precedingFacts = extractProseFacts({ label, body: bodyWithoutLeadIn }, scope);
  const leadIn = resolveLeadIn(lastSentence, label, precedingFacts);
  if (leadIn === undefined) return [...precedingFacts, ...extractLabeledItemFacts(children, childScope)];
  const unusedFacts = precedingFacts.filter((fact) => !leadIn.startsWith(fact.text));
  return [...unusedFacts, ...extractIntroducedFacts(leadIn, children, childScope)];
}

/**
 * Extracts the facts of list items that no sentence introduces. Whole sentences stand alone. Phrases continue
 * the parent item's fact, or else take the nearest heading as their subject.
 */
export function extractSiblingFacts(nodes: TextNode[], scope: FactScope, parentFacts: Fact[] = []): Fact[] {
  const facts = [...parentFacts];
  let canContinue = facts.length > 0;
  for (const [index, run] of splitIntoRuns(nodes).entries()) {
    const previousCount = facts.length;
    const previous = facts.at(-1);
    const isDependent = run.slice(0, 1).some((node) => dependsOnContext(splitLabel(node.block).body));
    const heading = scope.headingPath.at(-1);
    if (run.every(isSelfContained)) {
      facts.push(...run.flatMap((node) => extractNodeFacts(node, scope)));
    } else if (previous && canContinue && (isDependent || index === 0)) {
      facts.splice(-1, 1, continueFact(previous, run));
    } else if (!isDependent || index === 0) {
      facts.push(...createListFacts(heading ?? 'Key points', run.map(readListItem), scope));
    }
    canContinue = facts.length > previousCount;
  }
  return facts;
}

function extractIntroducedFacts(leadIn: string, nodes: TextNode[], scope: FactScope): Fact[] {
  const listFacts = createListFacts(leadIn, nodes.map(readListItem), scope);
  const labels = nodes.map((node) => splitLabel(node.block).label);
  if (labels.includes('') || nodes.length === 1) {
    const canStandAlone = !BINDING_LEAD_IN.test(leadIn) && nodes.every(isSelfContained);
    return listFacts.length > 1 && canStandAlone ? extractSiblingFacts(nodes, scope) : listFacts;
  }
  const labelItems = nodes.map(({ block }, index) =>
    readListItem({ block: { ...block, text: labels[index] ?? '' }, children: [] }),
  );
  return [...createListFacts(leadIn, labelItems, scope), ...extractLabeledItemFacts(nodes, scope)];
}

function extractLabeledItemFacts(nodes: TextNode[], scope: FactScope): Fact[] {
  return nodes
    .filter((node) => splitLabel(node.block).label !== '')
    .flatMap((node) => extractNodeFacts(node, scope));
}

/** Makes a list's lead-in self-contained, or returns undefined when that is impossible. */
function resolveLeadIn(sentence: string, label: string, precedingFacts: Fact[]): string | undefined {
  const leadIn = trimPunctuation(sentence);
  const previous = precedingFacts.at(-1);
  if (!isSpeakable(sentence)) return undefined;
  if (label !== '' && !previous && !parseClause(leadIn)) return `${label}: ${leadIn}`;
  if (!dependsOnContext(sentence)) return leadIn;
  return previous && `${previous.text} ${leadIn}`;
}

function continueFact(fact: Fact, nodes: TextNode[]): Fact {
  const items = nodes.flatMap((node) => readListItem(node) ?? []);
  return {
    ...fact,
    text: [fact.text, ...items.map((item) => formatSentence(item.text))].join(' '),
    blockIndexes: [...fact.blockIndexes, ...items.flatMap((item) => item.blockIndexes)],
  };
}

/** Each self-contained item is a run of its own, and consecutive other items share one. */
function splitIntoRuns(nodes: TextNode[]): TextNode[][] {
  const runs: TextNode[][] = [[]];
  for (const node of nodes) {
    if (isSelfContained(node)) runs.push([node], []);
    else runs.at(-1)?.push(node);
  }
  return runs.filter((run) => run.length > 0);
}

function isSelfContained({ block, children }: TextNode): boolean {
  const { label, body } = splitLabel(block);
  const [sentence = ''] = splitSentences(body);
  if (label !== '') return true;
  return !dependsOnContext(sentence) && (children.length > 0 || isStandaloneSentence(sentence));
}

function isSubheading(text: string): boolean {
  const phrase = trimPunctuation(text);
  return (
    countWords(phrase) <= MAX_SUBHEADING_WORD_COUNT &&
    isSpeakable(phrase) &&
    !LIST_ANNOUNCEMENT.test(phrase) &&
    !parseClause(phrase)?.predicate
  );
}
