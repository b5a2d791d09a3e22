import { getDocumentAsync, type DocumentPickerResult } from 'expo-document-picker';

import { ExpoPdfPicker } from '../ExpoPdfPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'file:///cache/DocumentPicker/4f1c.pdf', name: 'Café notes.pdf', lastModified: 0 };

function pickPdf(result: DocumentPickerResult) {
  jest.mocked(getDocumentAsync).mockResolvedValue(result);
  return new ExpoPdfPicker().pickPdf();
}

it('asks for a local copy of a PDF', async () => {
  await pickPdf({ canceled: true, assets: null });

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: 'application/pdf', copyToCacheDirectory: true });
});

it('resolves to the copy, with the original name', async () => {
  const file = await pickPdf({ canceled: false, assets: [{ ...ASSET, size: 2_400_000 }] });

  expect(file).toEqual({
    uri: 'file:///cache/DocumentPicker/4f1c.pdf',
    name: 'Café notes.pdf',
    byteCount: 2_400_000,
  });
});

it('has a null size when the provider reports none', async () => {
  const file = await pickPdf({ canceled: false, assets: [ASSET] });

  expect(file?.byteCount).toBeNull();
});

it('resolves to null when the picker is cancelled', async () => {
  expect(await pickPdf({ canceled: true, assets: null })).toBeNull();
});
