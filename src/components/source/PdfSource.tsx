import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { spacing } from '@/theme/tokens';

interface PdfSourceProps {
  url: string;
  initialPageNumber: number;
  /** A retry needs a new url, because a signed one expires. */
  renewUrl: () => Promise<unknown>;
}

export function PdfSource({ url, initialPageNumber, renewUrl }: PdfSourceProps): ReactElement {
  const { PdfViewer } = useDependencies();
  const [hasFailed, setHasFailed] = useState(false);
  const [pageLabel, setPageLabel] = useState(`Page ${initialPageNumber}`);
  const handleError = useCallback(() => setHasFailed(true), []);

  async function retryLoading(): Promise<void> {
    await renewUrl();
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <ErrorState
        title="Couldn’t open this PDF"
        message="Check your connection and try again."
        onRetry={retryLoading}
      />
    );
  }
  return (
    <>
      <PdfViewer
        url={url}
        initialPageNumber={initialPageNumber}
        onPageChange={(pageNumber, pageCount) => setPageLabel(`Page ${pageNumber} of ${pageCount}`)}
        onError={handleError}
      />
      <Text variant="caption" color="textSecondary" centered tabular style={styles.pageLabel}>
        {pageLabel}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pageLabel: { padding: spacing.md },
});
