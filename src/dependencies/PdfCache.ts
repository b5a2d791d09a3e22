/** The copies of the learner's PDFs that libraries leave in the system's cache directory. */
export interface PdfCache {
  /** Deletes the PdfViewer's copy of the PDF that it showed last. */
  deleteViewedPdf(): Promise<void>;
  /** Deletes the copies that the PdfPicker and the FileUploader made. */
  deletePickedPdfs(): Promise<void>;
}
