import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { Exam } from '@/domain/plan';
import { useSavePlanSettings } from '@/hooks/usePlanSettings';

import { ExamDatePicker } from './ExamDatePicker';

/** The prompt of a plan that has no exam date, or a past one. */
export function ExamDateActions({ exam }: { exam: Exam | null }): ReactElement {
  const saveSettings = useSavePlanSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Row wrap>
      <Button
        pill
        icon={exam ? 'calendar-edit' : 'calendar-plus'}
        label={exam ? 'Change date' : 'Add your exam date'}
        onPress={() => setIsPickerOpen(true)}
      />
      {exam && (
        <Button pill variant="muted" label="Clear date" onPress={() => saveSettings({ examDate: null })} />
      )}
      {isPickerOpen && <ExamDatePicker exam={exam} onClose={() => setIsPickerOpen(false)} />}
    </Row>
  );
}
