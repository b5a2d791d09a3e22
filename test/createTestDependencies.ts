import { NativeAudioPlayer } from '@/adapters/NativeAudioPlayer';
import type { AppDependencies } from '@/dependencies/AppDependencies';

import { FakeBilling } from '../dev/FakeBilling';
import { FakeDateTimePicker } from './doubles/FakeDateTimePicker';
import { FakeDialogs } from './doubles/FakeDialogs';
import { FakeFileUploader } from './doubles/FakeFileUploader';
import { FakeNetworkMonitor } from './doubles/FakeNetworkMonitor';
import { FakeNotifications } from './doubles/FakeNotifications';
import { FakePdfCache } from './doubles/FakePdfCache';
import { FakePdfViewer } from './doubles/FakePdfViewer';
import { InMemoryFakeStore } from './doubles/InMemoryFakeStore';
import { InMemoryFileStore } from './doubles/InMemoryFileStore';
import { InMemoryTokenStore } from './doubles/InMemoryTokenStore';
import { StubApi } from './doubles/StubApi';
import { StubPdfPicker } from './doubles/StubPdfPicker';

/** AppDependencies made of test doubles, plus the StubApi behind `sendRequest` and the store behind `billing`. */
export function createTestDependencies() {
  const networkMonitor = new FakeNetworkMonitor();
  const api = new StubApi(networkMonitor);
  const fakeStore = new InMemoryFakeStore();
  const dependencies = {
    apiUrl: 'https://api.test',
    sendRequest: api.sendRequest,
    audioPlayer: new NativeAudioPlayer(),
    billing: new FakeBilling(fakeStore),
    DateTimePicker: FakeDateTimePicker,
    dialogs: new FakeDialogs(),
    errorReporter: { captureError: jest.fn() },
    fileStore: new InMemoryFileStore(),
    fileUploader: new FakeFileUploader(),
    networkMonitor,
    notifications: new FakeNotifications(),
    pdfCache: new FakePdfCache(),
    pdfPicker: new StubPdfPicker(),
    PdfViewer: FakePdfViewer,
    tokenStore: new InMemoryTokenStore(),
  } satisfies AppDependencies;

  return { ...dependencies, api, fakeStore };
}
