import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { buildLessonDetail, buildQuestion } from '@test/builders';
import { answerQuestions, CORRECT_OPTION, WRONG_OPTION } from '@test/quizActions';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';
import { buildCourseWithLessons, createStudyApp } from '@test/studyApp';

import { QuizScreen } from '../QuizScreen';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const TWO_WRONG_ANSWERS = [CORRECT_OPTION, WRONG_OPTION, WRONG_OPTION, CORRECT_OPTION];

async function renderQuiz(app = createStudyApp()) {
  return { app, ...(await renderScreen(<QuizScreen lessonId="lesson-0" />, app)) };
}

describe('before the questions arrive', () => {
  it('shows a skeleton', async () => {
    const app = createStudyApp();
    app.api.setPending('GET /lessons/{id}');

    await renderQuiz(app);

    expect(screen.getByRole('progressbar', { name: 'Loading the questions' })).toBeOnTheScreen();
  });

  it('loads them on a retry after a failure', async () => {
    const app = createStudyApp();
    app.api.setError('GET /lessons/{id}', 429);
    await renderQuiz(app);
    app.api.setResponse('GET /lessons/{id}', buildLessonDetail());

    await pressButton('Try again');

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });

  it('says that they cannot be loaded offline', async () => {
    const app = createStudyApp();
    app.networkMonitor.setConnected(false);

    await renderQuiz(app);

    expect(screen.getByText('Couldn’t load the questions')).toBeOnTheScreen();
  });

  it('says that a lesson without audio has no quiz', async () => {
    const app = createStudyApp();
    app.api.setResponse('GET /lessons/{id}', buildLessonDetail({ state: 'queued', questions: [] }));

    await renderQuiz(app);

    expect(screen.getByText('No quiz yet')).toBeOnTheScreen();
  });
});

describe('a question', () => {
  it('hides its concept name and explanation until it is answered', async () => {
    await renderQuiz();

    expect(screen.queryByText(/When to hold a beta blocker|The dose is held/)).not.toBeOnTheScreen();
  });

  it('has each gap in its prompt read as "blank"', async () => {
    const app = createStudyApp();
    const questions = [buildQuestion({ prompt: 'Check the pulse ____ a dose, not ____.' })];
    app.api.setResponse('GET /lessons/{id}', buildLessonDetail({ questions }));

    await renderQuiz(app);

    expect(screen.getByLabelText('Check the pulse blank a dose, not blank.')).toBeOnTheScreen();
  });

  it('labels the chosen and the correct option after a wrong answer', async () => {
    await renderQuiz();

    await pressButton(WRONG_OPTION);

    expect(screen.getByRole('button', { name: 'A pulse of 72, your answer, wrong' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'A pulse of 54, correct answer' })).toBeDisabled();
  });

  it('announces the result with the explanation', async () => {
    await renderQuiz();

    await pressButton(WRONG_OPTION);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Not quite. The answer is A pulse of 54. The dose is held when the pulse is under 60.',
    );
  });

  it.each([
    ['success', CORRECT_OPTION],
    ['error', WRONG_OPTION],
  ])('plays the %s haptic for "%s"', async (expected, option) => {
    await renderQuiz();

    await pressButton(option);

    expect(notificationAsync).toHaveBeenLastCalledWith(expected);
  });

  it('shows the source passage of its explanation', async () => {
    await renderQuiz();
    await pressButton(WRONG_OPTION);

    await pressButton('Page 2');

    expect(screen.getByText('Hold the dose when the apical pulse is under 60.')).toBeOnTheScreen();
  });

  it('plays the moment that taught it', async () => {
    const { app } = await renderQuiz();
    const playLesson = jest.spyOn(app.services.playback, 'playLesson');
    await pressButton(WRONG_OPTION);

    await pressButton('Hear it at 0:10');

    expect(playLesson.mock.calls).toMatchObject([[{ lesson: { id: 'lesson-0' } }, 10]]);
  });

  it('can pause that lesson after the Player has closed', async () => {
    const { app } = await renderQuiz();
    app.api.setResponse('GET /lessons/{id}/audio', { url: 'https://api.test/lesson-0.mp3' });
    await pressButton(WRONG_OPTION);
    await pressButton('Hear it at 0:10');
    act(() => router.back());

    await pressButton('Pause the audio');

    expect(screen.queryByRole('button', { name: 'Pause the audio' })).not.toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('closes at once before the first answer', async () => {
    const { app, getPathname } = await renderQuiz();
    app.dialogs.shouldConfirm = false;

    await pressButton('Close');

    expect(getPathname()).toBe('/');
  });

  it('stays open when the learner goes back mid-quiz and then declines', async () => {
    const { app, getPathname } = await renderQuiz();
    app.dialogs.shouldConfirm = false;
    await pressButton(WRONG_OPTION);

    act(() => router.back());
    await advanceTime();

    expect(getPathname()).toBe('/screen');
  });

  it('warns mid-quiz that the answers are lost', async () => {
    const { app } = await renderQuiz();
    await pressButton(WRONG_OPTION);

    await pressButton('Close');

    expect(app.dialogs.confirmations).toMatchObject([{ message: 'Your answers so far won’t be saved.' }]);
  });

  it('closes mid-quiz after a confirmation', async () => {
    const { getPathname } = await renderQuiz();
    await pressButton(WRONG_OPTION);

    await pressButton('Close');

    expect(getPathname()).toBe('/');
  });
});

describe('the result', () => {
  it('is saved at the last answer, before the summary opens', async () => {
    const { app } = await renderQuiz();
    await answerQuestions([CORRECT_OPTION, CORRECT_OPTION, CORRECT_OPTION]);

    await pressButton(WRONG_OPTION);

    expect(app.services.study.quizAttempts.getRecords()).toMatchObject([{ answers: [0, 0, 0, 1], score: 3 }]);
  });

  it('shows the score', async () => {
    await renderQuiz();

    await answerQuestions(TWO_WRONG_ANSWERS);

    expect(screen.getByRole('progressbar', { name: '2 of 4 correct' })).toBeOnTheScreen();
  });

  it('counts the new cards', async () => {
    await renderQuiz();

    await answerQuestions(TWO_WRONG_ANSWERS);

    expect(screen.getByText('2 new review cards · due tomorrow')).toBeOnTheScreen();
  });

  it('creates no card for a full score', async () => {
    await renderQuiz();

    await answerQuestions(Array(4).fill(CORRECT_OPTION));

    expect(screen.getByText(/^No new review cards/)).toBeOnTheScreen();
  });

  it('updates the cards on a retake instead of duplicating them', async () => {
    const { app } = await renderQuiz();
    await answerQuestions(TWO_WRONG_ANSWERS);

    await pressButton('Retake');
    await answerQuestions(TWO_WRONG_ANSWERS);

    expect(app.services.study.reviewCards.getRecords()).toMatchObject([{ lapses: 1 }, { lapses: 1 }]);
  });

  it('leads to the next ready lesson', async () => {
    const { getPathname } = await renderQuiz(createStudyApp({ course: buildCourseWithLessons(2) }));
    await answerQuestions(TWO_WRONG_ANSWERS);

    await pressButton('Play lesson 2');

    expect(getPathname()).toBe('/player');
  });

  it('says so when the device cannot store it', async () => {
    const { app } = await renderQuiz();
    await answerQuestions([CORRECT_OPTION, CORRECT_OPTION, CORRECT_OPTION]);
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButton(WRONG_OPTION);

    expect(app.dialogs.messages).toMatchObject([{ title: 'Couldn’t save on this phone' }]);
  });
});
