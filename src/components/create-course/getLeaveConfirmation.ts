import type { Confirmation } from '@/dependencies/Dialogs';

import { hasTypedText, type MaterialDraft } from './materialDraft';
import type { CreationState } from './useCourseCreation';

const STOP_CONFIRMATION: Confirmation = {
  title: 'Stop creating this course?',
  message: 'You would need to add your material again.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard this course?',
  message: 'The text you entered will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function getLeaveConfirmation({ status }: CreationState, draft: MaterialDraft): Confirmation | null {
  if (status === 'running') {
    return STOP_CONFIRMATION;
  }
  return status !== 'succeeded' && hasTypedText(draft) ? DISCARD_CONFIRMATION : null;
}
