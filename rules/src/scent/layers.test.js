import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {mixLayers, productLayers} from './layers.js';
import {
  anyProduct,
  forAll,
  idsOf,
  notesById,
  productOf,
} from '../../testing/scentArbitraries.js';

const anyRatio = fc.constantFrom(30, 40, 50, 60, 70);
const allIds = product => [
  ...product.topNotes,
  ...product.heartNotes,
  ...product.baseNotes,
];

test('a product keeps its order, and a note not fetched yet is left out', () => {
  const product = productOf('a', ['mint', 'new', 'lemon'], ['rose'], ['oud']);
  assert.deepEqual(idsOf(productLayers(product, notesById).top), [
    'mint',
    'lemon',
  ]);
});

test('a mix has each note of either product once, with its share', () => {
  forAll(anyProduct, anyProduct, anyRatio, (a, b, ratioA) => {
    const notes = Object.values(mixLayers(a, b, ratioA, notesById)).flat();
    assert.deepEqual(
      idsOf(notes).sort(),
      [...new Set([...allIds(a), ...allIds(b)])].sort(),
    );
    for (const {id, share} of notes) {
      const fromA = allIds(a).includes(id) ? ratioA : 0;
      const fromB = allIds(b).includes(id) ? 100 - ratioA : 0;
      assert.equal(share, (fromA + fromB) / 100);
    }
  });
});

test('moving the ratio never moves a band', () => {
  forAll(anyProduct, anyProduct, anyRatio, (a, b, ratioA) => {
    const places = ratio =>
      Object.values(mixLayers(a, b, ratio, notesById)).map(idsOf);
    assert.deepEqual(places(ratioA), places(50));
  });
});

test('a note in several layers of a mix keeps the deepest', () => {
  const a = productOf('a', ['saffron'], ['oud', 'rose'], ['oud']);
  const b = productOf('b', ['lemon'], ['rose'], ['oud']);
  assert.deepEqual(Object.values(mixLayers(a, b, 70, notesById)).map(idsOf), [
    ['saffron', 'lemon'],
    ['rose'],
    ['oud'],
  ]);
});
