import type { ComponentType } from 'react';

import type { AudioPlayer } from './AudioPlayer';
import type { Billing } from './Billing';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Dialogs } from './Dialogs';
import type { ErrorReporter } from './ErrorReporter';
import type { FileStore } from './FileStore';
import type { FileUploader } from './FileUploader';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifications } from './Notifications';
import type { PdfCache } from './PdfCache';
import type { PdfPicker } from './PdfPicker';
import type { PdfViewerProps } from './PdfViewer';
import type { TokenStore } from './TokenStore';

/** What the app needs from its platform. An entry point builds these and passes them to `registerApp`. */
export interface AppDependencies {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  sendRequest: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
  audioPlayer: AudioPlayer;
  billing: Billing;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  dialogs: Dialogs;
  errorReporter: ErrorReporter;
  fileStore: FileStore;
  fileUploader: FileUploader;
  networkMonitor: NetworkMonitor;
  notifications: Notifications;
  pdfCache: PdfCache;
  pdfPicker: PdfPicker;
  PdfViewer: ComponentType<PdfViewerProps>;
  tokenStore: TokenStore;
}
