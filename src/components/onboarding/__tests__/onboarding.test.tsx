import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { pressButton, renderScreen } from '@test/renderScreen';

import { ExamSetupScreen } from '../ExamSetupScreen';
import { NoticesScreen } from '../NoticesScreen';

describe('NoticesScreen', () => {
  it.each([
    'Use your own material',
    'Your courses are private',
    'AI content may contain errors',
    'No guarantee of exam results',
    'No medical advice',
    'Independent of exam bodies',
  ])('shows the notice "%s"', async (title) => {
    await renderScreen(<NoticesScreen />);

    expect(screen.getByText(title)).toBeVisible();
  });

  it('continues to the exam step', async () => {
    const { getPathname } = await renderScreen(<NoticesScreen />);

    await pressButton('Continue');

    expect(getPathname()).toBe('/onboarding/exam');
  });
});

describe('ExamSetupScreen', () => {
  async function renderExamSetup() {
    const app = createTestApp({ isOnboarded: false });
    app.api.setResponse('PATCH /account', buildAccount());
    await renderScreen(<ExamSetupScreen />, app);
    return app;
  }

  async function pickExamDate(date: Date) {
    await pressButton(/^Exam date/);
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
  }

  it('needs no exam', async () => {
    const app = await renderExamSetup();

    await pressButton('Start studying');

    expect(app.services.session.store.getState()).toMatchObject({ isOnboarded: true });
  });

  it('saves the trimmed name and the local calendar day', async () => {
    const app = await renderExamSetup();
    fireEvent.changeText(screen.getByLabelText('Exam name (optional)'), ' NCLEX-RN ');
    await pickExamDate(new Date(2040, 0, 12, 23, 30));

    await pressButton('Start studying');

    expect(app.api.getRequests('PATCH /account')[0].body).toEqual({
      examName: 'NCLEX-RN',
      examDate: '2040-01-12',
      isOnboarded: true,
    });
  });

  it('clears a chosen date', async () => {
    await renderExamSetup();
    await pickExamDate(new Date(2040, 0, 12));

    await pressButton('Clear the date');

    expect(screen.getByRole('button', { name: 'Exam date, Optional' })).toBeVisible();
  });

  it.each([
    ['granted', /^Reminders are on/],
    ['denied', /^Reminders are off/],
  ] as const)('shows that notification permission was %s', async (promptResult, expectedText) => {
    const app = await renderExamSetup();
    app.notifications.promptResult = promptResult;

    await pressButton('Turn on reminders');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('shows a failed save', async () => {
    const app = await renderExamSetup();
    app.api.setError('PATCH /account', 500);

    await pressButton('Start studying');

    expect(screen.getByRole('alert', { name: /^Something went wrong on our side/ })).toBeVisible();
  });
});
