import * as FileSystem from 'expo-file-system/legacy';

import type { UploadRequest } from '@/dependencies/FileUploader';

import { ExpoFileUploader } from '../ExpoFileUploader';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
  FileSystemUploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
  copyAsync: jest.fn(),
  createUploadTask: jest.fn(),
  deleteAsync: jest.fn(),
  makeDirectoryAsync: jest.fn(),
}));

/** As in the native module, a cancelled task resolves to null. */
async function startUpload(overrides: Partial<UploadRequest> = {}) {
  jest.clearAllMocks();
  let finishTask;
  const taskResult = new Promise((resolve) => (finishTask = resolve));
  jest
    .mocked(FileSystem.createUploadTask)
    .mockReturnValue({ uploadAsync: () => taskResult, cancelAsync: async () => finishTask(null) });

  const upload = new ExpoFileUploader().uploadFile({
    url: 'https://api.test/documents',
    headers: {},
    fieldName: 'file',
    mimeType: 'application/pdf',
    file: { uri: 'file:///cache/DocumentPicker/1234.pdf', name: 'Week 1/2 café.pdf', byteCount: 100 },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
  await jest.runAllTimersAsync();
  const [, fileUri, , reportProgress] = jest.mocked(FileSystem.createUploadTask).mock.calls[0];
  return { upload, fileUri, reportProgress, finishTask };
}

it('uploads a copy that has the name of the picked file', async () => {
  const { fileUri } = await startUpload();

  expect(fileUri).toBe('file:///cache/uploads/uuid/Week%201-2%20caf%C3%A9.pdf');
});

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  const { reportProgress } = await startUpload({ onProgress });

  reportProgress({ totalBytesSent: 25, totalBytesExpectedToSend: 100 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('resolves for an error status', async () => {
  const { upload, finishTask } = await startUpload();

  finishTask({ status: 413, body: '{}', headers: {} });

  expect(await upload).toEqual({ status: 413, body: '{}' });
});

it('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const { upload } = await startUpload({ signal: controller.signal });

  controller.abort();

  await expect(upload).rejects.toThrow('upload was aborted by signal');
});

it('deletes its copy after an aborted upload', async () => {
  const controller = new AbortController();
  const { upload } = await startUpload({ signal: controller.signal });

  controller.abort();
  await Promise.allSettled([upload]);

  expect(FileSystem.deleteAsync).toHaveBeenCalledWith('file:///cache/uploads/uuid/', { idempotent: true });
});
