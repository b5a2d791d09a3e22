import { View } from 'react-native';

import type { PdfViewerProps } from '@/dependencies/PdfViewer';

/** Turn the page with `fireEvent(screen.getByTestId('pdf-viewer'), 'pageChange', pageNumber, pageCount)`. */
export function FakePdfViewer(props: PdfViewerProps) {
  return <View testID="pdf-viewer" {...props} />;
}
