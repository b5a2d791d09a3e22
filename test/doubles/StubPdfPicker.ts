import type { PdfPicker, PickedFile } from '@/dependencies/PdfPicker';

export class StubPdfPicker implements PdfPicker {
  /** Null cancels the picker. */
  file: PickedFile | null = { uri: 'file:///cache/notes.pdf', name: 'notes.pdf', byteCount: 2_400_000 };

  async pickPdf() {
    return this.file;
  }
}
