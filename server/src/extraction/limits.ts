export const MAX_PDF_PAGE_COUNT = 300;
