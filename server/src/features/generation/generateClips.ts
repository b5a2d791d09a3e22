import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { questions, type QuestionRow } from '../../db/schema/courses.ts';
import type { TaskPayload } from '../../queue/tasks.ts';
import type { SpeechTurn } from '../../speech/types.ts';
import { tryUserTransaction } from '../account/userTransaction.ts';
import { findLessonWithCourse, listLessonQuestions } from '../lessons/queries.ts';
import { discardMedia, retainMedia, writeProvisionalMedia } from '../media/service.ts';

const RECALL_PAUSE_SEC = 4;

function createClipScript({ prompt, options, correctIndex, explanation }: QuestionRow): SpeechTurn[] {
  const correctOption = options[correctIndex];
  if (correctOption === undefined) throw new Error(`correctIndex ${correctIndex} is outside options`);
  return [
    { speaker: 'hostA', text: prompt, pauseAfterSec: RECALL_PAUSE_SEC },
    { speaker: 'hostB', text: correctOption, pauseAfterSec: 0 },
    { speaker: 'hostB', text: explanation, pauseAfterSec: 1 },
  ];
}

async function generateClip(context: AppContext, userId: string, question: QuestionRow): Promise<void> {
  const { mp3, durationSec } = await context.speechSynthesizer.synthesizeScript(createClipScript(question), {
    priority: 'low',
  });
  const clipPath = await writeProvisionalMedia(context, 'mp3', mp3);

  const outcome = await tryUserTransaction(context, userId, async ({ db }) => {
    const { rowCount } = await db
      .update(questions)
      .set({ clipPath, clipByteCount: mp3.length, clipDurationSec: Math.round(durationSec) })
      .where(and(eq(questions.id, question.id), isNull(questions.clipPath)));
    if (rowCount === 1) await retainMedia(db, clipPath);
    return rowCount === 1;
  });
  if (!outcome?.result) await discardMedia(context.db, clipPath);
}

/** Speaks each quiz question of a ready lesson that has no clip yet. Clips cost no credits. */
export async function generateClips(
  context: AppContext,
  { lessonId }: TaskPayload<'generateClips'>,
): Promise<void> {
  const target = await findLessonWithCourse(context.db, lessonId);
  if (!target) return;
  for (const question of await listLessonQuestions(context.db, lessonId)) {
    if (!question.clipPath) await generateClip(context, target.course.userId, question);
  }
}
