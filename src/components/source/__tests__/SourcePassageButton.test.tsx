import { screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { pressButton, renderScreen } from '@test/renderScreen';

import { SourcePassageButton } from '../SourcePassageButton';

async function openPassage({
  pageNumber,
  isConnected = true,
}: {
  pageNumber: number | null;
  isConnected?: boolean;
}) {
  const app = createTestApp();
  app.networkMonitor.setConnected(isConnected);
  const passage = { blockIndex: 7, pageNumber, text: 'Hold the dose under 60.' };
  const location = await renderScreen(<SourcePassageButton documentId="document-1" passage={passage} />, app);
  await pressButton(pageNumber === null ? 'Source' : `Page ${pageNumber}`);
  return location;
}

it('shows the passage while offline', async () => {
  await openPassage({ pageNumber: 14, isConnected: false });

  expect(screen.getByText('Hold the dose under 60.')).toBeOnTheScreen();
});

it('disables the full source while offline', async () => {
  await openPassage({ pageNumber: 14, isConnected: false });

  expect(screen.getByRole('button', { name: 'Open page 14' })).toBeDisabled();
});

it('opens a PDF at the page', async () => {
  const { getParams } = await openPassage({ pageNumber: 14 });

  await pressButton('Open page 14');

  expect(getParams()).toMatchObject({ pageNumber: '14' });
});

it('opens text at the block', async () => {
  const { getParams } = await openPassage({ pageNumber: null });

  await pressButton('Open in source');

  expect(getParams()).toMatchObject({ blockIndex: '7' });
});
