import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { Exam } from '@/domain/plan';
import { getReminderDate, toNotifyTime } from '@/domain/reminders';
import { useSavePlanSettings } from '@/hooks/usePlanSettings';
import { useReminderSetting } from '@/hooks/useReminderSetting';
import type { PlanSettings } from '@/services/study/PlanSettingsStore';
import { formatTime, formatWeekdayDate } from '@/utils/formatDate';

import { ExamDatePicker } from './ExamDatePicker';
import { ExamNameSheet } from './ExamNameSheet';

interface PlanSettingsCardProps {
  settings: PlanSettings;
  exam: Exam | null;
}

export function PlanSettingsCard({ settings, exam }: PlanSettingsCardProps): ReactElement {
  const { DateTimePicker } = useDependencies();
  const saveSettings = useSavePlanSettings();
  const reminder = useReminderSetting();
  const [editedSetting, setEditedSetting] = useState<keyof PlanSettings | null>(null);
  const now = new Date();
  const reminderDate = getReminderDate(settings.notifyTime, now);

  function closeEditor(): void {
    setEditedSetting(null);
  }

  function submitUpdate(update: Partial<PlanSettings>): void {
    closeEditor();
    saveSettings(update);
  }

  return (
    <Card list>
      <ListRow
        icon="school-outline"
        title="Exam"
        value={settings.examName ?? 'Not set'}
        onPress={() => setEditedSetting('examName')}
      />
      <ListRow
        icon="calendar-outline"
        title="Date"
        value={exam ? formatWeekdayDate(exam.date, now) : 'Not set'}
        onPress={() => setEditedSetting('examDate')}
      />
      {exam && exam.daysUntilExam >= 0 && (
        <ListRow
          icon="calendar-remove-outline"
          title="Clear the date"
          trailing={null}
          onPress={() => saveSettings({ examDate: null })}
        />
      )}

      <SwitchRow
        icon="bell-outline"
        title="Daily reminder"
        checked={reminder.isEnabled}
        onChange={reminder.setEnabled}
      />
      {reminder.isEnabled && (
        <ListRow
          icon="clock-outline"
          title="Reminder time"
          value={formatTime(reminderDate)}
          onPress={() => setEditedSetting('notifyTime')}
        />
      )}
      {editedSetting === 'examName' && (
        <ExamNameSheet examName={settings.examName} onSave={(examName) => submitUpdate({ examName })} />
      )}
      {editedSetting === 'examDate' && <ExamDatePicker exam={exam} onClose={closeEditor} />}
      {editedSetting === 'notifyTime' && (
        <DateTimePicker
          label="Reminder time"
          mode="time"
          initialValue={reminderDate}
          onConfirm={(time) => submitUpdate({ notifyTime: toNotifyTime(time) })}
          onCancel={closeEditor}
        />
      )}
    </Card>
  );
}
