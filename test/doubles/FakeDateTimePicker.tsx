import { View } from 'react-native';

import type { DateTimePickerProps } from '@/dependencies/DateTimePicker';

/** Choose a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}
