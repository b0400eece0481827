import {ACCORD_DRAWINGS} from './drawings/accords.js';
import {accordColor} from './noteColors.js';
import {RoundMark} from './RoundMark.js';

export function AccordMark({accord, size}) {
  return (
    <RoundMark
      drawing={ACCORD_DRAWINGS[accord]}
      color={accordColor(accord)}
      size={size}
    />
  );
}
