export const MATERIAL_ERROR_CODES = [
  'notPdf',
  'pdfCorrupt',
  'pdfEncrypted',
  'pdfScanned',
  'tooManyPages',
  'tooComplex',
  'pageUnreadable',
  'unsupportedLanguage',
  'noAnswerKey',
  'nothingToTeach',
] as const;

export type MaterialErrorCode = (typeof MATERIAL_ERROR_CODES)[number];

/** The material itself cannot become a course, so a retry would give the same result. */
export class MaterialError extends Error {
  constructor(
    readonly code: MaterialErrorCode,
    message: string,
    readonly details: { pageCount?: number } = {},
  ) {
    super(message);
    this.name = 'MaterialError';
  }
}
