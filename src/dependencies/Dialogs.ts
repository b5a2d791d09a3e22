export interface DialogMessage {
  title: string;
  message: string;
}

export interface Confirmation extends DialogMessage {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The system's alert dialogs. */
export interface Dialogs {
  /** Resolves to false when the dialog is cancelled or dismissed. */
  showConfirmation(confirmation: Confirmation): Promise<boolean>;
  showMessage(message: DialogMessage): void;
}
