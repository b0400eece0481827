import {TIERS, glassRing} from './solid';
import {clamp, mix, openPath} from './polygons';

const GAP = 4;
const ELBOW = 10;
const CORNER_PULL = 24;

/**
 * Where the glass at height `y` comes nearest the labels. Blending the corners
 * lets the point slide, rather than jump, when one overtakes another.
 */
function anchorAt(camera, y, direction) {
  'worklet';
  const anchor = {x: 0, y: 0};
  let total = 0;
  glassRing(camera, y).forEach((point, corner) => {
    const pull = Math.exp(camera.corners[corner].x * direction * CORNER_PULL);
    anchor.x += point.x * pull;
    anchor.y += point.y * pull;
    total += pull;
  });
  return {x: anchor.x / total + direction * GAP, y: anchor.y / total};
}

/** One path for all the lines that join labels to their bands, or to empty tiers. */
export function leaderLines(solid, rows, fit) {
  'worklet';
  const direction = Math.sign(fit.labelsX - fit.x);
  let path = '';
  rows.forEach(row => {
    const {floor, roof} = TIERS[row.tier];
    const band = solid.tiers[row.tier].bands.find(({key}) => key === row.key);
    const y = band ? band.middleY : mix(floor, roof, 0.5);
    const anchor = anchorAt(solid.camera, y, direction);
    const run = clamp((fit.labelsX - anchor.x) * direction, 0, ELBOW);
    path += openPath([
      anchor,
      {x: fit.labelsX - direction * run, y: row.y},
      {x: fit.labelsX, y: row.y},
    ]);
  });
  return path;
}
