import {LAYERS} from '../vocabulary.js';

export const NOTES_PER_LAYER = {min: 1, max: 3};

// Why the builder may not use this note here, or null if it may.
export function noteProblem(note, {family, layer}) {
  if (!note) {
    return 'note_unknown';
  }
  if (!note.active) {
    return 'note_retired';
  }
  if (note.layer !== layer) {
    return 'note_wrong_layer';
  }
  if (note.family !== family && note.family !== 'neutral') {
    return 'note_wrong_family';
  }
  return null;
}

function layerProblem(ids, place, notesById) {
  if (ids.length < NOTES_PER_LAYER.min) {
    return 'layer_needs_notes';
  }
  if (ids.length > NOTES_PER_LAYER.max) {
    return 'layer_full';
  }
  if (new Set(ids).size < ids.length) {
    return 'note_repeated';
  }
  return ids.map(id => noteProblem(notesById.get(id), place)).find(Boolean);
}

export function recipeProblem({family, noteIds}, notesById) {
  for (const layer of LAYERS) {
    const code = layerProblem(noteIds[layer], {family, layer}, notesById);
    if (code) {
      return {code, field: `noteIds.${layer}`};
    }
  }
  return null;
}
