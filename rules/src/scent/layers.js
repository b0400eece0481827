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

// A note of both products appears once, where the larger part has it.
export function mixLayers(productA, productB, ratioA, notesById) {
  const parts = [
    {layers: productLayers(productA, notesById), percent: ratioA},
    {layers: productLayers(productB, notesById), percent: 100 - ratioA},
  ].sort((a, b) => b.percent - a.percent);
  const percentById = new Map();
  const layerById = new Map();
  for (const {layers, percent} of parts) {
    const counted = new Set();
    for (const layer of LAYERS) {
      for (const {id} of layers[layer]) {
        if (!layerById.has(id)) {
          layerById.set(id, layer);
        }
        if (!counted.has(id)) {
          counted.add(id);
          percentById.set(id, (percentById.get(id) ?? 0) + percent);
        }
      }
    }
  }
  // Bands keep their places while the ratio slides, so A's notes come first.
  const idsInOrder = layer =>
    new Set([...productA[`${layer}Notes`], ...productB[`${layer}Notes`]]);
  return mapLayers(layer =>
    [...idsInOrder(layer)]
      .filter(id => layerById.get(id) === layer)
      .map(id => ({...notesById.get(id), share: percentById.get(id) / 100})),
  );
}
