import {ACCORDS, LAYERS, STARTER_NOTES} from '@fragrance-shop/rules';
import fc from 'fast-check';
import {bandsOf, contentsOf} from './bands';
import {REST_POSE} from './geometry/camera';
import {hitAt} from './hitTest';
import {colorDistance} from './palette';
import {stageFor} from './stage';

const holds = (...args) =>
  fc.assert(fc.property(...args), {seed: 11, numRuns: 80});

const staffNotes = fc.record({
  id: fc.uuid(),
  name: fc.constantFrom('Fig', 'Sicilian blood orange zest', 'W'.repeat(40)),
  accord: fc.constantFrom(...ACCORDS.slice(0, 2)),
  weight: fc.integer({min: 1, max: 5}),
});
const layer = fc.uniqueArray(
  fc.oneof(fc.constantFrom(...STARTER_NOTES), staffNotes),
  {
    selector: note => note.id,
    minLength: 1,
    maxLength: 24,
    size: 'max',
  },
);
const scents = fc.record({top: layer, heart: layer, base: layer});
const boxes = fc.record({
  width: fc.integer({min: 320, max: 560}),
  height: fc.integer({min: 210, max: 300}),
  footHeight: fc.constantFrom(0, 28),
  fontScale: fc.constantFrom(0.85, 1, 1.3, 2),
  isRtl: fc.boolean(),
});
const SMALL_PHONE = {width: 320, height: 230, footHeight: 0, fontScale: 1};

const words = {name: note => note.name, more: count => `+${count}`};
const stageOf = (box, layers) =>
  stageFor(box, {layers, bands: bandsOf(layers), words});
const notes = (...ids) =>
  ids.map(id => STARTER_NOTES.find(note => note.id === id));
const NINE = {
  top: notes('saffron', 'lemon', 'mint'),
  heart: notes('rose', 'honey', 'tea'),
  base: notes('oud', 'musk', 'amber'),
};

test('labels never overlap each other or leave the stage', () => {
  holds(boxes, scents, (box, layers) => {
    const {rows, height} = stageOf(box, layers);
    const edges = rows.flatMap(row => [
      row.y - row.height / 2,
      row.y + row.height / 2,
    ]);
    [...edges, height].forEach((edge, at) => {
      expect(edge).toBeGreaterThan((edges[at - 1] ?? 0) - 1e-6);
    });
  });
});

test('each tier names its heaviest notes and counts the rest', () => {
  holds(boxes, scents, (box, layers) => {
    const {rows} = stageOf(box, layers);
    LAYERS.forEach((name, tier) => {
      const own = rows.filter(row => row.tier === tier);
      const named = own.flatMap(row => row.note ?? []);
      const rest = layers[name].filter(note => !named.includes(note));
      const lightest = Math.min(...named.map(note => note.weight));
      expect(named.length).toBeGreaterThan(0);
      expect(rest.filter(note => note.weight > lightest)).toEqual([]);
      expect(own.find(row => row.kind === 'more')?.text).toBe(
        rest.length > 0 ? `+${rest.length}` : undefined,
      );
    });
  });
});

test('nine notes are all named on a small phone', () => {
  const {rows, height} = stageOf(SMALL_PHONE, NINE);
  expect(rows.map(row => row.kind)).toEqual(Array(9).fill('note'));
  expect(height).toBe(SMALL_PHONE.height);
});

test('neighbouring bands differ in colour, even within one accord', () => {
  holds(scents, layers => {
    const bands = bandsOf(layers);
    const alike = bands.filter(
      ({tier, color}, at) =>
        bands[at - 1]?.tier === tier &&
        colorDistance(color, bands[at - 1].color) < 30,
    );
    expect(alike).toEqual([]);
  });
});

test('a heavier note sinks and is thicker, and a share of a mix thins it', () => {
  const [oud, musk] = notes('oud', 'musk');
  const [upper, lower] = bandsOf({top: [], heart: [], base: [oud, musk]});
  const [halved] = bandsOf({top: [], heart: [], base: [{...oud, share: 0.5}]});
  expect([upper.note, lower.note]).toEqual([musk, oud]);
  expect(lower.size).toBeGreaterThan(upper.size);
  expect(halved.size).toBe(lower.size / 2);
});

test('a tap finds the band or the label under it', () => {
  const stage = stageOf(SMALL_PHONE, NINE);
  const tap = point =>
    hitAt(point, REST_POSE, stage, contentsOf(bandsOf(NINE)));
  const rose = stage.rows.find(row => row.key === 'heart:rose');
  const nearFoot = {x: stage.fit.x, y: stage.fit.y + 0.06 * stage.fit.scale};
  expect(tap(nearFoot)).toEqual({tier: 2, key: 'base:oud'});
  expect(tap({x: 250, y: rose.y})).toMatchObject({tier: 1, key: 'heart:rose'});
});
