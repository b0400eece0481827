import {ACCORD_DRAWINGS} from './drawings/accords.js';
import {STARTER_DRAWINGS} from './drawings/starterNotes.js';
import {noteColor} from './noteColors.js';
import {RoundMark} from './RoundMark.js';

export function NoteMark({note, size}) {
  const drawing = STARTER_DRAWINGS.get(note.id) ?? ACCORD_DRAWINGS[note.accord];
  return <RoundMark drawing={drawing} color={noteColor(note)} size={size} />;
}
