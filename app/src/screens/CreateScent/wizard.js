import {
  LAYERS,
  NOTES_PER_LAYER,
  noteProblem,
  recipeProblem,
  suggestRecipe,
} from '@fragrance-shop/rules';

export const STEPS = ['character', 'family', 'notes', 'name'];

export const BLANK_DRAFT = {
  step: 'character',
  layer: 'top',
  character: null,
  family: null,
  noteIds: {top: [], heart: [], base: []},
  // The notes that "Suggest notes" added, and so may replace.
  suggestedIds: [],
  name: '',
  sizeMl: null,
};

export const allIds = noteIds => LAYERS.flatMap(layer => noteIds[layer]);

const filterIds = (noteIds, keeps) =>
  Object.fromEntries(
    LAYERS.map(layer => [layer, noteIds[layer].filter(id => keeps(id, layer))]),
  );

/** The first thing wrong with the notes, as `{code, layer}`, or null. */
export function notesProblem(draft, notesById) {
  const problem = recipeProblem(draft, notesById);
  return problem && {code: problem.code, layer: problem.field.split('.')[1]};
}

/** The index of the last step whose earlier steps are all complete. */
export function furthestStep(draft, notesById) {
  const isComplete = [
    draft.character,
    draft.family,
    !notesProblem(draft, notesById),
    false,
  ];
  return isComplete.findIndex(done => !done);
}

/** Sends a draft back to what needs attention, such as a note that has been retired. */
export function withinReach(draft, notesById) {
  const furthest = furthestStep(draft, notesById);
  if (STEPS.indexOf(draft.step) <= furthest) {
    return draft;
  }
  const step = STEPS[furthest];
  return step === 'notes'
    ? {...draft, step, layer: notesProblem(draft, notesById).layer}
    : {...draft, step};
}

export function draftOfLine({scent, sizeMl}) {
  return {...BLANK_DRAFT, ...scent, sizeMl, step: 'name'};
}

/** The change for a new family: it keeps every note that is still allowed. */
export function familyChange(draft, family, notesById) {
  const noteIds = filterIds(
    draft.noteIds,
    (id, layer) =>
      noteProblem(notesById.get(id), {family, layer}) !== 'note_wrong_family',
  );
  return {family, noteIds};
}

/** The change that adds or removes a note, or null if its layer is full. */
export function noteToggle(draft, layer, id) {
  const ids = draft.noteIds[layer];
  const isChosen = ids.includes(id);
  if (!isChosen && ids.length >= NOTES_PER_LAYER.max) {
    return null;
  }
  const toggled = isChosen ? ids.filter(each => each !== id) : [...ids, id];
  return {
    noteIds: {...draft.noteIds, [layer]: toggled},
    suggestedIds: draft.suggestedIds.filter(each => each !== id),
  };
}

/** The change that completes the shopper's own picks, or null if they leave no room. */
export function suggestion(draft, notes, random) {
  const picks = filterIds(
    draft.noteIds,
    id => !draft.suggestedIds.includes(id),
  );
  const noteIds = suggestRecipe(
    {...draft, noteIds: picks, previous: draft.noteIds},
    notes,
    random,
  );
  const suggestedIds = allIds(noteIds).filter(
    id => !allIds(picks).includes(id),
  );
  return suggestedIds.length > 0 ? {noteIds, suggestedIds} : null;
}

/** Orders everything that can be on show: the steps, and within the notes step its layers. */
export function pageOf({step, layer}) {
  const within = step === 'notes' ? LAYERS.indexOf(layer) : 0;
  return STEPS.indexOf(step) * LAYERS.length + within;
}
