import { Alert } from 'react-native';

import { AlertDialogs } from '../AlertDialogs';

function openConfirmation() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const answer = new AlertDialogs().showConfirmation({
    title: 'Title',
    message: 'Message',
    confirmLabel: 'Delete',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press on %s to %p', async (label, expectedAnswer) => {
  const { answer, buttons } = openConfirmation();

  buttons.find(({ text }) => text === label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

it('resolves to false when Android dismisses the dialog', async () => {
  const { answer, options } = openConfirmation();

  options.onDismiss();

  expect(await answer).toBe(false);
});
