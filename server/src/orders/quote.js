import {
  LAYERS,
  mixVolumesMl,
  orderTotals,
  priceLine,
} from '@fragrance-shop/rules';
import {Refusal} from '../platform/refusal.js';

const named = ({id, name, nameAr}) => ({productId: id, name, nameAr});

const frozenNote = ({id, name, nameAr, accord, weight}) => ({
  id,
  name,
  nameAr,
  accord,
  weight,
});

// A line copies what staff need to make it, so later edits to the catalogue never change an order.
const DETAILS_BY_TYPE = {
  product({refId}, {productsById}) {
    const {name, nameAr, photoKeys} = productsById.get(refId);
    return {name, nameAr, photoKey: photoKeys[0] ?? null};
  },
  custom: ({scent}, {notesById}) => ({
    name: scent.name,
    notes: Object.fromEntries(
      LAYERS.map(layer => [
        layer,
        scent.noteIds[layer].map(id => frozenNote(notesById.get(id))),
      ]),
    ),
  }),
  mix: ({scent, sizeMl}, {productsById}) => ({
    name: scent.name,
    parts: mixVolumesMl(sizeMl, scent.ratioA).map((ml, half) => ({
      ...named(productsById.get([scent.mixA, scent.mixB][half])),
      ml,
    })),
  }),
  discoveryBox: ({sampleIds}, {productsById}) => ({
    samples: sampleIds.map(id => named(productsById.get(id))),
  }),
};

export const freezeLine = (item, unitPriceEGP, catalogue) => ({
  ...item,
  unitPriceEGP,
  ...DETAILS_BY_TYPE[item.type](item, catalogue),
});

export function quoteLines(lines, {settings}, {governorate, points, balance}) {
  const deliveryFee = governorate ? settings.deliveryFeesEGP[governorate] : 0;
  return {items: lines, ...orderTotals({lines, points, balance, deliveryFee})};
}

/** Prices `items` from the catalogue, or refuses the first that the shop cannot make. */
export function quoteItems(items, catalogue, terms) {
  const lines = items.map((item, index) => {
    const {unitPriceEGP, problem} = priceLine(item, catalogue);
    if (problem) {
      throw new Refusal(problem.code, `items.${index}.${problem.field}`);
    }
    return freezeLine(item, unitPriceEGP, catalogue);
  });
  return quoteLines(lines, catalogue, terms);
}
