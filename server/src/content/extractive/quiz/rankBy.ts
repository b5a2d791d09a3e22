/** Sorts from the highest score down. Unlike a comparator, `calculateScore` runs once for each item. */
export function rankBy<Item>(items: readonly Item[], calculateScore: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: calculateScore(item) }))
    .sort((left, right) => right.score - left.score)
    .map(({ item }) => item);
}
