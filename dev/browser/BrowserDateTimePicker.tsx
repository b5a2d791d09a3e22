import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/dependencies/DateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = {
  padding: 14,
  border: '1px solid gray',
  borderRadius: 14,
  font: '17px system-ui',
  colorScheme: 'light dark',
};

export function BrowserDateTimePicker({
  label,
  mode,
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(initialValue, inputFormat));
  const value = parse(text, inputFormat, initialValue);
  const footer = <Button label="Done" disabled={!isValid(value)} onPress={() => onConfirm(value)} />;

  return (
    <Sheet visible title={label} onClose={onCancel} footer={footer}>
      <input
        aria-label={label}
        type={mode}
        value={text}
        min={minimumDate && format(minimumDate, inputFormat)}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
