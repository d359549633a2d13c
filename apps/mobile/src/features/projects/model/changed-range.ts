/** Returns the range of `items` that is left without the prefix and the suffix that it shares with `otherItems`. */
export function getChangedRange<Item>(
  items: ArrayLike<Item>,
  otherItems: ArrayLike<Item>,
): [start: number, end: number] {
  let start = 0;
  while (start < items.length && items[start] === otherItems[start]) start++;
  let end = items.length;
  const offset = otherItems.length - items.length;
  while (end > start && end + offset > start && items[end - 1] === otherItems[end - 1 + offset]) end--;
  return [start, end];
}
