import { expect, it } from 'vitest';
import { hasParallelColumns } from '../parallelColumns.ts';

it.each([
  [['Pros', 'Cons'], ['Cheap'], true],
  [['Petrol engine:', 'Diesel engine:'], ['A spark plug ignites the fuel'], true],
  [['Generic name', 'Brand name'], ['Ibuprofen'], false],
  [['Fault', 'Remedy'], ['The engine stalls when it is cold'], false],
])('the headers %j over the first column %j give %s', (headers, firstColumn, expected) => {
  expect(hasParallelColumns(headers, firstColumn)).toBe(expected);
});
