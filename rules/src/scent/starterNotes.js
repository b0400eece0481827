import {FLORAL_NOTES} from './starterNotes/floral.js';
import {NEUTRAL_NOTES} from './starterNotes/neutral.js';
import {ORIENTAL_NOTES} from './starterNotes/oriental.js';
import {WOODY_NOTES} from './starterNotes/woody.js';

const NOTES_BY_FAMILY = {
  oriental: ORIENTAL_NOTES,
  floral: FLORAL_NOTES,
  woody: WOODY_NOTES,
  neutral: NEUTRAL_NOTES,
};

export const STARTER_NOTES = Object.entries(NOTES_BY_FAMILY).flatMap(
  ([family, notes]) => notes.map(note => ({...note, family, active: true})),
);
