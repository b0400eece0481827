import {LAYERS, noteStrength} from '@fragrance-shop/rules';
import {noteColor} from '../notes/noteColors';
import {apartFrom} from './palette';

// A product may have one note in two layers.
export const bandKey = (layer, note) => `${layer}:${note.id}`;

/**
 * From the tip down; heavier notes sink. The order never depends on what else
 * is in the glass, so a band keeps its place while others come and go.
 */
export function byDepth(a, b) {
  return (
    a.tier - b.tier || a.note.weight - b.note.weight || (a.key < b.key ? -1 : 1)
  );
}

export function bandsOf(layers) {
  const bands = LAYERS.flatMap((layer, tier) =>
    layers[layer].map(note => ({
      key: bandKey(layer, note),
      tier,
      note,
      size: noteStrength(note),
      amount: 1,
      color: noteColor(note),
    })),
  ).sort(byDepth);
  bands.forEach((band, at) => {
    const above = bands[at - 1];
    if (above?.tier === band.tier) {
      band.color = apartFrom(band.color, above.color);
    }
  });
  return bands;
}

/** The bands and labels as plain numbers and strings, for the UI thread. */
export function contentsOf(bands, rows = [], activeLayer = null) {
  return {
    bands: bands.map(({key, tier, size, amount}) => ({
      key,
      tier,
      size,
      amount,
    })),
    rows: rows
      .filter(row => row.kind !== 'more')
      .map(({key, tier, y}) => ({key, tier, y})),
    ripples: [0, 0, 0],
    activeTier: LAYERS.indexOf(activeLayer),
  };
}
