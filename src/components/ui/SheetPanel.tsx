import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { useWindowLayout } from './useWindowLayout';

const INITIAL_OFFSET = 160;
const DISMISS_DRAG_DISTANCE = 80;
const HORIZONTAL_PADDING = 20;
// Under Reduce Motion, withTiming jumps to its target.
const SLIDE_TIMING = { duration: MOTION_DURATION_MS };

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the content, or scrolling with it when the text is large. */
  footer?: ReactNode;
}

export function SheetPanel({ title, onClose, children, footer }: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useWindowLayout();
  const offset = useSharedValue(INITIAL_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) {
        onClose();
      } else {
        offset.set(withTiming(0, SLIDE_TIMING));
      }
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
        </View>
      </GestureDetector>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
        {hasLargeText && footer}
      </ScrollView>
      {!hasLargeText && footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: { gap: spacing.lg, paddingHorizontal: HORIZONTAL_PADDING, paddingVertical: spacing.md },
  handle: { alignSelf: 'center', width: 44, height: 4, borderRadius: radius.pill, opacity: 0.5 },
  content: { gap: spacing.md, paddingHorizontal: HORIZONTAL_PADDING },
  footer: { gap: spacing.sm, paddingHorizontal: HORIZONTAL_PADDING, paddingTop: spacing.lg },
});
