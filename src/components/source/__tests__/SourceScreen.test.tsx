import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SourcePreview } from '@/data/types';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { SourceScreen } from '../SourceScreen';

const SOURCE_ROUTE = 'GET /documents/document-1/source';

const TEXT_PREVIEW: SourcePreview = {
  format: 'text',
  blocks: Array.from({ length: 500 }, (_block, index) => ({
    index,
    kind: 'paragraph',
    pageNumber: null,
    text: `Paragraph ${index}`,
  })),
};

function buildPdfPreview(signature: string): SourcePreview {
  return {
    format: 'pdf',
    file: { url: `https://api.test/source.pdf?${signature}`, expiresAt: '2027-01-08T10:00:00.000Z' },
  };
}

async function renderSource(preview: SourcePreview, position = {}) {
  const app = createTestApp();
  app.api.setResponse(SOURCE_ROUTE, preview);
  await renderScreen(<SourceScreen documentId="document-1" {...position} />, app);
  return app;
}

it('shows a skeleton while loading', async () => {
  const app = createTestApp();
  app.api.setPending(SOURCE_ROUTE);

  await renderScreen(<SourceScreen documentId="document-1" />, app);

  expect(screen.getByLabelText('Loading your source')).toBeOnTheScreen();
});

it('shows an error while offline', async () => {
  const app = createTestApp();
  app.networkMonitor.setConnected(false);

  await renderScreen(<SourceScreen documentId="document-1" />, app);

  expect(screen.getByText('Couldn’t open your source')).toBeOnTheScreen();
});

describe('text', () => {
  it('opens at the cited block', async () => {
    await renderSource(TEXT_PREVIEW, { blockIndex: 400 });

    expect(screen.getAllByText(/^Paragraph/)[0]).toHaveTextContent('Paragraph 400');
  });

  it('shows earlier blocks on request', async () => {
    await renderSource(TEXT_PREVIEW, { blockIndex: 400 });

    await pressButton('Show earlier text');

    expect(screen.getByText('Paragraph 399')).toBeOnTheScreen();
  });
});

describe('a PDF', () => {
  it('opens at the cited page', async () => {
    await renderSource(buildPdfPreview('first'), { pageNumber: 14 });

    expect(screen.getByTestId('pdf-viewer')).toHaveProp('initialPageNumber', 14);
  });

  it('shows the current page number', async () => {
    await renderSource(buildPdfPreview('first'));

    fireEvent(screen.getByTestId('pdf-viewer'), 'pageChange', 3, 24);

    expect(screen.getByText('Page 3 of 24')).toBeOnTheScreen();
  });

  it('keeps its URL when queries are invalidated', async () => {
    const app = await renderSource(buildPdfPreview('first'));
    app.api.setResponse(SOURCE_ROUTE, buildPdfPreview('second'));

    await act(() => app.services.queryClient.invalidateQueries());
    await advanceTime();

    expect(screen.getByTestId('pdf-viewer')).toHaveProp('url', 'https://api.test/source.pdf?first');
  });

  it('retries with a new URL after the viewer fails', async () => {
    const app = await renderSource(buildPdfPreview('first'));
    app.api.setResponse(SOURCE_ROUTE, buildPdfPreview('second'));
    fireEvent(screen.getByTestId('pdf-viewer'), 'error');

    await pressButton('Try again');

    expect(screen.getByTestId('pdf-viewer')).toHaveProp('url', 'https://api.test/source.pdf?second');
  });
});
