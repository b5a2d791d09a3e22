import type { PdfCache } from '@/dependencies/PdfCache';

export class FakePdfCache implements PdfCache {
  hasViewedPdf = false;
  hasPickedPdfs = false;

  async deleteViewedPdf() {
    this.hasViewedPdf = false;
  }

  async deletePickedPdfs() {
    this.hasPickedPdfs = false;
  }
}
