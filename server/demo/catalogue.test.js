import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  FAMILIES,
  LAYERS,
  STARTER_NOTES,
  longevityBand,
  productSchema,
  reviewSchema,
} from '@fragrance-shop/rules';
import {DEMO_PRODUCTS} from './catalogue.js';
import {DEMO_REVIEWS} from './reviews.js';

const productIds = new Set(DEMO_PRODUCTS.map(product => product.id));

test('every demo product passes the rules that staff are held to', () => {
  for (const product of DEMO_PRODUCTS) {
    assert.equal(productSchema.safeParse(product).error, undefined, product.id);
    assert.ok(product.nameAr && product.descriptionAr, product.id);
  }
});

test('the demo uses every starter note and no other', () => {
  const used = DEMO_PRODUCTS.flatMap(product =>
    LAYERS.flatMap(layer => product[`${layer}Notes`]),
  );
  assert.deepEqual(new Set(used), new Set(STARTER_NOTES.map(note => note.id)));
});

test('no family or longevity filter comes up empty', () => {
  assert.equal(productIds.size, DEMO_PRODUCTS.length);
  for (const family of FAMILIES) {
    assert.equal(
      DEMO_PRODUCTS.filter(product => product.family === family).length,
      8,
    );
  }
  assert.deepEqual(
    new Set(
      DEMO_PRODUCTS.map(product => longevityBand(product.longevityHours)),
    ),
    new Set(['light', 'moderate', 'long']),
  );
});

test('every demo review is valid and says that it is a sample', () => {
  for (const review of DEMO_REVIEWS) {
    assert.ok(productIds.has(review.productId), review.productId);
    assert.equal(reviewSchema.safeParse(review).error, undefined);
    assert.match(review.text, /Sample review|تقييم تجريبي/);
  }
});
