/** The first item with the lowest cost, or null when `items` is empty. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getCost: (item: Item) => number,
): Item | null {
  let minimumItem: Item | null = null;
  let minimumCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minimumCost) {
      minimumItem = item;
      minimumCost = cost;
    }
  }
  return minimumItem;
}
