const PAGE_NUMBER = /^(?:[-–] )?(?:page )?(?:\d{1,3}|[ivx]{1,5})(?: ?(?:of|\/) ?\d{1,3})?(?: [-–])?$/i;

export function isPageNumber(text: string): boolean {
  return PAGE_NUMBER.test(text);
}
