import { File, files, resetFileSystem } from '@test/doubles/fakeExpoFileSystem';

import { ExpoPdfCache } from '../ExpoPdfCache';

jest.mock('expo-file-system', () => jest.requireActual('@test/doubles/fakeExpoFileSystem'));

const VIEWER_URIS = ['file:///cache/source-preview.pdf', 'file:///cache/source-preview.pdf.tmp'];
const PICKED_URIS = ['file:///cache/DocumentPicker/4f1c.pdf', 'file:///cache/uploads/notes.pdf'];

beforeEach(resetFileSystem);

function createCachedFiles() {
  for (const uri of [...VIEWER_URIS, ...PICKED_URIS]) {
    const file = new File(uri);
    file.parentDirectory.create({ idempotent: true });
    file.write('%PDF');
  }
}

it('deletes only the files of the viewer', async () => {
  createCachedFiles();

  await new ExpoPdfCache().deleteViewedPdf();

  expect([...files.keys()]).toEqual(PICKED_URIS);
});

it('deletes only the files of the picker and the uploader', async () => {
  createCachedFiles();

  await new ExpoPdfCache().deletePickedPdfs();

  expect([...files.keys()]).toEqual(VIEWER_URIS);
});

it.each(['deleteViewedPdf', 'deletePickedPdfs'] as const)('%s accepts an empty cache', async (methodName) => {
  await expect(new ExpoPdfCache()[methodName]()).resolves.toBeUndefined();
});
