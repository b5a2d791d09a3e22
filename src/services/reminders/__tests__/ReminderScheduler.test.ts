import { createTestApp } from '@test/createTestApp';

const REMINDER = {
  id: 'reminder-1',
  title: 'Time to study',
  body: '1 lesson to go today.',
  date: new Date('2027-01-08T19:30:00Z'),
  route: '/',
};

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T15:00:00Z')));

async function startAppWithReminder() {
  const app = createTestApp();
  await app.start();
  await app.services.reminders.replaceReminders([REMINDER]);
  return app;
}

it('cancels the reminders when they are disabled', async () => {
  const app = await startAppWithReminder();

  await app.services.reminders.setEnabled(false);

  expect(app.notifications.scheduledNotifications).toEqual([]);
});

it('schedules the reminders when they are enabled again', async () => {
  const app = await startAppWithReminder();
  await app.services.reminders.setEnabled(false);

  await app.services.reminders.setEnabled(true);

  expect(app.notifications.scheduledNotifications).toEqual([REMINDER]);
});

it('omits a reminder whose date passed while reminders were disabled', async () => {
  const app = await startAppWithReminder();
  await app.services.reminders.setEnabled(false);
  jest.setSystemTime(new Date('2027-01-08T19:31:00Z'));

  await app.services.reminders.setEnabled(true);

  expect(app.notifications.scheduledNotifications).toEqual([]);
});

it('stays disabled after a restart', async () => {
  const app = await startAppWithReminder();
  await app.services.reminders.setEnabled(false);
  await app.restart();

  await app.services.reminders.replaceReminders([REMINDER]);

  expect(app.notifications.scheduledNotifications).toEqual([]);
});

it('is enabled again for the next user', async () => {
  const app = await startAppWithReminder();
  await app.services.reminders.setEnabled(false);

  await app.services.session.signOut();

  expect(app.services.reminders.settings.store.getState()).toEqual({ isEnabled: true });
});
