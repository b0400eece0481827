/**
 * Items by a whole-number key, smallest first; ties keep their order. Key and place are
 * packed into one number, since a comparing function is slow on an engine with no JIT.
 */
export function orderedBy(items, keyOf) {
  const count = items.length;
  const packed = new Float64Array(count);
  for (let place = 0; place < count; place += 1) {
    packed[place] = keyOf(items[place]) * count + place;
  }
  packed.sort();
  return items.map(
    (_, rank) => items[((packed[rank] % count) + count) % count],
  );
}
