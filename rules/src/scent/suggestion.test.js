import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {CHARACTERS, FAMILIES, LAYERS} from '../vocabulary.js';
import {notesFor} from './character.js';
import {mapLayers, recipeLayers} from './layers.js';
import {estimateLongevity} from './longevity.js';
import {recipeProblem} from './recipe.js';
import {STARTER_NOTES} from './starterNotes.js';
import {suggestRecipe} from './suggestion.js';
import {
  anyFraction,
  forAll,
  idsOf,
  notesById,
} from '../../testing/scentArbitraries.js';

const NO_PICKS = mapLayers(() => []);

const anyRandom = fc
  .infiniteStream(fc.noBias(fc.integer({min: 0, max: 999})))
  .map(stream => () => stream.next().value / 1000);

const anyDraft = maxPicks =>
  fc
    .record({
      character: fc.constantFrom(...CHARACTERS),
      family: fc.constantFrom(...FAMILIES),
    })
    .chain(choices =>
      fc
        .record(
          mapLayers(layer =>
            fc.shuffledSubarray(
              idsOf(notesFor({...choices, layer}, STARTER_NOTES)),
              {maxLength: maxPicks},
            ),
          ),
        )
        .map(noteIds => ({...choices, noteIds})),
    );

test('a suggestion is a valid recipe that keeps the picks', () => {
  forAll(anyDraft(3), anyRandom, (draft, random) => {
    const noteIds = suggestRecipe(draft, STARTER_NOTES, random);
    assert.equal(recipeProblem({...draft, noteIds}, notesById), null);
    for (const layer of LAYERS) {
      const picks = draft.noteIds[layer];
      assert.deepEqual(noteIds[layer].slice(0, picks.length), picks);
    }
  });
});

test('another tap gives another recipe, even when the dice repeat', () => {
  const allIds = noteIds => Object.values(noteIds).flat().sort();
  forAll(anyDraft(2), anyFraction, (draft, roll) => {
    const previous = suggestRecipe(draft, STARTER_NOTES, () => roll);
    const noteIds = suggestRecipe(
      {...draft, previous},
      STARTER_NOTES,
      () => roll,
    );
    assert.notDeepEqual(allIds(noteIds), allIds(previous));
    assert.equal(recipeProblem({...draft, noteIds}, notesById), null);
  });
});

test('a pick that the family does not allow is dropped', () => {
  const draft = {
    character: 'bold',
    family: 'floral',
    noteIds: {...NO_PICKS, base: ['oud']},
  };
  assert.ok(!suggestRecipe(draft, STARTER_NOTES, () => 0).base.includes('oud'));
});

test('a bold suggestion is heavier than a fresh one', () => {
  forAll(fc.constantFrom(...FAMILIES), anyRandom, (family, random) => {
    const scoreOf = character => {
      const draft = {character, family, noteIds: NO_PICKS};
      const noteIds = suggestRecipe(draft, STARTER_NOTES, random);
      return estimateLongevity(
        Object.values(recipeLayers(noteIds, notesById)).flat(),
      ).score;
    };
    assert.ok(scoreOf('bold') > scoreOf('fresh'));
  });
});
