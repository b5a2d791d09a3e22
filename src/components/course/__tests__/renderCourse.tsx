import type { Course } from '@/data/types';
import { buildCourse, buildProAccount } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { CourseScreen } from '../CourseScreen';

export async function renderCourse(overrides: Partial<Course> = {}, app = createTestApp()) {
  const course = buildCourse(overrides);
  app.api.setResponse('GET /account', buildProAccount());
  app.api.setResponse('GET /courses', { courses: [course] });
  app.api.setResponse('GET /courses/course-1', course);
  const location = await renderScreen(<CourseScreen courseId="course-1" />, app);
  await advanceTime();
  return { app, ...location };
}
