export interface PdfViewerProps {
  url: string;
  /** 1-based. */
  initialPageNumber: number;
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(): void;
}
