/** [1, 2, 3, 7] gives "pages 1–3, 7". pageNumbers is in ascending order. */
export function formatPageList(pageNumbers: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const pageNumber of pageNumbers) {
    const range = ranges.at(-1);
    if (range?.last === pageNumber - 1) {
      range.last = pageNumber;
    } else {
      ranges.push({ first: pageNumber, last: pageNumber });
    }
  }
  const rangeTexts = ranges.map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
  return `${pageNumbers.length === 1 ? 'page' : 'pages'} ${rangeTexts.join(', ')}`;
}

/** Returns null for material that has no pages. */
export function formatPageRange(
  firstPageNumber: number | null = null,
  lastPageNumber: number | null = null,
): string | null {
  if (firstPageNumber === null || lastPageNumber === null) {
    return null;
  }
  return firstPageNumber === lastPageNumber
    ? `page ${firstPageNumber}`
    : `pages ${firstPageNumber}–${lastPageNumber}`;
}
