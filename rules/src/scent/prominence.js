import {LAYERS} from '../vocabulary.js';

const LEADING_ACCORD_COUNT = 3;

// The later layers are worn for longer, so they say more about a scent.
export const LAYER_EMPHASIS = {top: 0.8, heart: 1, base: 1};

export const noteStrength = note => (note.weight + 2) * (note.share ?? 1);

// Sums prominence by key and returns one note for each key, the largest first.
function rankBy(keyOf, layers) {
  const entries = new Map();
  for (const layer of LAYERS) {
    for (const note of layers[layer]) {
      const entry = entries.get(keyOf(note)) ?? {note, prominence: 0};
      entry.prominence += noteStrength(note) * LAYER_EMPHASIS[layer];
      entries.set(keyOf(note), entry);
    }
  }
  return [...entries.values()]
    .sort((a, b) => b.prominence - a.prominence)
    .map(({note}) => note);
}

export function leadingNotes(layers, count) {
  return rankBy(note => note.id, layers).slice(0, count);
}

export function leadingAccords(layers) {
  return rankBy(note => note.accord, layers)
    .slice(0, LEADING_ACCORD_COUNT)
    .map(note => note.accord);
}

// Each layer's strongest notes. A note is named once, where it is first met,
// unless its later layer has nothing else to name.
export function layerLeaders(layers, count) {
  const named = new Set();
  const leaders = {};
  for (const layer of LAYERS) {
    const ranked = [...layers[layer]].sort(
      (a, b) => noteStrength(b) - noteStrength(a),
    );
    const unnamed = ranked.filter(note => !named.has(note.id));
    leaders[layer] = (unnamed.length > 0 ? unnamed : ranked).slice(0, count);
    leaders[layer].forEach(note => named.add(note.id));
  }
  return leaders;
}
