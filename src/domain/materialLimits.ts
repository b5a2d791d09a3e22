/** The server enforces these. The app repeats them to refuse material before it is uploaded. */
export const MAX_PDF_MEGABYTES = 50;
export const MAX_PDF_BYTE_COUNT = MAX_PDF_MEGABYTES * 1024 * 1024;
export const MAX_PDF_PAGE_COUNT = 300;
export const MIN_PASTE_LENGTH = 200;
export const MAX_PASTE_LENGTH = 200_000;
export const MAX_URL_LENGTH = 2_000;
