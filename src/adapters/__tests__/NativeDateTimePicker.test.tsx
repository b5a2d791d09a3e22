import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'SystemDateTimePicker');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const SELECTED_DATE = new Date(2027, 0, 12);

function renderPicker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <NativeDateTimePicker label="Exam date" mode="date" initialValue={new Date(2027, 0, 8)} {...callbacks} />,
  );
  return callbacks;
}

function emitChange(type: 'set' | 'dismissed') {
  fireEvent(screen.UNSAFE_getByType('SystemDateTimePicker'), 'change', { type }, SELECTED_DATE);
}

it('confirms the date that the Android dialog sets', () => {
  const { onConfirm } = renderPicker('android');

  emitChange('set');

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

it('cancels when the Android dialog is dismissed', () => {
  const { onCancel } = renderPicker('android');

  emitChange('dismissed');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('confirms the date of the iOS wheel once, on Done', () => {
  const { onConfirm } = renderPicker('ios');
  emitChange('set');

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});
