import type { AppDependencies } from '@/dependencies/AppDependencies';

import { AlertDialogs } from './AlertDialogs';
import { ExpoFileStore } from './ExpoFileStore';
import { ExpoFileUploader } from './ExpoFileUploader';
import { ExpoNetworkMonitor } from './ExpoNetworkMonitor';
import { ExpoNotifications } from './ExpoNotifications';
import { ExpoPdfCache } from './ExpoPdfCache';
import { ExpoPdfPicker } from './ExpoPdfPicker';
import { NativeAudioPlayer } from './NativeAudioPlayer';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePdfViewer } from './NativePdfViewer';
import { SecureTokenStore } from './SecureTokenStore';
import { UnavailableBilling } from './UnavailableBilling';

type DeviceOptions = Pick<AppDependencies, 'apiUrl' | 'errorReporter'>;

export function createDeviceDependencies({ apiUrl, errorReporter }: DeviceOptions): AppDependencies {
  return {
    apiUrl,
    sendRequest: (request, options) => fetch(request, options),
    audioPlayer: new NativeAudioPlayer(),
    billing: new UnavailableBilling(),
    DateTimePicker: NativeDateTimePicker,
    dialogs: new AlertDialogs(),
    errorReporter,
    fileStore: new ExpoFileStore(),
    fileUploader: new ExpoFileUploader(),
    networkMonitor: new ExpoNetworkMonitor(),
    notifications: new ExpoNotifications(),
    pdfCache: new ExpoPdfCache(),
    pdfPicker: new ExpoPdfPicker(),
    PdfViewer: NativePdfViewer,
    tokenStore: new SecureTokenStore(),
  };
}
