import { format } from 'date-fns/format';

export const MAX_EXAM_NAME_LENGTH = 80;

/** The API's examDate: the calendar day of `date` in the phone's time zone. */
export function toExamDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
