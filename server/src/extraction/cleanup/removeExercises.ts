import { sumBy } from 'es-toolkit';
import { groupConsecutive } from '../collections.ts';
import type { DraftBlock } from '../draftBlock.ts';
import { stripListMarker } from '../prose/markers.ts';
import { convertAnsweredQuestions } from '../questions/convertAnsweredQuestions.ts';
import { removeSections } from './removeSections.ts';

const EXERCISES_TITLE =
  /^(?:(?:self-check|review|practice|study|discussion|critical thinking|homework|chapter) ){1,2}(?:questions?|problems|exercises)$|^(?:exercises|problems|homework)$/i;
const TASK = /\?|(?:^|\. )(?:Calculate|Compute|Construct|Find|Show|Prove|Solve|Explain|Describe)\b/;
/** Above this share, the exercises are the material. */
const MAX_EXERCISE_RATIO = 0.5;
const OBJECTIVES_LEAD_IN = /\b(?:end of|after|completing)\b.{0,80} (?:will|should) be able to:$/i;

/** Removes sections of exercises, whose premises and workings are not facts. Answered questions stay. */
export function removeExercises(blocks: DraftBlock[]): DraftBlock[] {
  const retained = removeSections(blocks, isExerciseSection);
  if (measureLength(retained) < measureLength(blocks) * (1 - MAX_EXERCISE_RATIO)) return blocks;
  const retainedBlocks = new Set(retained);
  const isRetained = (block: DraftBlock): boolean => retainedBlocks.has(block);
  return groupConsecutive(blocks, (block, [first]) => isRetained(block) === isRetained(first)).flatMap(
    (group) =>
      isRetained(group[0])
        ? group
        : convertAnsweredQuestions(group).filter(({ kind }) => kind === 'question' || kind === 'heading'),
  );
}

function isExerciseSection(title: string, firstBlocks: DraftBlock[]): boolean {
  return EXERCISES_TITLE.test(title) && firstBlocks.some(({ text }) => TASK.test(stripListMarker(text)));
}

function measureLength(blocks: DraftBlock[]): number {
  return sumBy(blocks, ({ text }) => text.length);
}

/** Removes "By the end of this unit, you will be able to:" and its list. */
export function removeObjectives(blocks: DraftBlock[]): DraftBlock[] {
  let isInObjectives = false;
  return blocks.filter(({ kind, text }) => {
    isInObjectives =
      kind === 'listItem' ? isInObjectives : text.endsWith(':') && OBJECTIVES_LEAD_IN.test(text);
    return !isInObjectives;
  });
}
