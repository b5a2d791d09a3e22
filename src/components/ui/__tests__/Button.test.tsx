import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../Button';

it('calls onPress when pressed', () => {
  const onPress = jest.fn();
  render(<Button label="Submit" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([{ disabled: true }, { loading: true }])('is disabled with %j', (props) => {
  render(<Button label="Submit" {...props} />);

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('is busy while loading', () => {
  render(<Button label="Submit" loading />);

  expect(screen.getByRole('button', { name: 'Submit' })).toBeBusy();
});
