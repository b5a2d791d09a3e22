import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ReviewCard } from '@/data/types';
import { selectActiveCards, selectDueCards } from '@/domain/reviewCards';
import { useServices } from '@/services/ServicesContext';

import { useLessonsById } from './useLessonsById';
import { useNow } from './useNow';

/** The cards that are not removed and whose course is in the course list. */
export function useReviewCards(): ReviewCard[] {
  const { records } = useStore(useServices().study.reviewCards.store);
  const lessonsById = useLessonsById();

  return useMemo(
    () => selectActiveCards(records).filter(({ lessonId }) => lessonsById.has(lessonId)),
    [records, lessonsById],
  );
}

/** The longest overdue first. */
export function useDueCards(): ReviewCard[] {
  const cards = useReviewCards();
  const now = useNow();

  return useMemo(() => selectDueCards(cards, now), [cards, now]);
}
