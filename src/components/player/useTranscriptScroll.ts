import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';

/** Following resumes when the learner has not scrolled for this long. */
const RESUME_DELAY_MS = 8_000;
/** Scroll events this soon after scrollTo belong to its animation. */
const SCROLL_ANIMATION_MS = 1_500;
/** A larger change of position is a seek. */
const MAX_PROGRESS_STEP_SEC = 2;

interface TranscriptScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  isFollowing: boolean;
  resumeFollowing: () => void;
  setCurrentLineOffset: (offset: number) => void;
}

/** Keeps the current line `topMargin` below the top of the ScrollView, except while the learner scrolls it. */
export function useTranscriptScroll(topMargin: number): TranscriptScroll {
  const { positionStore } = useServices().playback.player;
  const isMotionReduced = useReducedMotion();
  const [isFollowing, setIsFollowing] = useState(true);
  const scrollViewRef = useRef<ScrollView>(null);
  const currentLineOffset = useRef(0);
  const scrolledAtMs = useRef(0);
  const resumeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const resumeFollowing = useCallback(() => {
    clearTimeout(resumeTimer.current);
    resumeTimer.current = undefined;
    setIsFollowing(true);
    scrolledAtMs.current = Date.now();
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, currentLineOffset.current - topMargin),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, topMargin]);

  const setCurrentLineOffset = useCallback(
    (offset: number) => {
      currentLineOffset.current = offset;
      if (resumeTimer.current === undefined) {
        resumeFollowing();
      }
    },
    [resumeFollowing],
  );

  function suspendFollowing(): void {
    clearTimeout(resumeTimer.current);
    resumeTimer.current = setTimeout(resumeFollowing, RESUME_DELAY_MS);
    setIsFollowing(false);
  }

  /** A screen reader scrolls without a drag. */
  function handleScroll(): void {
    if (Date.now() - scrolledAtMs.current > SCROLL_ANIMATION_MS) {
      suspendFollowing();
    }
  }

  useEffect(() => () => clearTimeout(resumeTimer.current), []);
  useEffect(
    () =>
      positionStore.subscribe(({ positionSec }, previous) => {
        if (Math.abs(positionSec - previous.positionSec) > MAX_PROGRESS_STEP_SEC) {
          resumeFollowing();
        }
      }),
    [positionStore, resumeFollowing],
  );

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 100,
      onLayout: resumeFollowing,
      onScroll: handleScroll,
      onScrollBeginDrag: suspendFollowing,
    },
    isFollowing,
    resumeFollowing,
    setCurrentLineOffset,
  };
}
