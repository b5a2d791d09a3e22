import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/dependencies/DateTimePicker';

function AndroidPicker(props: DateTimePickerProps): ReactElement {
  // The library reopens its dialog whenever `value` or `onChange` changes, which would reset the selection.
  const [dialog] = useState(() => (
    <SystemDateTimePicker
      mode={props.mode}
      value={props.initialValue}
      minimumDate={props.minimumDate}
      onChange={(event, value) => (event.type === 'set' && value ? props.onConfirm(value) : props.onCancel())}
    />
  ));

  return dialog;
}

/** The iOS picker is an inline view, so a Sheet supplies the dialog. */
function IosPicker({
  label,
  mode,
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);

  return (
    <Sheet
      visible
      title={label}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(value)} />}
    >
      <SystemDateTimePicker
        display="spinner"
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        onChange={(_event, selectedValue) => setValue(selectedValue ?? value)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
