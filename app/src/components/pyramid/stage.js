import {MIN_ARABIC_LEADING, space, textVariants} from '../../theme';
import {REACH} from './geometry/camera';
import {clamp} from './geometry/polygons';
import {chooseRows, placeRows} from './labelRows';

export const MARK_SIZE = 20;
export const MARK_GAP = 6;
/** Labels grow this far with the system's text size; the notes are listed in full beside every pyramid. */
export const MAX_TEXT_SCALE = 1.4;

const LABELS_SHARE = 0.36;
const LEAST_TEXT_WIDTH = 98;
const MOST_LABELS_SHARE = 0.55;
const LEADER_ROOM = 10;
const MARGIN = 6;

/** The largest pyramid that stays inside a box however it is turned or tilted. */
export function fitInto(width, height) {
  const tall = REACH.above + REACH.below;
  const scale = Math.min(width / (2 * REACH.side), height / tall);
  return {
    scale,
    x: width / 2,
    y: (height - tall * scale) / 2 + REACH.above * scale,
  };
}

function typeFor(width, fontScale, isRtl) {
  const textScale = clamp(fontScale, 1, MAX_TEXT_SCALE);
  const {size, line} = textVariants.small;
  const beside = MARK_SIZE + MARK_GAP + space.sm;
  const columnWidth = Math.round(
    clamp(
      width * LABELS_SHARE,
      beside + LEAST_TEXT_WIDTH * textScale,
      width * MOST_LABELS_SHARE,
    ),
  );
  const leading = isRtl ? Math.ceil(size * MIN_ARABIC_LEADING) : line;
  return {
    columnWidth,
    markSize: MARK_SIZE,
    textWidth: columnWidth - beside,
    fontSize: size * textScale,
    lineHeight: Math.ceil(leading * textScale),
  };
}

/**
 * Shares a box between the drawing (`canvasWidth`, at the start) and its labels.
 * Without `words` there are no labels. It grows only if one a tier will not fit.
 */
export function stageFor(box, scent) {
  const {width, footHeight, fontScale, isRtl} = box;
  const type = typeFor(width, fontScale, isRtl);
  const labels = scent.words
    ? chooseRows({...scent, type}, box.height)
    : {rows: [], height: 0};
  const height = Math.max(box.height, labels.height);
  const canvasWidth = scent.words ? width - type.columnWidth : width;
  const leaderRoom = scent.words ? LEADER_ROOM : 0;
  const inner = fitInto(
    canvasWidth - 2 * MARGIN - leaderRoom,
    height - footHeight - MARGIN,
  );
  const mirrored = x => (isRtl ? canvasWidth - x : x);
  const fit = {
    scale: inner.scale,
    x: mirrored(inner.x + MARGIN),
    y: inner.y + MARGIN,
    labelsX: mirrored(canvasWidth - space.xs),
  };
  const rows = placeRows(labels.rows, scent.bands, fit, height);
  return {
    canvasX: isRtl ? width - canvasWidth : 0,
    canvasWidth,
    height,
    footY: fit.y + REACH.below * fit.scale,
    fit,
    rows,
  };
}
