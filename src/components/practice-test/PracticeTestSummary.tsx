import type { ReactElement } from 'react';

import { MissedConceptList } from '@/components/quiz/MissedConceptList';
import { ScoreSummary } from '@/components/quiz/ScoreSummary';
import type { Quiz } from '@/components/quiz/useQuiz';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { getResultsByLesson, type LessonResult } from '@/domain/practiceTest';
import { useLessonsById } from '@/hooks/useLessonsById';
import type { Tone } from '@/theme/colors';
import { formatCount, joinDetails } from '@/utils/format';
import { navigateBack } from '@/utils/navigation';

function getResultTone({ score, questionCount }: LessonResult): Tone {
  if (score === questionCount) {
    return 'success';
  }
  return score >= questionCount / 2 ? 'warning' : 'error';
}

interface PracticeTestSummaryProps {
  quiz: Quiz;
  onNewTest: () => void;
}

export function PracticeTestSummary({ quiz, onNewTest }: PracticeTestSummaryProps): ReactElement {
  const lessonsById = useLessonsById();
  const results = getResultsByLesson(quiz.answers);
  const newTestButton = <Button variant="text" label="New test" onPress={onNewTest} />;

  return (
    <Screen
      header={<ScreenHeader leading="close" trailing={newTestButton} />}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <ScoreSummary
        answers={quiz.answers}
        subtitle={joinDetails(['Practice test', formatCount(results.length, 'lesson')])}
      />
      <SectionHeading title="Results by lesson" />
      <Card list>
        {results.map((result) => {
          const courseLesson = lessonsById.get(result.lessonId);
          return (
            courseLesson && (
              <ListRow
                key={result.lessonId}
                title={courseLesson.lesson.title}
                subtitle={courseLesson.course.title}
                trailing={
                  <Badge label={`${result.score} of ${result.questionCount}`} tone={getResultTone(result)} />
                }
              />
            )
          );
        })}
      </Card>
      <MissedConceptList concepts={quiz.missedConcepts} />
    </Screen>
  );
}
