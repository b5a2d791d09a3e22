import { buildCourse, buildLesson } from '@test/builders';
import { buildPlaybackState } from '@test/studyBuilders';

import { selectContinueLesson } from '../listeningOrder';

const EARLIER = '2027-01-01T09:00:00.000Z';
const LATER = '2027-01-02T09:00:00.000Z';

const courses = ['new', 'old'].map((courseId) =>
  buildCourse({
    id: courseId,
    lessons: [0, 1].map((index) => buildLesson({ id: `${courseId}-${index}`, courseId, index })),
  }),
);

it.each([
  ['the first lesson of the newest course before any listening', [], 'new-0'],
  [
    'the lesson that was played last',
    [
      { lessonId: 'old-1', positionSec: 30, updatedAt: LATER },
      { lessonId: 'new-0', positionSec: 30, updatedAt: EARLIER },
    ],
    'old-1',
  ],
  [
    'the next lesson of the same course after a finished one',
    [{ lessonId: 'old-0', completedAt: LATER }],
    'old-1',
  ],
  ['a replay that was left partway', [{ lessonId: 'old-0', completedAt: EARLIER, positionSec: 30 }], 'old-0'],
  ['an existing lesson after a deleted one', [{ lessonId: 'deleted', positionSec: 30 }], 'new-0'],
])('selects %s', (_description, states, expectedId) => {
  const selection = selectContinueLesson(courses, states.map(buildPlaybackState));

  expect(selection?.lesson.id).toBe(expectedId);
});

it('selects nothing when no lesson is ready', () => {
  const selection = selectContinueLesson(
    [buildCourse({ lessons: [buildLesson({ state: 'outlined' })] })],
    [],
  );

  expect(selection).toBeUndefined();
});
