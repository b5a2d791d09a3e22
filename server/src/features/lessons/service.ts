import { and, eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Database } from '../../db/connection.ts';
import { courses, lessons, lessonTranscripts, questions, type LessonRow } from '../../db/schema/courses.ts';
import { requireRecord } from '../../http/ApiError.ts';
import { findLessonWithCourse, listLessonQuestions, type LessonWithCourse } from './queries.ts';
import type { Lesson, LessonDetail } from './schemas.ts';

async function getOwnedLesson(db: Database, userId: string, lessonId: string): Promise<LessonWithCourse> {
  const row = await findLessonWithCourse(db, lessonId);
  return requireRecord(row?.course.userId === userId ? row : undefined, `Lesson ${lessonId}`);
}

export function serializeLesson(lesson: LessonRow): Lesson {
  return omit(lesson, ['firstBlockIndex', 'lastBlockIndex', 'isBillable', 'audioPath']);
}

export async function getLessonDetail(db: Database, userId: string, lessonId: string): Promise<LessonDetail> {
  const { lesson, course } = await getOwnedLesson(db, userId, lessonId);
  const [transcript] = await db
    .select()
    .from(lessonTranscripts)
    .where(eq(lessonTranscripts.lessonId, lessonId));
  const questionRows = await listLessonQuestions(db, lessonId);
  return {
    ...serializeLesson(lesson),
    documentId: course.documentId,
    transcript: transcript?.segments ?? [],
    passages: transcript?.passages ?? [],
    questions: questionRows.map((question) => omit(question, ['index', 'clipPath'])),
  };
}

export async function getLessonAudioKey(db: Database, userId: string, lessonId: string): Promise<string> {
  const { lesson } = await getOwnedLesson(db, userId, lessonId);
  return requireRecord(lesson.audioPath, `The audio of lesson ${lessonId}`);
}

export async function getQuestionAudioKey(db: Database, userId: string, questionId: string): Promise<string> {
  const [question] = await db
    .select({ clipPath: questions.clipPath })
    .from(questions)
    .innerJoin(lessons, eq(lessons.id, questions.lessonId))
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .where(and(eq(questions.id, questionId), eq(courses.userId, userId)));
  return requireRecord(question?.clipPath, `The audio of question ${questionId}`);
}
