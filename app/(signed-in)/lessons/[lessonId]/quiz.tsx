import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuizScreen } from '@/components/quiz/QuizScreen';

export default function QuizRoute(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();

  return <QuizScreen lessonId={lessonId} />;
}
