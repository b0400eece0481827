import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ACCORDS, CHARACTERS, FAMILIES, LAYERS} from '../vocabulary.js';
import {notesFor} from './character.js';
import {NOTES_PER_LAYER} from './recipe.js';
import {STARTER_NOTES} from './starterNotes.js';

test('each of the 54 notes has its own id, names and lines', () => {
  for (const field of [
    'id',
    'name',
    'nameAr',
    'description',
    'descriptionAr',
  ]) {
    assert.equal(new Set(STARTER_NOTES.map(note => note[field])).size, 54);
  }
});

test('every note has valid facts and one short line in each language', () => {
  for (const note of STARTER_NOTES) {
    assert.ok(ACCORDS.includes(note.accord), note.id);
    assert.ok(LAYERS.includes(note.layer), note.id);
    assert.ok([1, 2, 3, 4, 5].includes(note.weight), note.id);
    assert.match(note.description, /^[ -~]{30,90}$/);
    assert.match(note.descriptionAr, /^[^a-z]{30,90}$/i);
  }
});

test('every family leaves a real choice in every layer', () => {
  for (const family of FAMILIES) {
    for (const layer of LAYERS) {
      const place = {character: CHARACTERS[0], family, layer};
      assert.ok(notesFor(place, STARTER_NOTES).length > NOTES_PER_LAYER.max);
    }
  }
});
