import { useIsFocused } from '@react-navigation/native';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { LessonSummary } from '@/data/types';

export interface LessonSelection {
  selectedLessonIds: string[];
  onSelectionChange: (lessonIds: string[]) => void;
  onClose: () => void;
}

interface EstimateSelection {
  /** Null while the Estimate sheet is closed or another screen is in front. */
  selection: LessonSelection | null;
  openEstimate: (lessons: LessonSummary[]) => void;
}

/** Keeps the selection during a visit to the Paywall or the Credit pack, so a purchase returns to the sheet. */
export function useEstimateSelection(isPro: boolean): EstimateSelection {
  const isFocused = useIsFocused();
  const [selectedLessonIds, setSelectedLessonIds] = useState<string[] | null>(null);

  const discardSelectionWithoutPro = useCallback(() => {
    if (!isPro) {
      setSelectedLessonIds(null);
    }
  }, [isPro]);
  useFocusEffect(discardSelectionWithoutPro);

  function openEstimate(lessons: LessonSummary[]): void {
    setSelectedLessonIds(lessons.map(({ id }) => id));
    if (!isPro) {
      router.push('/paywall');
    }
  }

  if (selectedLessonIds === null || !isPro || !isFocused) {
    return { selection: null, openEstimate };
  }
  return {
    selection: {
      selectedLessonIds,
      onSelectionChange: setSelectedLessonIds,
      onClose: () => setSelectedLessonIds(null),
    },
    openEstimate,
  };
}
