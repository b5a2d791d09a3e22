import { courseListQueryKey } from '@/data/courses';
import { buildCourse, buildLesson } from '@test/builders';
import { startStudyApp } from '@test/studyApp';
import { buildPlaybackState, buildQuizAttempt, buildReviewCard } from '@test/studyBuilders';

const otherCourse = buildCourse({ id: 'course-2', lessons: [buildLesson({ index: 1 })] });

it('removes every record of a course that leaves the list', async () => {
  const changes = {
    playbackStates: [buildPlaybackState()],
    reviewCards: [buildReviewCard()],
    quizAttempts: [buildQuizAttempt()],
  };
  const { queryClient, study } = (await startStudyApp({ changes })).services;
  queryClient.setQueryData(courseListQueryKey, [buildCourse()]);

  queryClient.setQueryData(courseListQueryKey, []);

  expect([
    ...study.playbackStates.getRecords(),
    ...study.reviewCards.getRecords(),
    ...study.quizAttempts.getRecords(),
  ]).toEqual([]);
});

it('drops only the unsent writes of the deleted course', async () => {
  const { queryClient, study } = (await startStudyApp()).services;
  queryClient.setQueryData(courseListQueryKey, [buildCourse(), otherCourse]);
  await study.savePosition('lesson-0', 10, 1);
  await study.savePosition('lesson-1', 20, 1);

  queryClient.setQueryData(courseListQueryKey, [otherCourse]);

  expect(study.getUnsentWrites()).toMatchObject([{ record: { lessonId: 'lesson-1' } }]);
});

it('keeps the records of a course that the list does not hold yet', async () => {
  const { queryClient, study } = (await startStudyApp({ changes: { reviewCards: [buildReviewCard()] } }))
    .services;

  queryClient.setQueryData(courseListQueryKey, [otherCourse]);

  expect(study.reviewCards.getRecords()).toHaveLength(1);
});
