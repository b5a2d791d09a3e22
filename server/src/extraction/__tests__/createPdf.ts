import { degrees, PDFDocument, StandardFonts } from 'pdf-lib';

interface PdfText {
  text: string;
  x?: number;
  /** The baseline's distance from the top of the page. */
  y?: number;
  size?: number;
  font?: StandardFonts;
  rotation?: number;
}

/** `edit` can change the document before it is saved. */
export async function createPdf(pages: PdfText[][], edit?: (pdf: PDFDocument) => void) {
  const pdf = await PDFDocument.create();
  for (const texts of pages) {
    const page = pdf.addPage([612, 792]);
    for (const { text, x = 72, y = 200, size = 10, font = StandardFonts.Helvetica, rotation = 0 } of texts) {
      page.drawText(text, {
        x,
        y: 792 - y,
        size,
        font: pdf.embedStandardFont(font),
        rotate: degrees(rotation),
      });
    }
  }
  edit?.(pdf);
  return { kind: 'pdf' as const, data: await pdf.save({ useObjectStreams: false }) };
}
