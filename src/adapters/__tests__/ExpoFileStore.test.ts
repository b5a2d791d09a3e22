import { createDownloadResumable } from 'expo-file-system/legacy';

import { File, files, resetFileSystem } from '@test/doubles/fakeExpoFileSystem';

import { ExpoFileStore } from '../ExpoFileStore';

jest.mock('expo-file-system', () => jest.requireActual('@test/doubles/fakeExpoFileSystem'));
jest.mock('expo-file-system/legacy', () => ({ createDownloadResumable: jest.fn() }));

const fileStore = new ExpoFileStore();

/** As in the native module, the task writes any response body to the file, and resolves to null when cancelled. */
function startDownload(controller = new AbortController()) {
  let resolveTask: (result: { status: number } | null) => void = () => {};
  const task = {
    downloadAsync: jest.fn(() => new Promise((resolve) => (resolveTask = resolve))),
    cancelAsync: async () => resolveTask(null),
  };
  const createTask = (createDownloadResumable as jest.Mock).mockReturnValue(task);
  const onProgress = jest.fn();
  const download = fileStore.downloadFile({
    url: 'https://media.test/a.mp3',
    path: 'partial/a',
    signal: controller.signal,
    onProgress,
  });
  const [, fileUri, , reportProgress] = createTask.mock.lastCall;

  function sendResponse(status: number, body: string) {
    new File(fileUri).write(body);
    reportProgress({ totalBytesWritten: body.length });
    resolveTask({ status });
  }

  return { download, task, onProgress, sendResponse };
}

beforeEach(resetFileSystem);

it('reads what it wrote into a new directory', async () => {
  await fileStore.writeText('lessons/a.json', '{}');

  expect(await fileStore.readText('lessons/a.json')).toBe('{}');
});

it('reads null from a file that does not exist', async () => {
  expect(await fileStore.readText('lessons/a.json')).toBeNull();
});

it('lists names and sizes', async () => {
  await fileStore.writeText('audio/a.mp3', 'abc');

  expect(await fileStore.listFiles('audio')).toEqual([{ name: 'a.mp3', byteCount: 3 }]);
});

it('lists nothing in a directory that does not exist', async () => {
  expect(await fileStore.listFiles('audio')).toEqual([]);
});

it('moves a file over an existing one', async () => {
  await fileStore.writeText('audio/a.mp3', 'old');
  await fileStore.writeText('partial/a', 'new');

  await fileStore.moveFile('partial/a', 'audio/a.mp3');

  expect([...files]).toEqual([['file:///documents/audio/a.mp3', 'new']]);
});

it.each(['deleteFile', 'deleteDirectory'] as const)(
  '%s accepts a path that does not exist',
  async (method) => {
    await expect(fileStore[method]('audio')).resolves.toBeUndefined();
  },
);

it('resolves a path against the document directory', async () => {
  expect(await fileStore.getFileUri('audio/a.mp3')).toBe('file:///documents/audio/a.mp3');
});

describe('downloadFile', () => {
  it.each([200, 403])('gives status %d with the size on disk', async (status) => {
    const { download, sendResponse } = startDownload();

    sendResponse(status, 'body');

    expect(await download).toEqual({ status, byteCount: 4 });
  });

  it('reports the written byte count', () => {
    const { onProgress, sendResponse } = startDownload();

    sendResponse(200, 'body');

    expect(onProgress).toHaveBeenCalledWith(4);
  });

  it('rejects when it is aborted', async () => {
    const controller = new AbortController();
    const { download } = startDownload(controller);

    controller.abort();

    await expect(download).rejects.toThrow('aborted');
  });

  it('starts no transfer for a signal that is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const { download, task } = startDownload(controller);

    await expect(download).rejects.toThrow('aborted');
    expect(task.downloadAsync).not.toHaveBeenCalled();
  });
});
