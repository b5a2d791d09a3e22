import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { useCompleteOnboarding } from '@/data/account';
import { getErrorMessage } from '@/data/errorMessages';
import { MAX_EXAM_NAME_LENGTH, toExamDate } from '@/domain/examDetails';

import { ExamDateField } from './ExamDateField';
import { OnboardingHeading } from './OnboardingHeading';
import { ReminderPermissionCard } from './ReminderPermissionCard';

export function ExamSetupScreen(): ReactElement {
  const completeOnboarding = useCompleteOnboarding();
  const [examName, setExamName] = useState('');
  const [examDate, setExamDate] = useState<Date | null>(null);

  function saveExam(): void {
    completeOnboarding.mutate({
      examName: examName.trim() || null,
      examDate: examDate && toExamDate(examDate),
    });
  }

  const footer = (
    <>
      {completeOnboarding.isError && <InlineError message={getErrorMessage(completeOnboarding.error)} />}
      <Button label="Start studying" loading={completeOnboarding.isPending} onPress={saveExam} />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <OnboardingHeading
        stepNumber={2}
        title="When is your exam?"
        message="A date gives you a countdown and a daily target. You can also add it later, in Plan."
      />
      <TextField
        label="Exam name (optional)"
        placeholder="For example, NCLEX-RN"
        value={examName}
        maxLength={MAX_EXAM_NAME_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setExamName}
      />
      <ExamDateField value={examDate} onChange={setExamDate} />
      <ReminderPermissionCard />
    </Screen>
  );
}
