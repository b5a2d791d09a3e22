import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '@test/renderScreen';

import { Sheet } from '../Sheet';
import { Text } from '../Text';

async function renderSheet({ visible = true } = {}) {
  const onClose = jest.fn();
  await renderScreen(
    <Sheet visible={visible} title="Speed" onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );
  return { onClose };
}

it('renders no content while hidden', async () => {
  await renderSheet({ visible: false });

  expect(screen.queryByText('Content')).toBeNull();
});

it('closes when the scrim is pressed', async () => {
  const { onClose } = await renderSheet();

  await pressButton('Dismiss');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes on Android Back', async () => {
  const { onClose } = await renderSheet();

  fireEvent(screen.getByText('Content'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
