import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '@test/renderScreen';
import { createStudyApp } from '@test/studyApp';
import { buildReviewCard } from '@test/studyBuilders';

import { FinalReviewScreen } from '../FinalReviewScreen';

function renderFinalReview() {
  jest.setSystemTime(new Date('2027-01-08T15:00'));
  const reviewCards = [
    buildReviewCard({ front: 'Due before the exam?' }),
    buildReviewCard({
      front: 'Due in February?',
      conceptId: 'lesson-0-concept-1',
      dueAt: '2027-02-10T04:00:00.000Z',
    }),
  ];
  return renderScreen(
    <FinalReviewScreen />,
    createStudyApp({ user: { examDate: '2027-01-10' }, changes: { reviewCards } }),
  );
}

it('offers only the card that falls due after the exam', async () => {
  await renderFinalReview();

  expect(screen.getByText('Final review · 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('Due in February?')).toBeOnTheScreen();
});

it('ends after one grade for each card, although the card is still due after the exam', async () => {
  await renderFinalReview();

  await pressButton('Show answer');
  await pressButton(/^Easy/);

  expect(screen.getByText('Final review done')).toBeOnTheScreen();
});
