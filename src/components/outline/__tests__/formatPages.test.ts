import { formatPageList, formatPageRange } from '../formatPages';

it.each([
  [[4], 'page 4'],
  [[1, 2, 3], 'pages 1–3'],
  [[1, 2, 7, 9, 10], 'pages 1–2, 7, 9–10'],
])('formats the list %j as "%s"', (pageNumbers, expected) => {
  expect(formatPageList(pageNumbers)).toBe(expected);
});

it.each([
  [3, 3, 'page 3'],
  [3, 8, 'pages 3–8'],
  [null, null, null],
])('formats the range %s to %s as %j', (firstPageNumber, lastPageNumber, expected) => {
  expect(formatPageRange(firstPageNumber, lastPageNumber)).toBe(expected);
});
