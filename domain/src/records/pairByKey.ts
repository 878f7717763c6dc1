/** Matches two versions of a list by key: the items of `next` in order, then those only in `previous`. */
export function pairByKey<Item>(
  previous: readonly Item[],
  next: readonly Item[],
  getKey: (item: Item) => string,
): { latest: Item; before: Item | undefined; after: Item | undefined }[] {
  const previousByKey = new Map(previous.map(item => [getKey(item), item]));
  const nextKeys = new Set(next.map(getKey));
  return [
    ...next.map(item => ({
      latest: item,
      before: previousByKey.get(getKey(item)),
      after: item,
    })),
    ...previous
      .filter(item => !nextKeys.has(getKey(item)))
      .map(item => ({ latest: item, before: item, after: undefined })),
  ];
}
