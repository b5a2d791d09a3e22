import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_EXAM_NAME_LENGTH } from '@/domain/examDetails';

interface ExamNameSheetProps {
  examName: string | null;
  onSave: (examName: string | null) => void;
}

/** Dismissing the sheet also saves, so typed text is never lost. */
export function ExamNameSheet({ examName, onSave }: ExamNameSheetProps): ReactElement {
  const [text, setText] = useState(examName ?? '');

  function saveName(): void {
    onSave(text.trim() || null);
  }

  return (
    <Sheet visible title="Your exam" onClose={saveName} footer={<Button label="Done" onPress={saveName} />}>
      <TextField
        label="Exam name"
        placeholder="For example, NCLEX-RN"
        hint="Leave it empty to remove the name."
        value={text}
        maxLength={MAX_EXAM_NAME_LENGTH}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
