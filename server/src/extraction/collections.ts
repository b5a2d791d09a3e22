import { maxBy } from 'es-toolkit';

export type NonEmptyArray<Item> = [Item, ...Item[]];

export function getLast<Item>(items: NonEmptyArray<Item>): Item {
  return items.at(-1) ?? items[0];
}

/** Splits `items` into consecutive groups. `isContinuation` decides whether an item joins the open group. */
export function groupConsecutive<Item>(
  items: readonly Item[],
  isContinuation: (item: Item, group: NonEmptyArray<Item>, index: number) => boolean,
): NonEmptyArray<Item>[] {
  const groups: NonEmptyArray<Item>[] = [];
  items.forEach((item, index) => {
    const group = groups.at(-1);
    if (group && isContinuation(item, group, index)) group.push(item);
    else groups.push([item]);
  });
  return groups;
}

/** Returns the value that covers the most characters of `items`. */
export function findDominantValue<Item extends { text: string }, Value>(
  items: readonly Item[],
  getValue: (item: Item) => Value,
): Value | undefined {
  if (items.length <= 1) return items.map(getValue)[0];
  const characterCounts = new Map<Value, number>();
  for (const item of items) {
    const value = getValue(item);
    characterCounts.set(value, (characterCounts.get(value) ?? 0) + item.text.length);
  }
  return maxBy([...characterCounts], ([, characterCount]) => characterCount)?.[0];
}
