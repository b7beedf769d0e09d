/** Moves one item a place earlier (-1) or later (1). */
export function move<Item>(list: Item[], index: number, by: -1 | 1): Item[] {
  const moved = [...list];
  moved.splice(Math.max(0, index + by), 0, ...moved.splice(index, 1));
  return moved;
}
