import type { ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/query/QueryFallbackScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useCourses } from '@/data/courses';
import { useSourcePreview } from '@/data/source';
import { ThemeScope } from '@/theme/ThemeScope';

import { PdfSource } from './PdfSource';
import { TextSource } from './TextSource';

interface SourceScreenProps {
  documentId: string;
  /** The page at which a PDF opens. */
  pageNumber?: number;
  /** The block at which text opens. */
  blockIndex?: number;
}

export function SourceScreen({ documentId, pageNumber = 1, blockIndex }: SourceScreenProps): ReactElement {
  const { data: preview, error, refetch } = useSourcePreview(documentId);
  const course = useCourses().data?.find((candidate) => candidate.documentId === documentId);
  const header = <ScreenHeader title={course?.title ?? 'Source'} />;

  if (error || preview === undefined) {
    return (
      <QueryFallbackScreen
        header={header}
        skeleton={<SkeletonList label="Loading your source" headerHeight={32} rowCount={4} rowHeight={110} />}
        errorTitle="Couldn’t open your source"
        error={error}
        onRetry={refetch}
      />
    );
  }
  return (
    <ThemeScope paletteIndex={course?.paletteIndex}>
      <Screen scrollable={false} backgroundColor="surface" header={header}>
        {preview.format === 'pdf' ? (
          <PdfSource url={preview.file.url} initialPageNumber={pageNumber} renewUrl={refetch} />
        ) : (
          <TextSource blocks={preview.blocks} citedBlockIndex={blockIndex} />
        )}
      </Screen>
    </ThemeScope>
  );
}
