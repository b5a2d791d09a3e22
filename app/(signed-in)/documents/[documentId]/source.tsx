import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SourceScreen } from '@/components/source/SourceScreen';
import { parseIndexParam } from '@/utils/parseIndexParam';

export default function SourceRoute(): ReactElement {
  const params = useLocalSearchParams<{ documentId: string; pageNumber?: string; blockIndex?: string }>();

  return (
    <SourceScreen
      documentId={params.documentId}
      pageNumber={parseIndexParam(params.pageNumber)}
      blockIndex={parseIndexParam(params.blockIndex)}
    />
  );
}
