import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { formatWeekdayDate } from '@/utils/formatDate';

interface ExamDateFieldProps {
  value: Date | null;
  onChange: (value: Date | null) => void;
}

export function ExamDateField({ value, onChange }: ExamDateFieldProps): ReactElement {
  const { DateTimePicker } = useDependencies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = startOfDay(new Date());

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Card list>
      <ListRow
        icon="calendar-outline"
        iconColor="primary"
        title="Exam date"
        value={value ? formatWeekdayDate(value, today) : 'Optional'}
        onPress={openPicker}
      />
      {value && (
        <ListRow
          icon="calendar-remove-outline"
          title="Clear the date"
          trailing={null}
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          label="Exam date"
          mode="date"
          initialValue={value ?? today}
          minimumDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
