import { act, screen } from '@testing-library/react-native';

import type { ReviewCard } from '@/data/types';
import { advanceTime, pressButton, renderApp, renderScreen } from '@test/renderScreen';
import { createStudyApp } from '@test/studyApp';
import { buildCompletedState, buildReviewCard, buildStudyChanges } from '@test/studyBuilders';

import { ReviewScreen } from '../ReviewScreen';

const firstCard = buildReviewCard({ front: 'First question?', intervalDays: 3 });
const secondCard = buildReviewCard({ front: 'Second question?', conceptId: 'lesson-0-concept-1' });

async function renderReview(reviewCards: ReviewCard[]) {
  const app = createStudyApp({ changes: { reviewCards } });
  await renderScreen(<ReviewScreen />, app);
  return app;
}

async function gradeCard(grade: RegExp) {
  await pressButton('Show answer');
  await pressButton(grade);
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T15:00')));

describe('before the first sync', () => {
  it('shows a skeleton', async () => {
    const app = createStudyApp();
    app.api.setPending('POST /study/sync');

    await renderScreen(<ReviewScreen />, app);

    expect(screen.getByRole('progressbar', { name: 'Loading your cards' })).toBeOnTheScreen();
  });

  it('loads the cards on a retry after a failure', async () => {
    const app = createStudyApp();
    app.api.setError('POST /study/sync', 500);
    await renderScreen(<ReviewScreen />, app);
    app.api.setResponse('POST /study/sync', buildStudyChanges({ reviewCards: [firstCard] }));

    await pressButton('Try again');

    expect(screen.getByText('First question?')).toBeOnTheScreen();
  });
});

describe('with nothing due', () => {
  it('explains where cards come from when there are none', async () => {
    await renderReview([]);

    expect(screen.getByText('No review cards yet')).toBeOnTheScreen();
  });

  it('gives the time of the next review', async () => {
    await renderReview([firstCard]);

    await gradeCard(/^Again/);

    expect(screen.getByText('Nothing due, next review at 4:00 AM tomorrow.')).toBeOnTheScreen();
  });

  it.each([
    ['Continue listening', []],
    ['Take a practice test', [buildCompletedState('lesson-0')]],
  ])('offers "%s"', async (name, playbackStates) => {
    await renderScreen(<ReviewScreen />, createStudyApp({ changes: { playbackStates } }));

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows a card that falls due while the screen is open', async () => {
    jest.setSystemTime(new Date('2027-01-09T03:59:30'));
    await renderReview([{ ...firstCard, dueAt: new Date('2027-01-09T04:00').toISOString() }]);

    await advanceTime(60_000);

    expect(screen.getByText('First question?')).toBeOnTheScreen();
  });
});

describe('a due card', () => {
  it('hides its back at first', async () => {
    await renderReview([firstCard]);

    expect(screen.queryByText('A pulse of 54')).not.toBeOnTheScreen();
  });

  it('reveals its back', async () => {
    await renderReview([firstCard]);

    await pressButton('Show answer');

    expect(screen.getByText('A pulse of 54')).toBeOnTheScreen();
  });

  it('links to the audio and the source once revealed', async () => {
    await renderReview([firstCard]);

    await pressButton('Show answer');

    expect(await screen.findAllByRole('button', { name: /^(Hear it at 0:10|Page 2)$/ })).toHaveLength(2);
  });

  it.each(['Again, 1 day', 'Hard, 4 days', 'Good, 8 days', 'Easy, 10 days'])('offers "%s"', async (name) => {
    await renderReview([firstCard]);

    await pressButton('Show answer');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('is replaced by the next card after a grade', async () => {
    await renderReview([firstCard, secondCard]);

    await gradeCard(/^Good/);

    expect(screen.getByText('Second question?')).toBeOnTheScreen();
  });

  it('counts as reviewed after a grade', async () => {
    await renderReview([firstCard, secondCard]);

    await gradeCard(/^Good/);

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('queues its grade offline', async () => {
    const app = await renderReview([firstCard]);
    act(() => app.networkMonitor.setConnected(false));

    await gradeCard(/^Good/);

    expect(app.services.study.getUnsentWrites()).toMatchObject([{ record: { intervalDays: 8 } }]);
  });

  it('gets its schedule back on undo', async () => {
    const app = await renderReview([firstCard]);
    await gradeCard(/^Easy/);

    await pressButton('Undo');

    expect(app.services.study.reviewCards.getRecords()).toMatchObject([
      { intervalDays: 3, ease: 2.5, dueAt: firstCard.dueAt },
    ]);
  });

  it('is shown again on undo', async () => {
    await renderReview([firstCard, secondCard]);
    await gradeCard(/^Easy/);

    await pressButton('Undo');

    expect(screen.getByText('First question?')).toBeOnTheScreen();
  });

  it('keeps a deletedAt when it is removed', async () => {
    const app = await renderReview([firstCard]);

    await pressButton('Remove this card');

    expect(app.services.study.getUnsentWrites()).toMatchObject([
      { record: { deletedAt: expect.any(String) } },
    ]);
  });

  it('stays when its removal is declined', async () => {
    const app = await renderReview([firstCard]);
    app.dialogs.shouldConfirm = false;

    await pressButton('Remove this card');

    expect(screen.getByText('First question?')).toBeOnTheScreen();
  });

  it('is counted on the Review tab', async () => {
    await renderApp('/review', createStudyApp({ changes: { reviewCards: [firstCard, secondCard] } }));

    expect(screen.getByLabelText('Review, 2 due')).toBeOnTheScreen();
  });
});
