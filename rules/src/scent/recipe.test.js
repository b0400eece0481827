import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {CHARACTERS, FAMILIES, LAYERS} from '../vocabulary.js';
import {notesFor} from './character.js';
import {recipeProblem} from './recipe.js';
import {STARTER_NOTES} from './starterNotes.js';
import {forAll, idsOf, notesById} from '../../testing/scentArbitraries.js';

const VALID = {top: ['saffron', 'bergamot'], heart: ['rose'], base: ['oud']};

const FORGERIES = [
  ['base', [], 'layer_needs_notes'],
  ['top', ['saffron', 'ginger', 'lemon', 'mint'], 'layer_full'],
  ['heart', ['rose', 'rose'], 'note_repeated'],
  ['heart', ['constructor'], 'note_unknown'],
  ['top', ['oud'], 'note_wrong_layer'],
  ['base', ['vetiver'], 'note_wrong_family'],
];

test('rose with oud is a valid oriental', () => {
  assert.equal(
    recipeProblem({family: 'oriental', noteIds: VALID}, notesById),
    null,
  );
});

for (const [layer, ids, code] of FORGERIES) {
  test(`${code} names its layer`, () => {
    const recipe = {family: 'oriental', noteIds: {...VALID, [layer]: ids}};
    assert.deepEqual(recipeProblem(recipe, notesById), {
      code,
      field: `noteIds.${layer}`,
    });
  });
}

test('a retired note is refused and no longer offered', () => {
  const notes = new Map(notesById).set('oud', {
    ...notesById.get('oud'),
    active: false,
  });
  const place = {character: 'bold', family: 'oriental', layer: 'base'};
  assert.equal(
    recipeProblem({family: 'oriental', noteIds: VALID}, notes).code,
    'note_retired',
  );
  assert.ok(!idsOf(notesFor(place, [...notes.values()])).includes('oud'));
});

test('the builder offers exactly the notes that a recipe accepts', () => {
  forAll(
    fc.constantFrom(...CHARACTERS),
    fc.constantFrom(...FAMILIES),
    fc.constantFrom(...LAYERS),
    fc.constantFrom(...STARTER_NOTES),
    (character, family, layer, note) => {
      const neutral = {top: ['lemon'], heart: ['tea'], base: ['musk']};
      const noteIds = {...neutral, [layer]: [note.id]};
      assert.equal(
        notesFor({character, family, layer}, STARTER_NOTES).includes(note),
        recipeProblem({family, noteIds}, notesById) === null,
      );
    },
  );
});

test('character decides which note is offered first', () => {
  const first = character =>
    notesFor({character, family: 'oriental', layer: 'top'}, STARTER_NOTES)[0]
      .id;
  assert.deepEqual(['bold', 'fresh', 'playful'].map(first), [
    'saffron',
    'lemon',
    'apple',
  ]);
});
