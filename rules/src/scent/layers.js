import {LAYERS} from '../vocabulary.js';

export function mapLayers(valueFor) {
  return Object.fromEntries(LAYERS.map(layer => [layer, valueFor(layer)]));
}

// A cached product can name a note that the phone has not fetched yet.
export function recipeLayers(noteIds, notesById) {
  return mapLayers(layer =>
    noteIds[layer].map(id => notesById.get(id)).filter(Boolean),
  );
}

export function productLayers(product, notesById) {
  const {topNotes: top, heartNotes: heart, baseNotes: base} = product;
  return recipeLayers({top, heart, base}, notesById);
}

// A note appears once, in the deepest layer that has it, so that bands keep
// their places while the ratio moves.
export function mixLayers(productA, productB, ratioA, notesById) {
  const a = productLayers(productA, notesById);
  const b = productLayers(productB, notesById);
  const has = (layers, note) =>
    LAYERS.some(layer => layers[layer].includes(note));
  const percentOf = note =>
    (has(a, note) ? ratioA : 0) + (has(b, note) ? 100 - ratioA : 0);
  const merged = mapLayers(layer => [...new Set([...a[layer], ...b[layer]])]);
  const deepestLayer = note =>
    LAYERS.filter(layer => merged[layer].includes(note)).at(-1);
  return mapLayers(layer =>
    merged[layer]
      .filter(note => deepestLayer(note) === layer)
      .map(note => ({...note, share: percentOf(note) / 100})),
  );
}
