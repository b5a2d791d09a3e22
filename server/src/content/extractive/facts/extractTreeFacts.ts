import { uniqBy } from 'es-toolkit';
import { isMostlyNames } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { QUANTITY } from '../language/vocabulary.ts';
import { formatSentence, trimPunctuation } from '../language/words.ts';
import { attachPredicates } from './attachPredicates.ts';
import type { TextNode } from './buildPassages.ts';
import {
  announcesList,
  hasLabel,
  isDependent,
  isListQuestion,
  isSelfContained,
  isSubheading,
  isVerbPhrase,
} from './classifyNodes.ts';
import { continueFact, isComment, isSentenceTail } from './continueFact.ts';
import { createListFacts, readListItem } from './createListFacts.ts';
import { createStatementFact } from './createStatementFact.ts';
import { extendScope, extractProseFacts } from './extractProseFacts.ts';
import { isExampleResult } from './findRejectionReason.ts';
import { isDisclaimer } from './joinListItems.ts';
import { findLeadInIndex, isBinding, isEmptyLeadIn, resolveLeadIn } from './leadIns.ts';
import { nameCountedItems } from './nameCountedItems.ts';
import { CONTINUATION_PREFIX } from './nestAttributeLines.ts';
import { isStrayName, splitIntoRuns } from './splitIntoRuns.ts';
import { splitLabel } from './splitLabel.ts';
import { splitOffRemarks } from './splitOffRemarks.ts';
import type { Fact, FactScope } from './types.ts';

const DEFAULT_LEAD_IN = 'From the notes';
const PRONOUN_OPENING = /^(?:it|they)\b/i;
const MAX_UNANNOUNCED_ITEM_COUNT = 2;
const OVERVIEW_SUFFIX = /(?: [–-]|:)(?: \w+)? overview$/i;
const DEFINITION_QUESTION = /^What (?:is|are) (.+)\?$/;
/** In "must bring a battery" the subject is the reader, and a semicolon would cut a series of predicates. */
const DUTY_OR_CLAUSES = /^(?:must|should|can|may)\b|[;:.] /i;
const CONDITIONAL_ANNOUNCEMENT =
  /^([^,.]+), (?:the following \w+ should be taken|(?:do|take) the following(?: \w+)?)$/;

/** Extracts the facts of a paragraph or list item and of the items nested in it. */
export function extractNodeFacts({ block, children }: TextNode, parentScope: FactScope): Fact[] {
  const scope = { ...parentScope, blockIndexes: [block.index, ...parentScope.blockIndexes] };
  const { label, body } = splitLabel(block);
  const sentences = splitSentences(body);
  if (children.length === 0 && label === '' && isQuantifiedCaption(body)) {
    return extractSiblingFacts([{ block: { ...block, text: trimPunctuation(body) }, children }], parentScope);
  }
  if (children.length === 0) {
    const bodyWithoutLeadIn = sentences.slice(0, -1).join(' ');
    return extractProseFacts({ label, body: body.endsWith(':') ? bodyWithoutLeadIn : body }, scope);
  }
  if (label === '' && (isSubheading(body) || isListQuestion(body))) {
    return children[0]?.block.text.startsWith(CONTINUATION_PREFIX) || isVerbPhrase(body)
      ? extractSiblingFacts(children, scope, createOwnerFacts(block, scope))
      : extractSiblingFacts(children, extendScope(scope, trimPunctuation(body)));
  }
  const childScope = isExampleResult(block.text) ? scope : extendScope(scope, label);
  const leadInIndex = findLeadInIndex(sentences);
  const sourceLeadIn = sentences[leadInIndex];
  if (sourceLeadIn === undefined) {
    const parentFacts = extractProseFacts({ label, body }, scope);
    return extractSiblingFacts(
      parentFacts.length > 0 ? children : children.filter(isSelfContained),
      childScope,
      parentFacts,
    );
  }
  const precedingSentences = sentences.slice(0, leadInIndex);
  const precedingFacts = extractProseFacts({ label, body: precedingSentences.join(' ') }, scope);
  const leadIn = resolveLeadIn(sourceLeadIn, label, precedingFacts.at(-1));
  if (leadIn === undefined) {
    const standsAlone = isBinding(sourceLeadIn) ? hasLabel : isSelfContained;
    return [...precedingFacts, ...extractEach(children.filter(standsAlone), childScope)];
  }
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
  for (const [index, run] of splitIntoRuns(nameCountedItems(nodes)).entries()) {
    if (run.length === 1 && run.every((node) => isSelfContained(node) && !isSentenceTail(node))) {
      factGroups.push(extractEach(run, scope));
      continue;
    }
    const previousFacts = factGroups.at(-1) ?? [];
    const needsPrevious =
      index === 0 ||
      run.slice(0, 1).some((node) => isDependent(node) || isSentenceTail(node)) ||
      (run.length === 1 && run.every(isComment));
    const previous = previousFacts.at(-1);
    const parentTerm = index === 0 && previous?.kind === 'definition' ? previous.term : '';
    const continued = needsPrevious ? continueFact(previous, run, parentTerm) : undefined;
    if (continued) {
      previousFacts.splice(-1, 1, continued);
    } else if (!isStrayName(run, nodes)) {
      const phrases = run.filter(
        (node) => !isDependent(node) || (index === 0 && PRONOUN_OPENING.test(node.block.text)),
      );
      // A question that earlier items have answered is not asked again.
      const subject = index === 0 ? heading : (DEFINITION_QUESTION.exec(heading)?.[1] ?? heading);
      factGroups.push(createPhraseFacts(subject, phrases, scope));
    }
  }
  return factGroups.flat();
}

