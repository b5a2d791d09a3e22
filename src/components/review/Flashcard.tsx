import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ConceptLinks } from '@/components/quiz/ConceptLinks';
import { PromptText, toSpokenPrompt } from '@/components/quiz/PromptText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useRevealScroll } from '@/components/ui/useRevealScroll';
import type { ReviewCard } from '@/data/types';
import { parseCardBack } from '@/domain/quiz';
import { useLessonsById } from '@/hooks/useLessonsById';
import { ThemeScope } from '@/theme/ThemeScope';
import { spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

const CARD_PADDING = 20;

interface FlashcardProps {
  card: ReviewCard;
  isRevealed: boolean;
  onRemove: () => void;
}

export function Flashcard({ card, isRevealed, onRemove }: FlashcardProps): ReactElement {
  const course = useLessonsById().get(card.lessonId)?.course;
  const { scrollViewRef, scrollToChild } = useRevealScroll();
  const { correctOption, explanation } = parseCardBack(card.back);
  useAnnouncement(isRevealed ? card.back : toSpokenPrompt(card.front));

  return (
    <ThemeScope paletteIndex={course?.paletteIndex}>
      <Card style={styles.card}>
        <Card color="primaryContainer" style={styles.header}>
          <Text
            variant="overline"
            color="onPrimaryContainer"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.courseTitle}
          >
            {course?.title}
          </Text>
          <IconButton
            icon="trash-can-outline"
            iconSize={20}
            label="Remove this card"
            color="onPrimaryContainer"
            onPress={onRemove}
          />
        </Card>
        <ScrollView ref={scrollViewRef} tabIndex={0} contentContainerStyle={styles.content}>
          <PromptText prompt={card.front} />
          {isRevealed && (
            <View onLayout={scrollToChild} style={styles.back}>
              <Divider />
              <View style={styles.answer}>
                <Text variant="bodyLargeStrong" color="primary">
                  {correctOption}
                </Text>
                <Text variant="bodyLarge">{explanation}</Text>
              </View>
              <ConceptLinks lessonId={card.lessonId} conceptId={card.conceptId} />
            </View>
          )}
        </ScrollView>
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingLeft: CARD_PADDING,
    paddingRight: spacing.xs,
    borderRadius: 0,
  },
  courseTitle: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: CARD_PADDING },
  back: { gap: spacing.lg },
  answer: { gap: spacing.xs },
});
