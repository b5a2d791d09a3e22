import { createHash } from 'node:crypto';
import { groupBy, sortBy } from 'es-toolkit';

/** Draws `count` items at random, evenly across files. The same `seed` and items give the same sample. */
export function drawSample<Item extends { fileName: string }>(
  items: Item[],
  count: number,
  seed: string,
): Item[] {
  const keyed = items.map((item, index) => ({
    item,
    key: createHash('sha256').update(`${seed}:${index}`).digest('hex'),
  }));
  const shuffledByFile = groupBy(sortBy(keyed, ['key']), ({ item }) => item.fileName);
  const ranked = Object.values(shuffledByFile).flatMap((entries) =>
    entries.map(({ item }, rank) => ({ item, rank })),
  );
  return sortBy(ranked, ['rank'])
    .slice(0, count)
    .map(({ item }) => item);
}
