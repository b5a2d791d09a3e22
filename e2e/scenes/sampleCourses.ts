import { addDays } from 'date-fns/addDays';

import type { Course } from '@/data/types';
import { toExamDate } from '@/domain/examDetails';

import type { Learner } from '../support/Learner';
import { waitForClips } from '../support/listening';
import { completeLesson, createCard, savePlaybackState, saveQuizAttempt } from '../support/study';

export const CARDIAC_COURSE = {
  title: 'Cardiac Pharmacology',
  lessons: [
    { title: 'How the heart responds', durationSec: 365 },
    { title: 'ACE inhibitors', durationSec: 348 },
    { title: 'Beta blockers', durationSec: 432, estMinutes: 8 },
    { title: 'Calcium channel blockers', durationSec: 310 },
    { title: 'Diuretics', durationSec: 294 },
  ],
};

export const LONG_COURSE = {
  title: 'Infection Prevention and Control Recommendations for Outpatient and Long-Term Care Settings',
  lessons: Array.from({ length: 50 }, (_lesson, index) => ({
    title: `Transmission-based precautions and personal protective equipment, part ${index + 1}`,
  })),
};

/** Two cards are due, one is due before the exam and one after it. */
const CARD_DUE_DAY_OFFSETS = [-2, -1, 1, 5];

export async function setExamDate(learner: Learner, daysUntilExam: number) {
  const examDate = toExamDate(addDays(new Date(), daysUntilExam));
  await learner.api.PATCH('/account', { body: { examName: 'NCLEX-RN', examDate } });
}

/** Lesson 1 has a quiz score and cards, the quiz of lesson 2 is waiting, and lesson 3 is paused. */
export async function createStudyHistory(learner: Learner, { lessons }: Course) {
  const [firstLesson, secondLesson, thirdLesson] = lessons;
  const now = new Date();
  await setExamDate(learner, 3);
  await completeLesson(learner, firstLesson.id, addDays(now, -3));
  await saveQuizAttempt(learner, firstLesson.id, 2);
  for (const [index, question] of (await waitForClips(learner, firstLesson.id)).entries()) {
    await createCard(learner, question, addDays(now, CARD_DUE_DAY_OFFSETS[index]));
  }
  await completeLesson(learner, secondLesson.id);
  await savePlaybackState(learner, { lessonId: thirdLesson.id, positionSec: 170 });
}

/** Gives the learner Pro, a course in progress and one that is only outlined. Resolves to the first. */
export async function createCourseInProgress(learner: Learner) {
  await learner.grantPro();
  const course = await learner.createReadyCourse(CARDIAC_COURSE);
  await learner.createOutlinedCourse({ title: 'Fluids and Electrolytes' });
  await createStudyHistory(learner, course);
  return course;
}
