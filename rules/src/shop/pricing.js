import {recipeProblem} from '../scent/index.js';
import {LIMITS} from './limits.js';
import {pointsValueEGP, redeemablePoints} from './points.js';

/** Fragrance A's share of a mix, in percent. */
export const MIX_RATIOS = [30, 40, 50, 60, 70];

/** The sizes that both products come in, each at the higher of the two prices. */
export const mixSizes = (productA, productB) =>
  productA.sizes.flatMap(({ml, priceEGP}) => {
    const other = productB.sizes.find(size => size.ml === ml);
    return other ? [{ml, priceEGP: Math.max(priceEGP, other.priceEGP)}] : [];
  });

/** How many ml of A and of B go into the bottle. */
export const mixVolumesMl = (sizeMl, ratioA) => [
  (sizeMl * ratioA) / 100,
  (sizeMl * (100 - ratioA)) / 100,
];

const problem = (code, field) => ({problem: {code, field}});

function priceOfSize(sizes, sizeMl) {
  const size = sizes.find(({ml}) => ml === sizeMl);
  return size
    ? {unitPriceEGP: size.priceEGP}
    : problem('size_unavailable', 'sizeMl');
}

const PRICE_BY_TYPE = {
  product({refId, sizeMl}, {productsById}) {
    const product = productsById.get(refId);
    return product?.active
      ? priceOfSize(product.sizes, sizeMl)
      : problem('product_unavailable', 'refId');
  },

  custom({scent, sizeMl}, {notesById, settings}) {
    const found = recipeProblem(scent, notesById);
    return found
      ? problem(found.code, `scent.${found.field}`)
      : priceOfSize(settings.customScentSizes, sizeMl);
  },

  mix({scent, sizeMl}, {productsById}) {
    if (scent.mixA === scent.mixB) {
      return problem('mix_same_product', 'scent.mixB');
    }
    const gone = ['mixA', 'mixB'].find(
      half => !productsById.get(scent[half])?.active,
    );
    if (gone) {
      return problem('product_unavailable', `scent.${gone}`);
    }
    return priceOfSize(
      mixSizes(productsById.get(scent.mixA), productsById.get(scent.mixB)),
      sizeMl,
    );
  },

  discoveryBox({sampleIds}, {productsById, settings}) {
    const {min, max} = LIMITS.boxSamples;
    const count = sampleIds.length;
    if (count < min || count > max || new Set(sampleIds).size < count) {
      return problem('box_size', 'sampleIds');
    }
    const allOffered = sampleIds
      .map(sampleId => productsById.get(sampleId))
      .every(product => product?.active && product.isSample);
    return allOffered
      ? {unitPriceEGP: count * settings.samplePriceEGP}
      : problem('sample_unavailable', 'sampleIds');
  },
};

/** `{unitPriceEGP}`, or `{problem: {code, field}}` with a field inside the item. */
export const priceLine = (item, catalogue) =>
  PRICE_BY_TYPE[item.type](item, catalogue);

/** Points beyond the cap or the balance are lowered, not refused. */
export function orderTotals({lines, points = 0, balance = 0, deliveryFee = 0}) {
  const subtotal = lines.reduce(
    (sum, {unitPriceEGP, qty}) => sum + unitPriceEGP * qty,
    0,
  );
  const pointsUsed = Math.min(points, redeemablePoints({subtotal, balance}));
  const discount = pointsValueEGP(pointsUsed);
  return {
    subtotal,
    pointsUsed,
    discount,
    deliveryFee,
    total: subtotal - discount + deliveryFee,
  };
}
