import type { Confirmation, DialogMessage, Dialogs } from '@/dependencies/Dialogs';

const DIALOG_STYLE =
  'width:240px;padding:20px;border:0;border-radius:16px;font:15px system-ui;color-scheme:light dark';
const BUTTON_STYLE =
  'display:block;width:100%;min-height:44px;margin-top:8px;border:0;border-radius:10px;font:inherit';

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Resolves to the label of the button that was pressed, or to an empty string after Escape. */
export function showDialog({ title, message }: DialogMessage, buttonLabels: string[]): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), { role: 'alertdialog', ariaLabel: title });
  dialog.style.cssText = DIALOG_STYLE;
  dialog.append(createTextElement('strong', title), createTextElement('p', message));
  for (const label of buttonLabels) {
    const button = createTextElement('button', label);
    button.style.cssText = BUTTON_STYLE;
    button.addEventListener('click', () => dialog.close(label));
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export class BrowserDialogs implements Dialogs {
  async showConfirmation(confirmation: Confirmation): Promise<boolean> {
    const { confirmLabel, cancelLabel = 'Cancel' } = confirmation;
    return (await showDialog(confirmation, [cancelLabel, confirmLabel])) === confirmLabel;
  }

  showMessage(message: DialogMessage): void {
    void showDialog(message, ['OK']);
  }
}
