import type { AppDependencies } from '@/dependencies/AppDependencies';

import { FakeDateTimePicker } from './doubles/FakeDateTimePicker';
import { FakeDialogs } from './doubles/FakeDialogs';
import { FakeFileUploader } from './doubles/FakeFileUploader';
import { FakeNetworkMonitor } from './doubles/FakeNetworkMonitor';
import { FakeNotifications } from './doubles/FakeNotifications';
import { InMemoryTokenStore } from './doubles/InMemoryTokenStore';
import { StubApi } from './doubles/StubApi';
import { StubPdfPicker } from './doubles/StubPdfPicker';

/** AppDependencies made of test doubles, plus the StubApi behind `sendRequest`. */
export function createTestDependencies() {
  const networkMonitor = new FakeNetworkMonitor();
  const api = new StubApi(networkMonitor);
  const dependencies = {
    apiUrl: 'https://api.test',
    sendRequest: api.sendRequest,
    DateTimePicker: FakeDateTimePicker,
    dialogs: new FakeDialogs(),
    errorReporter: { captureError: jest.fn() },
    fileUploader: new FakeFileUploader(),
    networkMonitor,
    notifications: new FakeNotifications(),
    pdfPicker: new StubPdfPicker(),
    tokenStore: new InMemoryTokenStore(),
  } satisfies AppDependencies;

  return { ...dependencies, api };
}
