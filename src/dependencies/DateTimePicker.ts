/** The picker is a dialog that is open while it is mounted. Unmount it in `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  /** The dialog's title and the input's accessible name. */
  label: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}
