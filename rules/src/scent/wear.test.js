import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LAYERS} from '../vocabulary.js';
import {productLayers} from './layers.js';
import {
  anyFraction,
  anyHours,
  anyProduct,
  forAll,
  idsOf,
  notesById,
  notesNamed,
} from '../../testing/scentArbitraries.js';
import {
  elapsedAt,
  layerSpans,
  leadersAt,
  leadingLayerAt,
  positionOf,
  presenceAt,
} from './wear.js';

const anyLayers = anyProduct.map(product => productLayers(product, notesById));
const ONE_SECOND = 1 / 3600;

const presences = (...moment) => Object.values(presenceAt(...moment)).flat();

test('the layers take turns from the first spray to the last hour', () => {
  for (let hours = 1; hours <= 24; hours++) {
    const {top, heart, base} = layerSpans(hours);
    assert.deepEqual(
      [top.from, heart.from, base.from, base.to],
      [0, top.to, heart.to, hours],
    );
    assert.ok(0 < top.to && top.to < heart.to && heart.to < hours);
  }
});

test('something is present until the stated hours', () => {
  forAll(anyLayers, anyHours, anyFraction, (layers, hours, position) => {
    const values = presences(layers, hours, elapsedAt(position, hours));
    assert.ok(values.every(value => value >= 0 && value <= 1));
    assert.ok(Math.max(...values) >= 0.3);
  });
});

test('no note jumps from one second to the next', () => {
  forAll(anyLayers, anyHours, anyFraction, (layers, hours, position) => {
    const elapsed = elapsedAt(position, hours);
    const next = presences(layers, hours, elapsed + ONE_SECOND);
    presences(layers, hours, elapsed).forEach((value, index) =>
      assert.ok(Math.abs(value - next[index]) < 0.005),
    );
  });
});

test('in the middle of its span a layer outweighs the other two', () => {
  forAll(anyLayers, anyHours, (layers, hours) => {
    for (const layer of LAYERS) {
      const {from, to} = layerSpans(hours)[layer];
      const {[layer]: own, ...others} = presenceAt(
        layers,
        hours,
        (from + to) / 2,
      );
      assert.ok(Math.min(...own) > Math.max(...Object.values(others).flat()));
    }
  });
});

test('only the base is left in the last hour', () => {
  forAll(anyLayers, anyHours, (layers, hours) => {
    const {top, heart} = presenceAt(layers, hours, hours);
    assert.equal(Math.max(...top, ...heart), 0);
  });
});

test('a heavy note outlasts a light one of its layer', () => {
  const layers = {top: notesNamed('lemon', 'saffron'), heart: [], base: []};
  const [lemon, saffron] = presenceAt(layers, 9, 0.6).top;
  assert.ok(saffron > lemon);
});

test('one or two notes of the current layer always lead', () => {
  forAll(anyLayers, anyHours, anyFraction, (layers, hours, position) => {
    const elapsed = elapsedAt(position, hours);
    const leaders = leadersAt(layers, hours, elapsed);
    const current = layers[leadingLayerAt(hours, elapsed)];
    assert.ok([1, 2].includes(leaders.length));
    assert.ok(leaders.every(note => current.includes(note)));
  });
});

test('an empty layer leaves the lead to what is present', () => {
  const layers = {top: [], heart: notesNamed('rose'), base: []};
  assert.deepEqual(idsOf(leadersAt(layers, 8, 0)), ['rose']);
  assert.deepEqual(leadersAt(layers, 8, 8), []);
});

test('the slider maps both ways and gives the first hour a third or more', () => {
  forAll(anyHours, anyFraction, (hours, position) => {
    const back = positionOf(elapsedAt(position, hours), hours);
    assert.ok(Math.abs(back - position) < 1e-9);
    assert.deepEqual([elapsedAt(0, hours), elapsedAt(1, hours)], [0, hours]);
    assert.ok(positionOf(1, hours) >= 1 / 3);
  });
});
