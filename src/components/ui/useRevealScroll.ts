import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface RevealScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The onLayout handler of a direct child of the ScrollView. */
  scrollToChild: (event: LayoutChangeEvent) => void;
}

/** Brings a child that appears below the visible part of a ScrollView into view, from its first line. */
export function useRevealScroll(): RevealScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToChild({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  return { scrollViewRef, scrollToChild };
}
