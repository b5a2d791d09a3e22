import { takeWhile } from 'es-toolkit';
import { createCitation } from '../../retrieval/citations.ts';
import { getSubjectSentence, type Passage } from '../../retrieval/createPassages.ts';
import type { PassageMatch } from '../../retrieval/searchPassages.ts';
import type { Answer } from '../../types.ts';
import { trimPunctuation } from '../language/words.ts';

export const MAX_CITATION_COUNT = 3;

const MAX_SENTENCE_COUNT = 3;
const MAX_LIST_ITEM_COUNT = 8;

/** Quotes the best sentences of a match. A list completes the sentence that introduces it, so it is quoted too. */
export function quotePassage({
  passage,
  sentenceScores,
}: Pick<PassageMatch, 'passage' | 'sentenceScores'>): Answer {
  const [firstChild] = passage.children;
  if (passage.block.kind === 'heading' && firstChild && !isListEntry(firstChild)) {
    return quotePassage({ passage: firstChild, sentenceScores: [] });
  }

  const sentenceIndexes = selectSentenceIndexes(passage, sentenceScores);
  const reachesEnd = sentenceIndexes.includes(passage.sentences.length - 1);
  const listItems = reachesEnd ? takeWhile(passage.children, isListEntry) : [];
  return formatAnswer(passage, joinAdjacentSentences(passage.sentences, sentenceIndexes), listItems);
}

export function formatBullets(items: string[]): string {
  return items.map((item) => `• ${item}`).join('\n');
}

function isListEntry({ block }: Passage): boolean {
  return block.kind === 'listItem' || block.kind === 'tableRow';
}

/** Among equal scores, the sentence nearest to the best one wins, since it often holds a pronoun's subject. */
function selectSentenceIndexes({ sentences }: Passage, scores: number[]): number[] {
  const bestIndex = scores.indexOf(Math.max(...scores));
  return sentences
    .map((_sentence, index) => ({ index, score: scores[index] ?? 0, distance: Math.abs(index - bestIndex) }))
    .sort((first, second) => second.score - first.score || first.distance - second.distance)
    .slice(0, MAX_SENTENCE_COUNT)
    .map(({ index }) => index);
}

function joinAdjacentSentences(sentences: string[], selectedIndexes: number[]): string[] {
  const runs: string[][] = [];
  for (const [index, sentence] of sentences.entries()) {
    if (!selectedIndexes.includes(index)) continue;
    if (!selectedIndexes.includes(index - 1)) runs.push([]);
    runs.at(-1)?.push(sentence);
  }
  return runs.map((run) => run.join(' '));
}

function formatAnswer(passage: Passage, quotes: string[], listItems: Passage[]): Answer {
  const itemCitations = listItems
    .slice(0, MAX_LIST_ITEM_COUNT)
    .map((item) => createCitation(item.block, getSubjectSentence(item)));
  const omittedItemCount = listItems.length - itemCitations.length;
  const lines = [
    formatAttribution(passage),
    `“${quotes.join(' … ')}”`,
    formatBullets(itemCitations.map(({ quote }) => quote)),
    omittedItemCount > 0 ? `The list has ${omittedItemCount} more.` : '',
  ];
  const citations = [...quotes.map((quote) => createCitation(passage.block, quote)), ...itemCitations];
  return {
    text: lines.filter((line) => line !== '').join('\n'),
    citations: citations.slice(0, MAX_CITATION_COUNT),
  };
}

/** Names the heading or lead-in, without which a rule for one case would read as a rule for all. */
function formatAttribution({ ancestors }: Passage): string {
  const nearestHeadingIndex = ancestors.findLastIndex((ancestor) => ancestor.block.kind === 'heading');
  const subjects = ancestors
    .slice(Math.max(0, nearestHeadingIndex))
    .map((ancestor) => trimPunctuation(getSubjectSentence(ancestor)));
  return subjects.length > 0 ? `Under “${subjects.join(' › ')}”, your document says:` : 'Your document says:';
}
