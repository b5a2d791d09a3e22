import { range } from 'es-toolkit';

/** Returns at most `count` items, spread from the start of `items` to its end. */
export function sampleEvenly<Item>(items: Item[], count: number): Item[] {
  const indexes = new Set(range(count).map((step) => Math.floor((step * items.length) / count)));
  return items.filter((_item, index) => indexes.has(index));
}
