import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LAYERS} from '../vocabulary.js';
import {mixLayers, productLayers} from './layers.js';
import {layerLeaders, leadingAccords, leadingNotes} from './prominence.js';
import {
  anyProduct,
  forAll,
  idsOf,
  notesById,
  productOf,
} from '../../testing/scentArbitraries.js';

const dusk = productOf(
  'dusk',
  ['bergamot', 'saffron'],
  ['rose', 'frankincense'],
  ['vanilla', 'amber', 'oud'],
);

test('heavy notes of the later layers lead, and accords add up', () => {
  const layers = productLayers(dusk, notesById);
  assert.deepEqual(idsOf(leadingNotes(layers, 2)), ['oud', 'frankincense']);
  assert.deepEqual(leadingAccords(layers), ['amber', 'woody', 'sweet']);
});

test('the larger part of a mix leads it', () => {
  const sea = productOf('sea', ['lemon'], ['sea'], ['musk']);
  const leader = ratioA =>
    leadingNotes(mixLayers(dusk, sea, ratioA, notesById), 1)[0].id;
  assert.deepEqual([70, 30].map(leader), ['oud', 'sea']);
});

test('a note in two layers is named once if there is another to name', () => {
  const product = productOf('a', ['saffron'], ['oud'], ['oud', 'vanilla']);
  const leaders = layerLeaders(productLayers(product, notesById), 2);
  assert.deepEqual(Object.values(leaders).map(idsOf), [
    ['saffron'],
    ['oud'],
    ['vanilla'],
  ]);
});

test('leading notes and accords are distinct and belong to the scent', () => {
  forAll(anyProduct, product => {
    const layers = productLayers(product, notesById);
    const notes = new Set(Object.values(layers).flat());
    const accords = new Set([...notes].map(note => note.accord));
    const ownOf = (found, all) => new Set(found.filter(item => all.has(item)));
    assert.equal(
      ownOf(leadingNotes(layers, 3), notes).size,
      Math.min(3, notes.size),
    );
    assert.equal(
      ownOf(leadingAccords(layers), accords).size,
      Math.min(3, accords.size),
    );
  });
});

test('every layer has a leader of its own notes', () => {
  forAll(anyProduct, product => {
    const layers = productLayers(product, notesById);
    const leaders = layerLeaders(layers, 2);
    for (const layer of LAYERS) {
      assert.ok([1, 2].includes(leaders[layer].length));
      assert.ok(leaders[layer].every(note => layers[layer].includes(note)));
    }
  });
});
