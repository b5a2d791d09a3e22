import '@expo/metro-runtime';

import { ExpoPdfPicker } from '@/adapters/ExpoPdfPicker';
import { NativeAudioPlayer } from '@/adapters/NativeAudioPlayer';
import { registerApp } from '@/registerApp';

import { consoleErrorReporter } from '../consoleErrorReporter';
import { FakeBilling } from '../FakeBilling';
import { API_PORT } from '../ports';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserDialogs } from './BrowserDialogs';
import { BrowserFakeStore } from './BrowserFakeStore';
import { BrowserFileStore } from './BrowserFileStore';
import { BrowserFileUploader } from './BrowserFileUploader';
import { BrowserNetworkMonitor } from './BrowserNetworkMonitor';
import { BrowserNotifications } from './BrowserNotifications';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { BrowserTokenStore } from './BrowserTokenStore';
import { emptyPdfCache } from './emptyPdfCache';

// The browser tests run their own server on another port.
const apiPort = process.env.EXPO_PUBLIC_PREVIEW_API_PORT ?? API_PORT;

registerApp({
  apiUrl: `http://${window.location.hostname}:${apiPort}`,
  sendRequest: (request, options) => fetch(request, options),
  audioPlayer: new NativeAudioPlayer(),
  billing: new FakeBilling(new BrowserFakeStore()),
  DateTimePicker: BrowserDateTimePicker,
  dialogs: new BrowserDialogs(),
  errorReporter: consoleErrorReporter,
  fileStore: new BrowserFileStore(),
  fileUploader: new BrowserFileUploader(),
  networkMonitor: new BrowserNetworkMonitor(),
  notifications: new BrowserNotifications(),
  pdfCache: emptyPdfCache,
  pdfPicker: new ExpoPdfPicker(),
  PdfViewer: BrowserPdfViewer,
  tokenStore: new BrowserTokenStore(),
});
