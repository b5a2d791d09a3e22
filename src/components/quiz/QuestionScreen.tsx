import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen, screenContentStyle } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useRevealScroll } from '@/components/ui/useRevealScroll';
import type { QuizQuestion } from '@/data/types';
import type { Confirmation } from '@/dependencies/Dialogs';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { spacing } from '@/theme/tokens';

import { AnswerExplanation } from './AnswerExplanation';
import { OptionButton } from './OptionButton';
import { PauseAudioButton } from './PauseAudioButton';
import { PromptText, toSpokenPrompt } from './PromptText';
import { QuizProgress } from './QuizProgress';
import type { Quiz } from './useQuiz';

const LEAVE_CONFIRMATION: Confirmation = {
  title: 'Leave before the last question?',
  message: 'Your answers so far won’t be saved.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

interface QuestionScreenProps {
  quiz: Quiz;
  question: QuizQuestion;
}

/** One question of a lesson's quiz or of a practice test. */
export function QuestionScreen({ quiz, question }: QuestionScreenProps): ReactElement {
  const { answers, questionIndex, questionCount } = quiz;
  const answer = answers[questionIndex];
  const isComplete = answers.length === questionCount;
  const title = `Question ${questionIndex + 1} of ${questionCount}`;

  const { scrollViewRef, scrollToChild } = useRevealScroll();
  useLeaveConfirmation(answers.length > 0 && !isComplete ? LEAVE_CONFIRMATION : null);
  useAnnouncement(`${title}. ${toSpokenPrompt(question.prompt)}`);

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader leading="close" title={title} trailing={<PauseAudioButton />} />}
      footer={
        answer && (
          <Button label={isComplete ? 'See results' : 'Next question'} onPress={quiz.showNextQuestion} />
        )
      }
    >
      <QuizProgress quiz={quiz} />
      <ScrollView
        key={question.id}
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={screenContentStyle}
      >
        <View style={styles.prompt}>
          <PromptText prompt={question.prompt} />
        </View>
        {question.options.map((option, optionIndex) => (
          <OptionButton
            key={optionIndex}
            option={option}
            optionIndex={optionIndex}
            answer={answer}
            onPress={() => quiz.submitAnswer({ question, optionIndex })}
          />
        ))}
        {answer && (
          <View onLayout={scrollToChild}>
            <AnswerExplanation answer={answer} />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingBottom: spacing.sm },
});
