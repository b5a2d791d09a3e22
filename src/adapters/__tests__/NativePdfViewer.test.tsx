import { render, screen } from '@testing-library/react-native';

import { NativePdfViewer } from '../NativePdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer() {
  render(
    <NativePdfViewer
      url="https://api.test/source.pdf"
      initialPageNumber={14}
      onPageChange={jest.fn()}
      onError={jest.fn()}
    />,
  );
}

it('verifies TLS certificates', () => {
  renderViewer();

  expect(screen.root).toHaveProp('trustAllCerts', false);
});

it('opens at initialPageNumber', () => {
  renderViewer();

  expect(screen.root).toHaveProp('page', 14);
});

it('keeps the PDF only in the file that ExpoPdfCache deletes', () => {
  renderViewer();

  expect(screen.root.props.source).toMatchObject({
    cacheFileName: 'source-preview.pdf',
    headers: { 'Cache-Control': 'no-store' },
  });
});
