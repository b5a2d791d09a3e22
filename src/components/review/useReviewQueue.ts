import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { ReviewCard } from '@/data/types';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { Confirmation } from '@/dependencies/Dialogs';
import { applyGrade, type Grade } from '@/domain/scheduling';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useServices } from '@/services/ServicesContext';
import { playSelectionHaptic } from '@/utils/haptics';

const REMOVAL_CONFIRMATION: Confirmation = {
  title: 'Remove this card?',
  message: 'It leaves your reviews. It only comes back if you miss its question again.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

interface ReviewQueue {
  /** Undefined when no card is left. */
  card: ReviewCard | undefined;
  isRevealed: boolean;
  reviewedCount: number;
  totalCount: number;
  revealCard: (card: ReviewCard) => void;
  gradeCard: (card: ReviewCard, grade: Grade) => void;
  confirmRemoval: (card: ReviewCard) => Promise<void>;
  /** Reverts the latest grade or removal. Undefined when there is none. */
  undoChange: (() => void) | undefined;
}

/** Offers each of `cards` once. `cards` may change meanwhile, as sync and the clock add and remove cards. */
export function useReviewQueue(cards: ReviewCard[]): ReviewQueue {
  const { dialogs } = useDependencies();
  const { study } = useServices();
  const handleSaveError = useSaveErrorHandler();
  const [reviewedConceptIds, setReviewedConceptIds] = useState<string[]>([]);
  const [revealedConceptId, setRevealedConceptId] = useState<string>();
  const [cardBeforeChange, setCardBeforeChange] = useState<ReviewCard>();

  // On another screen a quiz can change the card, and an undo would overwrite that.
  useFocusEffect(useCallback(() => () => setCardBeforeChange(undefined), []));

  function changeCard(card: ReviewCard, change: Partial<ReviewCard>): void {
    study.saveCards([{ ...card, ...change }]).catch(handleSaveError);
    setReviewedConceptIds([...reviewedConceptIds, card.conceptId]);
    setRevealedConceptId(undefined);
    setCardBeforeChange(card);
  }

  function restoreCard(card: ReviewCard): void {
    study.saveCards([card]).catch(handleSaveError);
    setReviewedConceptIds(reviewedConceptIds.slice(0, -1));
    setRevealedConceptId(card.conceptId);
    setCardBeforeChange(undefined);
  }

  function gradeCard(card: ReviewCard, grade: Grade): void {
    playSelectionHaptic();
    changeCard(card, applyGrade(card, grade, new Date()));
  }

  async function confirmRemoval(card: ReviewCard): Promise<void> {
    if (await dialogs.showConfirmation(REMOVAL_CONFIRMATION)) {
      changeCard(card, { deletedAt: new Date().toISOString() });
    }
  }

  const remainingCards = cards.filter(({ conceptId }) => !reviewedConceptIds.includes(conceptId));
  const revealedCard = remainingCards.find(({ conceptId }) => conceptId === revealedConceptId);
  return {
    card: revealedCard ?? remainingCards[0],
    isRevealed: revealedCard !== undefined,
    reviewedCount: reviewedConceptIds.length,
    totalCount: reviewedConceptIds.length + remainingCards.length,
    revealCard: ({ conceptId }) => setRevealedConceptId(conceptId),
    gradeCard,
    confirmRemoval,
    undoChange: cardBeforeChange && (() => restoreCard(cardBeforeChange)),
  };
}
