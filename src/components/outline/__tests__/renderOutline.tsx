import type { Estimate, Lesson } from '@/data/types';
import { buildAccount, buildCourse, buildLesson } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { OutlineScreen } from '../OutlineScreen';

const LESSON_MINUTES = 6;

/** Three outlined lessons of LESSON_MINUTES each. */
export function buildOutlinedCourse(firstLesson: Partial<Lesson> = {}) {
  const lessons = ['Beta blockers', 'Diuretics', 'Nitrates'].map((title, index) =>
    buildLesson({
      index,
      title,
      state: 'outlined',
      estMinutes: LESSON_MINUTES,
      ...(index === 0 && firstLesson),
    }),
  );
  return buildCourse({ status: 'outlined', lessons });
}

function buildEstimate(lessonIds: string[], availableCredits: number): Estimate {
  const estimatedMinutes = lessonIds.length * LESSON_MINUTES;
  const affordableLessonIds = lessonIds.slice(0, Math.floor(availableCredits / LESSON_MINUTES));
  return { estimatedMinutes, estimatedCredits: estimatedMinutes, availableCredits, affordableLessonIds };
}

export async function renderOutline({ account = buildAccount(), course = buildOutlinedCourse() } = {}) {
  const app = createTestApp();
  app.api.setResponse('GET /account', account);
  app.api.setResponse('GET /courses/course-1', course);
  app.api.setResponse('POST /jobs', {});
  app.api.setResponse('POST /courses/course-1/estimate', ({ body }: { body: { lessonIds: string[] } }) =>
    buildEstimate(body.lessonIds, account.balance.availableCredits),
  );
  const location = await renderScreen(<OutlineScreen courseId="course-1" />, app);
  await advanceTime();
  return {
    app,
    ...location,
    getJobRequests: () => app.api.getRequests('POST /jobs').map(({ body }) => body),
  };
}
