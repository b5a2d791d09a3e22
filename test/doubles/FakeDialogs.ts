import type { Confirmation, DialogMessage, Dialogs } from '@/dependencies/Dialogs';

export class FakeDialogs implements Dialogs {
  /** The learner's answer to every confirmation. */
  shouldConfirm = true;
  readonly confirmations: Confirmation[] = [];
  readonly messages: DialogMessage[] = [];

  async showConfirmation(confirmation: Confirmation) {
    this.confirmations.push(confirmation);
    return this.shouldConfirm;
  }

  showMessage(message: DialogMessage) {
    this.messages.push(message);
  }
}
