import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {estimateLongevity, longevityBand, weightClass} from './longevity.js';
import {STARTER_NOTES} from './starterNotes.js';
import {forAll, idsOf, notesNamed} from '../../testing/scentArbitraries.js';

const anyNotes = fc.shuffledSubarray(STARTER_NOTES, {maxLength: 9});

test('stated hours are light to 4, moderate to 8 and long from 9', () => {
  assert.deepEqual([1, 4, 5, 8, 9, 24].map(longevityBand), [
    'light',
    'light',
    'moderate',
    'moderate',
    'long',
    'long',
  ]);
});

test('a note is light, medium or heavy', () => {
  assert.deepEqual(
    notesNamed('lemon', 'cedar', 'rose', 'amber', 'oud').map(weightClass),
    ['light', 'medium', 'medium', 'heavy', 'heavy'],
  );
});

test('the estimate changes band at scores of 1 and 5', () => {
  const cases = [
    [['lemon', 'mint', 'rose'], -1, 'lighter', ['lemon', 'mint']],
    [['cedar'], 0, 'lighter', []],
    [['cedar', 'rose'], 1, 'typical', ['rose']],
    [['rose', 'oud'], 4, 'typical', ['oud', 'rose']],
    [['lemon', 'rose', 'amber', 'oud'], 5, 'longer', ['oud', 'amber']],
  ];
  for (const [ids, ...expected] of cases) {
    const {score, band, reasons} = estimateLongevity(notesNamed(...ids));
    assert.deepEqual([score, band, idsOf(reasons)], expected);
  }
});

test('each note moves the score by its weight less two, in any order', () => {
  forAll(anyNotes, fc.constantFrom(...STARTER_NOTES), (notes, added) => {
    assert.equal(
      estimateLongevity([added, ...notes].reverse()).score,
      estimateLongevity(notes).score + added.weight - 2,
    );
  });
});

test('the reasons are notes of the recipe that pull toward its band', () => {
  forAll(anyNotes, notes => {
    const {band, reasons} = estimateLongevity(notes);
    assert.ok(band === 'lighter' || reasons.length > 0);
    for (const note of reasons) {
      assert.ok(notes.includes(note));
      assert.ok(band === 'lighter' ? note.weight < 2 : note.weight > 2);
    }
  });
});
