import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {productLayers} from './layers.js';
import {nearestProducts} from './nearest.js';
import {
  anyProduct,
  forAll,
  idsOf,
  notesById,
  productOf,
} from '../../testing/scentArbitraries.js';

const dusk = productOf('dusk', ['saffron'], ['rose'], ['amber', 'oud']);
const khan = productOf('khan', ['saffron'], ['guaiac'], ['leather', 'oud']);
const coast = productOf('coast', ['lemon', 'mint'], ['sea', 'rose'], ['musk']);

function nearestTo(product, products, limit = 4) {
  return nearestProducts(
    productLayers(product, notesById),
    products,
    notesById,
    {excludeId: product.id, limit},
  );
}

test('a match says which notes it shares and how it differs', () => {
  const [{product, reason}] = nearestTo(dusk, [dusk, coast, khan]);
  assert.equal(product, khan);
  assert.deepEqual(idsOf(reason.sharedNotes), ['oud', 'saffron']);
  assert.equal(reason.moreAccord, 'smoky');
});

test('one note in common, or a retired product, is no match', () => {
  assert.deepEqual(nearestTo(dusk, [coast, {...khan, active: false}]), []);
});

test('a scent with no notes yet has no match', () => {
  assert.deepEqual(nearestTo(productOf('empty', [], [], []), [dusk]), []);
});

test('a twin scores 1 and has no difference to name', () => {
  forAll(anyProduct, product => {
    const [{score, reason}] = nearestTo(product, [{...product, id: 'twin'}]);
    assert.ok(Math.abs(score - 1) < 1e-9);
    assert.equal(reason.moreAccord, null);
  });
});

test('likeness is the same in both directions', () => {
  forAll(anyProduct, anyProduct, (a, b) => {
    const scoreOf = (from, to) => nearestTo(from, [to])[0]?.score ?? 0;
    assert.ok(Math.abs(scoreOf(a, b) - scoreOf(b, a)) < 1e-9);
  });
});

test('the matches are the best few, in order, each with true shared notes', () => {
  forAll(anyProduct, fc.array(anyProduct), (target, products) => {
    const matches = nearestTo(target, products, 3);
    const scoredAlone = products
      .flatMap(product => nearestTo(target, [product]))
      .sort((a, b) => b.score - a.score);
    assert.deepEqual(matches, scoredAlone.slice(0, 3));
    for (const {product, reason} of matches) {
      assert.ok(reason.sharedNotes.length > 0);
      for (const side of [target, product]) {
        const notes = Object.values(productLayers(side, notesById)).flat();
        assert.ok(reason.sharedNotes.every(note => notes.includes(note)));
      }
    }
  });
});
