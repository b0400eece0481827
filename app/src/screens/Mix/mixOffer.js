import {mixSizes} from '@fragrance-shop/rules';

/** What can be sold of a pair: its `sizes` and the chosen `size`, or the `problem` with it. */
export function mixOffer(a, b, wantedMl) {
  if (!a || !b) {
    return {};
  }
  if (a.id === b.id) {
    return {problem: 'refusals.mix_same_product'};
  }
  const sizes = mixSizes(a, b);
  return sizes.length > 0
    ? {sizes, size: sizes.find(({ml}) => ml === wantedMl) ?? sizes[0]}
    : {problem: 'mix.noSharedSize'};
}
