import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { Spinner } from '@/components/ui/Spinner';
import type { PdfViewerProps } from '@/dependencies/PdfViewer';
import { useTheme } from '@/theme/useTheme';

import { VIEWER_FILE_NAME } from './cachePaths';

/** Keeps a second copy of the PDF out of the system's HTTP cache, which the app cannot clear. */
const REQUEST_HEADERS = { 'Cache-Control': 'no-store' };

export function NativePdfViewer({
  url,
  initialPageNumber,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Pdf
      source={{ uri: url, headers: REQUEST_HEADERS, cacheFileName: VIEWER_FILE_NAME }}
      page={initialPageNumber}
      // The library's default accepts any TLS certificate.
      trustAllCerts={false}
      renderActivityIndicator={() => <Spinner size="large" />}
      onPageChanged={onPageChange}
      onError={onError}
      style={[styles.viewer, { backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
