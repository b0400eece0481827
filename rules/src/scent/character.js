import {noteProblem} from './recipe.js';

// How well each accord suits a character (unlisted: not at all), and the note
// weight that it favours. Model-labelled, from the usual sense of the words.
const TASTES = {
  fresh: {
    weight: 1,
    accords: {
      citrus: 3,
      aquatic: 3,
      green: 3,
      musky: 2,
      floral: 1,
      fruity: 1,
      woody: 1,
    },
  },
  bold: {
    weight: 5,
    accords: {smoky: 3, spicy: 3, woody: 2, amber: 2},
  },
  elegant: {
    weight: 2,
    accords: {
      powdery: 3,
      floral: 3,
      woody: 2,
      musky: 2,
      citrus: 1,
      green: 1,
      amber: 1,
    },
  },
  sensual: {
    weight: 4,
    accords: {amber: 3, musky: 3, sweet: 2, floral: 2, spicy: 1, powdery: 1},
  },
  playful: {
    weight: 2,
    accords: {fruity: 3, sweet: 3, citrus: 2, floral: 1, spicy: 1, powdery: 1},
  },
};

const LOSS_PER_WEIGHT_STEP = 0.35;
const OWN_FAMILY_BONUS = 0.6;

export function suitability(note, character) {
  const taste = TASTES[character];
  return (
    (taste.accords[note.accord] ?? 0) -
    Math.abs(note.weight - taste.weight) * LOSS_PER_WEIGHT_STEP +
    (note.family === 'neutral' ? 0 : OWN_FAMILY_BONUS)
  );
}

export function notesFor({character, family, layer}, notes) {
  return notes
    .filter(note => !noteProblem(note, {family, layer}))
    .sort((a, b) => suitability(b, character) - suitability(a, character));
}
