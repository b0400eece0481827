import fc from 'fast-check';
import {STARTER_NOTES} from '../src/scent/starterNotes.js';

export const notesById = new Map(STARTER_NOTES.map(note => [note.id, note]));

export const idsOf = notes => notes.map(note => note.id);
export const notesNamed = (...ids) => ids.map(id => notesById.get(id));

export function productOf(id, topNotes, heartNotes, baseNotes) {
  return {id, active: true, topNotes, heartNotes, baseNotes};
}

// As in a real catalogue, any note may be in any layer, and in several.
const anyLayer = fc.uniqueArray(fc.constantFrom(...notesById.keys()), {
  minLength: 1,
  maxLength: 24,
});

export const anyProduct = fc
  .tuple(fc.uuid(), anyLayer, anyLayer, anyLayer)
  .map(fields => productOf(...fields));

export const anyHours = fc.integer({min: 1, max: 24});
export const anyFraction = fc.double({min: 0, max: 1, noNaN: true});

export function forAll(...arbitrariesThenCheck) {
  fc.assert(fc.property(...arbitrariesThenCheck), {seed: 54, numRuns: 200});
}
