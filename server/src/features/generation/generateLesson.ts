import { eq } from 'drizzle-orm';
import type { LessonRequest } from '../../content/types.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { lessons } from '../../db/schema/courses.ts';
import { runWithAttemptLimit } from '../../queue/runWithAttemptLimit.ts';
import type { TaskPayload } from '../../queue/tasks.ts';
import { getUser } from '../account/users.ts';
import { getDocumentBlocks } from '../documents/queries.ts';
import { findLessonWithCourse, type LessonWithCourse } from '../lessons/queries.ts';
import { writeProvisionalMedia } from '../media/service.ts';
import { createLessonRecords } from './lessonRecords.ts';
import { recordAttemptStart, recordLessonFailure, recordLessonSuccess } from './progress.ts';

async function loadLessonRequest(db: Database, { lesson, course }: LessonWithCourse): Promise<LessonRequest> {
  const [blocks, lessonCount, { examName }] = await Promise.all([
    getDocumentBlocks(db, course.documentId),
    db.$count(lessons, eq(lessons.courseId, course.id)),
    getUser(db, course.userId),
  ]);
  return { blocks, courseTitle: course.title, lesson, lessonIndex: lesson.index, lessonCount, examName };
}

async function attemptLesson(
  context: AppContext,
  target: LessonWithCourse,
  attemptNumber: number,
): Promise<void> {
  const isStarted = await recordAttemptStart(context, target, attemptNumber);
  if (!isStarted) return;

  const request = await loadLessonRequest(context.db, target);
  const content = await context.contentGenerator.generateLesson(request);
  const audio = await context.speechSynthesizer.synthesizeScript(content.turns, { priority: 'normal' });

  const records = createLessonRecords(content, audio.turnStartSecs, request.blocks);
  const storedAudio = {
    audioPath: await writeProvisionalMedia(context, 'mp3', audio.mp3),
    audioByteCount: audio.mp3.length,
    durationSec: Math.round(audio.durationSec),
  };
  await recordLessonSuccess(context, target, storedAudio, records);
}

export async function generateLesson(
  context: AppContext,
  { lessonId }: TaskPayload<'generateLesson'>,
  attemptNumber: number,
): Promise<void> {
  const target = await findLessonWithCourse(context.db, lessonId);
  if (!target) return;

  await runWithAttemptLimit(context.logger, {
    attemptNumber,
    runAttempt: () => attemptLesson(context, target, attemptNumber),
    recordFailure: () => recordLessonFailure(context, target),
  });
}
