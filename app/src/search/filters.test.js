import {FAMILIES} from '@fragrance-shop/rules';
import fc from 'fast-check';
import {
  applyFilters,
  countsFor,
  FILTER_GROUPS,
  NO_FILTERS,
  sortProducts,
} from './filters';

const SEEDED = {seed: 11, numRuns: 100};

const priced = (...pricesEGP) => ({
  sizes: pricesEGP.map(priceEGP => ({priceEGP})),
});

const anyProducts = fc.array(
  fc.record({
    family: fc.constantFrom(...FAMILIES),
    longevityHours: fc.integer({min: 1, max: 24}),
    sizes: fc.array(fc.record({priceEGP: fc.integer({min: 1, max: 2500})}), {
      minLength: 1,
    }),
  }),
);
const anyFilters = fc.record(
  Object.fromEntries(
    Object.entries(FILTER_GROUPS).map(([group, {values}]) => [
      group,
      fc.subarray(values),
    ]),
  ),
);

test('a price band takes a product if any one size is in it', () => {
  const products = [
    priced(499),
    priced(500),
    priced(300, 999),
    priced(300, 1000),
  ];
  expect(applyFilters(products, {...NO_FILTERS, price: ['middle']})).toEqual([
    priced(500),
    priced(300, 999),
  ]);
});

test('sorting by price uses the size that passed the filter', () => {
  const products = [priced(100, 900), priced(400, 600)];
  expect(sortProducts(products, 'cheapest')[0]).toBe(products[0]);
  expect(sortProducts(products, 'cheapest', ['middle'])[0]).toBe(products[1]);
  expect(sortProducts(products, 'dearest')[0]).toBe(products[1]);
});

test('the count beside a value is what choosing it alone shows', () => {
  const anyGroup = fc.constantFrom(...Object.keys(FILTER_GROUPS));
  fc.assert(
    fc.property(
      anyProducts,
      anyFilters,
      anyGroup,
      (products, filters, group) => {
        const counts = countsFor(group, products, filters);
        for (const value of FILTER_GROUPS[group].values) {
          const shown = applyFilters(products, {...filters, [group]: [value]});
          expect(shown).toHaveLength(counts[value]);
        }
      },
    ),
    SEEDED,
  );
});

test('sorting loses nothing and keeps ties in order', () => {
  fc.assert(
    fc.property(anyProducts, products => {
      expect(sortProducts(products, 'longest')).toEqual(
        [...products].sort((a, b) => b.longevityHours - a.longevityHours),
      );
    }),
    SEEDED,
  );
});
