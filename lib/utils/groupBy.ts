/** In the order in which each key first comes. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

export const listGroups = <Item>(items: readonly Item[], getKey: (item: Item) => unknown) => [...groupBy(items, getKey).values()];
