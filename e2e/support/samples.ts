export const SAMPLE_PDF_PATH = 'server/dev/samples/cardiac-pharmacology.pdf';
export const SAMPLE_NOTES_PATH = 'server/dev/samples/incident-response.md';
export const INVALID_PDF = {
  name: 'chapter-4.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('Plain text'),
};

/** The time that the real pipeline may take to write and speak one lesson. */
export const GENERATION_TIMEOUT_MS = 120_000;
