import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';

import { useDependencies } from '@/dependencies/DependenciesContext';
import { toExamDate } from '@/domain/examDetails';
import type { Exam } from '@/domain/plan';
import { useSavePlanSettings } from '@/hooks/usePlanSettings';

interface ExamDatePickerProps {
  exam: Exam | null;
  onClose: () => void;
}

export function ExamDatePicker({ exam, onClose }: ExamDatePickerProps): ReactElement {
  const { DateTimePicker } = useDependencies();
  const saveSettings = useSavePlanSettings();
  const today = startOfDay(new Date());

  function saveDate(date: Date): void {
    onClose();
    saveSettings({ examDate: toExamDate(date) });
  }

  return (
    <DateTimePicker
      label="Exam date"
      mode="date"
      initialValue={exam && exam.date > today ? exam.date : today}
      minimumDate={today}
      onConfirm={saveDate}
      onCancel={onClose}
    />
  );
}
