import type { Entitlement } from '@/data/types';
import type { Confirmation } from '@/dependencies/Dialogs';
import { formatCount } from '@/utils/format';

const DELETION_MESSAGE =
  'Your courses, audio, review cards, chats and credits are deleted for good. Credits are not refunded.';
const SUBSCRIPTION_MESSAGE = 'Your subscription keeps renewing until you cancel it in your store account.';

export function createSignOutConfirmation(unsentWriteCount: number): Confirmation {
  if (unsentWriteCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Downloads and reminders are removed from this phone. Your courses and progress stay in your account.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: 'Sign out and lose recent progress?',
    message: `You’ll lose ${formatCount(unsentWriteCount, 'change')} to your progress that we haven’t saved yet, and your downloads. Go online first to keep your progress.`,
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}

export function createDeletionConfirmation(entitlement: Entitlement | undefined): Confirmation {
  return {
    title: 'Delete your account?',
    message: entitlement?.active ? `${DELETION_MESSAGE} ${SUBSCRIPTION_MESSAGE}` : DELETION_MESSAGE,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}
