export interface PickedFile {
  uri: string;
  name: string;
  /** Null when the file's provider reports no size. */
  byteCount: number | null;
}

/** The system's file picker, limited to PDFs. */
export interface PdfPicker {
  /** Resolves to null when the picker is cancelled. */
  pickPdf(): Promise<PickedFile | null>;
}
