import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { Spinner } from '@/components/ui/Spinner';
import type { PdfViewerProps } from '@/dependencies/PdfViewer';
import { useTheme } from '@/theme/useTheme';

/** The default name is a hash of the signed URL, which would leave one copy per visit in the cache directory. */
const CACHE_FILE_NAME = 'source-preview.pdf';

export function NativePdfViewer({
  url,
  initialPageNumber,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Pdf
      source={{ uri: url, cacheFileName: CACHE_FILE_NAME }}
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
