import { act } from '@testing-library/react-native';

import type { NotificationPermission } from '@/dependencies/Notifications';
import { advanceTime, pressButton, renderApp, renderScreen } from '@test/renderScreen';
import { createStudyApp } from '@test/studyApp';

import { NotificationHint } from '../NotificationHint';
import { Reminders } from '../Reminders';

/** The exam is tomorrow and one lesson is left, so there is one reminder. */
async function renderReminders(permission: NotificationPermission = 'granted') {
  const app = createStudyApp({ user: { examDate: '2027-01-09' } });
  app.notifications.permission = permission;
  await renderScreen(
    <>
      <Reminders />
      <NotificationHint />
    </>,
    app,
  );
  await advanceTime();
  return app;
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T15:00')));

it('schedules nothing when permission is denied', async () => {
  const app = await renderReminders('denied');

  expect(app.notifications.scheduledNotifications).toEqual([]);
});

it('schedules a reminder at notifyTime once permission is granted', async () => {
  const app = await renderReminders('undetermined');

  await pressButton('Turn on');

  expect(app.notifications.scheduledNotifications).toMatchObject([{ date: new Date('2027-01-08T19:30') }]);
});

it('moves the reminder when notifyTime changes', async () => {
  const app = await renderReminders();

  await act(() => app.services.planSettings.saveSettings({ notifyTime: '21:00' }));
  await advanceTime();

  expect(app.notifications.scheduledNotifications).toMatchObject([{ date: new Date('2027-01-08T21:00') }]);
});

it('cancels the reminder when the target is met', async () => {
  const app = await renderReminders();

  await act(() => app.services.study.setLessonCompleted('lesson-0'));
  await advanceTime();

  expect(app.notifications.scheduledNotifications).toEqual([]);
});

it('does not reschedule an unchanged plan', async () => {
  const app = await renderReminders();
  const scheduleNotification = jest.spyOn(app.notifications, 'scheduleNotification');

  await advanceTime(120_000);

  expect(scheduleNotification).not.toHaveBeenCalled();
});

it('cancels the reminder on sign-out', async () => {
  const app = await renderReminders();

  await act(() => app.services.session.signOut());

  expect(app.notifications.scheduledNotifications).toEqual([]);
});

it('opens the route of the reminder that launched the app', async () => {
  const app = createStudyApp();
  app.notifications.tapNotification('/review');

  const { getPathname } = await renderApp('/', app);

  expect(getPathname()).toBe('/review');
});
