import { act, fireEvent, screen } from '@testing-library/react-native';

import { accountQueryKey } from '@/data/account';
import type { AskMessage, Chat } from '@/data/types';
import { buildCourse, buildLesson, buildProAccount } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { AskScreen } from '../AskScreen';

const QUESTION = 'Why taper a beta blocker?';
const CITATION = {
  blockIndex: 7,
  pageNumber: 15,
  lessonId: 'lesson-2',
  lessonIndex: 2,
  quote: 'Taper the dose.',
};
const ANSWER: AskMessage = {
  id: 'message-2',
  role: 'assistant',
  text: 'Stopping suddenly causes rebound tachycardia.',
  citations: [CITATION],
  at: '2027-01-08T09:00:00.000Z',
};

function createAskApp(chat: Partial<Chat> = {}) {
  const app = createTestApp();
  app.api.setResponse('GET /documents/{id}/messages', { messages: [], remainingQuestionCount: 10, ...chat });
  app.api.setResponse('POST /documents/{id}/ask', { ...ANSWER, remainingQuestionCount: 9 });
  return app;
}

function renderAskScreen(app = createAskApp()) {
  return renderScreen(<AskScreen documentId="document-1" />, app);
}

async function sendQuestion() {
  fireEvent.changeText(screen.getByLabelText('Your question'), QUESTION);
  await pressButton('Send');
}

describe('loading the chat', () => {
  it('shows a skeleton', async () => {
    const app = createAskApp();
    app.api.setPending('GET /documents/{id}/messages');

    await renderAskScreen(app);

    expect(screen.getByRole('progressbar', { name: 'Loading this chat' })).toBeVisible();
  });

  it('offers a retry after a failure', async () => {
    const app = createAskApp();
    app.api.setError('GET /documents/{id}/messages', 500);

    await renderAskScreen(app);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

describe('asking', () => {
  it('sends a suggested question from the empty chat', async () => {
    const app = createAskApp();
    await renderAskScreen(app);

    await pressButton('Summarize this');

    expect(app.api.getRequests('POST /documents/document-1/ask')).toMatchObject([
      { body: { question: 'Summarize this' } },
    ]);
  });

  it('shows the question while its answer is pending', async () => {
    const app = createAskApp();
    app.api.setPending('POST /documents/{id}/ask');
    await renderAskScreen(app);

    await sendQuestion();

    expect(screen.getByText(QUESTION)).toBeVisible();
  });

  it('shows the answer', async () => {
    await renderAskScreen();

    await sendQuestion();

    expect(screen.getByText('Stopping suddenly causes rebound tachycardia.')).toBeVisible();
  });

  it('keeps the question when the send fails', async () => {
    const app = createAskApp();
    app.api.setError('POST /documents/{id}/ask', 503, 'answerUnavailable');
    await renderAskScreen(app);

    await sendQuestion();

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
  });

  it('disables the input offline', async () => {
    const app = createAskApp();
    await renderAskScreen(app);

    act(() => app.networkMonitor.setConnected(false));

    expect(screen.getByLabelText('Your question')).toBeDisabled();
  });
});

describe('limits', () => {
  it('counts down the free questions', async () => {
    await renderAskScreen();

    await sendQuestion();

    expect(screen.getByText('9 of 10 free questions left')).toBeVisible();
  });

  it('links to the Paywall at the free limit', async () => {
    const { getPathname } = await renderAskScreen(createAskApp({ remainingQuestionCount: 0 }));

    await pressButton('Get Pro');

    expect(getPathname()).toBe('/paywall');
  });

  it('disables the input after a 403', async () => {
    const app = createAskApp();
    app.api.setError('POST /documents/{id}/ask', 403, 'askLimitReached');
    await renderAskScreen(app);

    await sendQuestion();

    expect(screen.getByLabelText('Your question')).toBeDisabled();
  });

  it('enables the input as soon as the account has Pro', async () => {
    const app = createAskApp({ remainingQuestionCount: 0 });
    await renderAskScreen(app);

    app.services.queryClient.setQueryData(accountQueryKey, buildProAccount());
    await advanceTime();

    expect(screen.getByLabelText('Your question')).toBeEnabled();
  });

  it('says when to try again after a 429', async () => {
    const app = createAskApp({ remainingQuestionCount: null });
    app.api.setError('POST /documents/{id}/ask', 429, 'fairUseLimitReached', { retryAfterSec: 7_000 });
    await renderAskScreen(app);

    await sendQuestion();

    expect(screen.getByRole('alert', { name: /fair-use limit .* Try again in 2 hours\.$/ })).toBeVisible();
  });
});

describe('citations', () => {
  it('opens the quotes of one page from one button', async () => {
    const citations = [CITATION, { ...CITATION, quote: 'Allow two weeks.' }];
    await renderAskScreen(createAskApp({ messages: [{ ...ANSWER, citations }] }));

    await pressButton('Page 15');

    expect(screen.getByText('Taper the dose. Allow two weeks.')).toBeOnTheScreen();
  });

  it('plays a cited lesson that is ready', async () => {
    const app = createAskApp({ messages: [ANSWER] });
    app.api.setResponse('GET /courses', { courses: [buildCourse({ lessons: [buildLesson({ index: 2 })] })] });
    const { getPathname } = await renderAskScreen(app);

    await pressButton('Play Lesson 3');

    expect(getPathname()).toBe('/player');
  });

  it('opens the outline for a lesson that has no audio', async () => {
    const app = createAskApp({ messages: [ANSWER] });
    app.api.setResponse('GET /courses', {
      courses: [buildCourse({ lessons: [buildLesson({ index: 2, state: 'outlined' })] })],
    });
    const { getPathname } = await renderAskScreen(app);

    await pressButton('Lesson 3 in the outline');

    expect(getPathname()).toBe('/courses/course-1/outline');
  });
});
