import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AskScreen } from '@/components/ask/AskScreen';

export default function AskRoute(): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return <AskScreen documentId={documentId} />;
}
