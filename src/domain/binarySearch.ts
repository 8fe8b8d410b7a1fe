/** Counts the items that satisfy `isLeading`, all of which must precede those that do not. */
export function countLeadingItems<Item>(items: Item[], isLeading: (item: Item) => boolean): number {
  'worklet';
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (isLeading(items[middleIndex] as Item)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