/** "Scored at 1 and 5 minutes:" introduces a table, and states a fact of its own. */
function isQuantifiedCaption(text: string): boolean {
  return text.endsWith(':') && QUANTITY.test(text) && !announcesList(trimPunctuation(text));
}

/** A phrase that the items under it continue is spoken with its heading, unless it is a name. */
function createOwnerFacts(block: TextNode['block'], scope: FactScope): Fact[] {
  const heading = scope.headingPath.at(-1);
  return heading === undefined || isMostlyNames(block.text)
    ? [createStatementFact(formatSentence(block.text), scope)]
    : createPhraseFacts(heading, [{ block, children: [] }], scope);
}

/** Makes one sentence of phrases that are all predicates of `subject`, and a list of any others. */
function createPhraseFacts(subject: string, nodes: TextNode[], scope: FactScope): Fact[] {
  const listFacts = createListFacts(subject, nodes, scope);
  const [fact] = listFacts;
  if (!fact || listFacts.length > 1 || fact.items.some((item) => DUTY_OR_CLAUSES.test(item)))
    return listFacts;
  const sentence = attachPredicates(subject.replace(OVERVIEW_SUFFIX, ''), fact.items);
  if (sentence === undefined) return listFacts;
  return [createStatementFact(formatSentence(sentence), { ...scope, blockIndexes: fact.blockIndexes })];
}

function extractIntroducedFacts(leadIn: string, nodes: TextNode[], scope: FactScope): Fact[] {
  const names = listItemNames(nodes);
  if (names) return [...createListFacts(leadIn, names, scope), ...extractEach(nodes, scope)];
  const splitNodes = removeSharedLabel(nodes).map(splitOffRemarks);
  const items = splitNodes.map(({ item }) => item);
  const condition =
    nodes.length <= MAX_UNANNOUNCED_ITEM_COUNT ? CONDITIONAL_ANNOUNCEMENT.exec(leadIn)?.[1] : undefined;
  const listFacts = createListFacts(condition ?? leadIn, items, scope);
  const isBrokenUp = listFacts.length > 1 || (nodes.length > 1 && listFacts[0]?.items.length === 1);
  const needsLeadIn = isBinding(leadIn) || nodes.some((node) => readListItem(node) && !isSelfContained(node));
  if ((isBrokenUp || isEmptyLeadIn(leadIn)) && !needsLeadIn)
    return extractEach(nodes.filter(isSelfContained), scope);
  const longSublists = items.filter((node) => node.children.length > 0 && !readListItem(node));
  const remarks = splitNodes.flatMap(({ remark }) => remark ?? []);
  return [...listFacts, ...extractEach([...longSublists, ...remarks], scope)];
}

/** Reduces each item to its label, or returns undefined when the labels do not tell the items apart. */
function listItemNames(nodes: TextNode[]): TextNode[] | undefined {
  const isNamed = (node: TextNode): boolean =>
    hasLabel(node) || (node.children.length > 0 && isSubheading(node.block.text));
  if (nodes.length === 1 || !nodes.every(isNamed) || nodes.filter(hasLabel).length <= nodes.length / 2)
    return undefined;
  const names = nodes.map(({ block }) => ({
    block: { ...block, text: splitLabel(block).label || trimPunctuation(block.text) },
    children: [],
  }));
  return uniqBy(names, ({ block }) => block.text).length === names.length ? names : undefined;
}

/** Of "Tablets: 5 mg" and "Tablets: 10 mg", only the first needs the label. */
function removeSharedLabel(nodes: TextNode[]): TextNode[] {
  return nodes.map((node, index) => {
    const { label, body } = splitLabel(node.block);
    const previous = nodes[index - 1];
    const isRepeated = label !== '' && previous && splitLabel(previous.block).label === label;
    return isRepeated ? { ...node, block: { ...node.block, text: body } } : node;
  });
}

function extractEach(nodes: TextNode[], scope: FactScope): Fact[] {
  return nodes.flatMap((node) => extractNodeFacts(node, scope));
}
