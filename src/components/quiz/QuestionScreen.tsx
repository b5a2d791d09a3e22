import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Screen, screenContentStyle } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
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

  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  useLeaveConfirmation(answers.length > 0 && !isComplete ? LEAVE_CONFIRMATION : null);
  useAnnouncement(`${title}. ${toSpokenPrompt(question.prompt)}`);

  function scrollToExplanation(): void {
    if (answer) {
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }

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
        onContentSizeChange={scrollToExplanation}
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
        {answer && <AnswerExplanation answer={answer} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingBottom: spacing.sm },
});
