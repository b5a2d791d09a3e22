import { sumBy } from 'es-toolkit';
import type { DraftBlock, DraftDocument } from '../draftBlock.ts';
import { MaterialError } from '../MaterialError.ts';
import { normalizeCharacters } from '../prose/characters.ts';
import { isEnglish } from '../prose/isEnglish.ts';
import { convertAnsweredQuestions } from '../questions/convertAnsweredQuestions.ts';
import { convertMultipleChoice } from '../questions/convertMultipleChoice.ts';
import type { ExtractedDocument, SkipReason } from '../types.ts';
import { cleanBlocks, removeSectionReferences } from './cleanBlocks.ts';
import { cleanText } from './cleanText.ts';
import { markInterruptedSentences, removeDanglingSentences } from './incompleteSentences.ts';
import { listSkippedPages, type StepResult } from './listSkippedPages.ts';
import { nameTableRows } from './nameTableRows.ts';
import { removeContents } from './removeContents.ts';
import { removeByline, removeImprints } from './removeCredits.ts';
import { removeExercises, removeObjectives } from './removeExercises.ts';
import { removeEmptySections, removeFragments } from './removeFragments.ts';
import { removeOverlays } from './removeOverlays.ts';
import { removeFrontMatter, removeReferences } from './removeSections.ts';
import {
  convertFragmentsToList,
  joinWrappedItems,
  nestIntroducedParagraphs,
  promoteHeadings,
  resolveLabels,
  resolveListMarkers,
} from './structure.ts';

interface CleanupStep {
  apply(blocks: DraftBlock[]): DraftBlock[];
  /** Why a page is skipped when this step removes most of its text. The default is 'nothingToTeach'. */
  skipReason?: SkipReason;
}

const CLEANUP_STEPS: CleanupStep[] = [
  { apply: normalizeBlocks },
  { apply: convertKeyedQuestions, skipReason: 'unansweredQuestions' },
  { apply: removeOverlays, skipReason: 'duplicate' },
  { apply: convertAnsweredQuestions },
  { apply: promoteHeadings },
  { apply: removeContents, skipReason: 'contents' },
  { apply: removeByline },
  { apply: removeImprints },
  { apply: removeObjectives },
  { apply: removeFrontMatter, skipReason: 'frontMatter' },
  { apply: removeReferences, skipReason: 'references' },
  { apply: removeExercises, skipReason: 'unansweredQuestions' },
  { apply: resolveListMarkers },
  { apply: joinWrappedItems },
  { apply: nestIntroducedParagraphs },
  { apply: removeSectionReferences },
  { apply: markInterruptedSentences },
  { apply: cleanBlocks },
  { apply: nameTableRows },
  { apply: removeFragments },
  { apply: removeDanglingSentences },
  { apply: removeEmptySections },
  { apply: convertFragmentsToList },
  { apply: resolveLabels },
];

/** A test paper's instructions are at most this share of its text. */
const MAX_INSTRUCTIONS_RATIO = 0.25;

/** Applies the cleanup that all kinds of source share, and accounts for every page. */
export function finishDocument(draft: DraftDocument): ExtractedDocument {
  const steps: StepResult[] = [];
  let { blocks } = draft;
  for (const { apply, skipReason = 'nothingToTeach' } of CLEANUP_STEPS) {
    const output = apply(blocks);
    steps.push({ input: blocks, output, skipReason });
    blocks = output;
  }
  return {
    title: cleanText(draft.title ?? '') || null,
    pageCount: draft.pageCount,
    blocks: blocks.map((block, index) => ({ index, ...block })),
    skippedPages: listSkippedPages(draft, steps, blocks),
    isEnglish: isEnglish(blocks.map((block) => block.text).join(' ')),
  };
}

function normalizeBlocks(blocks: DraftBlock[]): DraftBlock[] {
  return blocks.map((block) => ({ ...block, text: normalizeCharacters(block.text) }));
}

function convertKeyedQuestions(blocks: DraftBlock[]): DraftBlock[] {
  const converted = convertMultipleChoice(blocks);
  const countCharacters = (items: DraftBlock[]): number => sumBy(items, (block) => block.text.length);
  const hasOnlyInstructions = countCharacters(converted) < countCharacters(blocks) * MAX_INSTRUCTIONS_RATIO;
  if (hasOnlyInstructions && !converted.some((block) => block.kind === 'question')) {
    throw new MaterialError('noAnswerKey', 'the document consists of multiple-choice questions with no key');
  }
  return converted;
}
