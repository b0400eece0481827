import {FAMILIES, longevityBand} from '@fragrance-shop/rules';
import {orderedBy} from './orderedBy.js';

/** Each band holds the prices from `fromEGP` up to, but not including, `belowEGP`. */
export const PRICE_BANDS = {
  low: {fromEGP: 0, belowEGP: 500},
  middle: {fromEGP: 500, belowEGP: 1000},
  high: {fromEGP: 1000, belowEGP: 1500},
  top: {fromEGP: 1500, belowEGP: Infinity},
};

function isInBands(priceEGP, bands) {
  for (let at = 0; at < bands.length; at += 1) {
    const {fromEGP, belowEGP} = PRICE_BANDS[bands[at]];
    if (priceEGP >= fromEGP && priceEGP < belowEGP) {
      return true;
    }
  }
  return bands.length === 0;
}

/** A product's cheapest size in the chosen bands (in any band, if none is chosen). */
export function cheapestSize({sizes}, bands) {
  let cheapest;
  for (const size of sizes) {
    if (
      (!cheapest || size.priceEGP < cheapest.priceEGP) &&
      isInBands(size.priceEGP, bands)
    ) {
      cheapest = size;
    }
  }
  return cheapest;
}

/** A product must pass every group that has a choice, by any one of the values chosen in it. */
export const FILTER_GROUPS = {
  family: {
    values: FAMILIES,
    passes: (product, chosen) => chosen.includes(product.family),
  },
  price: {
    values: Object.keys(PRICE_BANDS),
    passes: (product, chosen) => Boolean(cheapestSize(product, chosen)),
  },
  longevity: {
    values: ['light', 'moderate', 'long'],
    passes: (product, chosen) =>
      chosen.includes(longevityBand(product.longevityHours)),
  },
};

export const NO_FILTERS = {family: [], price: [], longevity: []};

export const choiceCount = filters => Object.values(filters).flat().length;

export const applyFilters = (products, filters) =>
  Object.entries(filters).reduce(
    (kept, [group, chosen]) =>
      chosen.length === 0
        ? kept
        : kept.filter(product => FILTER_GROUPS[group].passes(product, chosen)),
    products,
  );

export const withNote = (products, noteId) =>
  products.filter(
    ({topNotes, heartNotes, baseNotes}) =>
      topNotes.includes(noteId) ||
      heartNotes.includes(noteId) ||
      baseNotes.includes(noteId),
  );

/** How many products each value of a group would show, given the choices in the other groups. */
export function countsFor(group, products, filters) {
  const {values, passes} = FILTER_GROUPS[group];
  const kept = applyFilters(products, {...filters, [group]: []});
  return Object.fromEntries(
    values.map(value => [
      value,
      kept.filter(product => passes(product, [value])).length,
    ]),
  );
}

const SORT_KEYS = {
  featured: product => (product.featured ? 0 : 1),
  cheapest: (product, bands) => cheapestSize(product, bands).priceEGP,
  dearest: (product, bands) => -cheapestSize(product, bands).priceEGP,
  longest: product => -product.longevityHours,
};

export const SORTS = Object.keys(SORT_KEYS);

/** Ties keep their order. A price is that of the size which passed the price filter. */
export const sortProducts = (products, sort, priceBands = []) =>
  orderedBy(products, product => SORT_KEYS[sort](product, priceBands));
