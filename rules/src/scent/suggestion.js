import {LAYERS} from '../vocabulary.js';
import {notesFor, suitability} from './character.js';
import {mapLayers} from './layers.js';
import {NOTES_PER_LAYER} from './recipe.js';

const USUAL_NOTES_PER_LAYER = 2;
const CHANCE_OF_A_FULL_LAYER = 0.3;
// Enough to reorder notes that suit about equally, never the best and worst.
const LUCK = 2;

const sameIds = (a, b) =>
  a.length === b.length && a.every(id => b.includes(id));

function planLayer({character, family, layer, picks}, notes, random) {
  const allowed = notesFor({character, family, layer}, notes);
  const kept = [...new Set(picks)]
    .filter(id => allowed.some(note => note.id === id))
    .slice(0, NOTES_PER_LAYER.max);
  const candidates = allowed
    .filter(note => !kept.includes(note.id))
    .map(note => ({
      id: note.id,
      rank: suitability(note, character) + random() * LUCK,
    }))
    .sort((a, b) => b.rank - a.rank)
    .map(({id}) => id);
  const size =
    random() < CHANCE_OF_A_FULL_LAYER
      ? NOTES_PER_LAYER.max
      : USUAL_NOTES_PER_LAYER;
  return {kept, candidates, addCount: Math.max(0, size - kept.length)};
}

// The same layer with its weakest addition swapped for the runner-up, or with
// one note more where nothing was added.
function variationOf({kept, candidates, addCount}) {
  const runnerUp = candidates[addCount];
  if (!runnerUp || kept.length === NOTES_PER_LAYER.max) {
    return null;
  }
  return [...kept, ...candidates.slice(0, Math.max(0, addCount - 1)), runnerUp];
}

// Completes the shopper's picks (`noteIds`) into a recipe's note ids. It
// differs from the `previous` suggestion whenever there is room to.
export function suggestRecipe(
  {character, family, noteIds, previous},
  notes,
  random,
) {
  const plans = mapLayers(layer =>
    planLayer({character, family, layer, picks: noteIds[layer]}, notes, random),
  );
  const recipe = mapLayers(layer => {
    const {kept, candidates, addCount} = plans[layer];
    return [...kept, ...candidates.slice(0, addCount)];
  });
  const isRepeat =
    previous && LAYERS.every(layer => sameIds(recipe[layer], previous[layer]));
  const open = isRepeat && LAYERS.find(layer => variationOf(plans[layer]));
  return open ? {...recipe, [open]: variationOf(plans[open])} : recipe;
}
