import {contains} from './geometry/polygons';
import {solidOf} from './geometry/solid';

const REACH_OF_A_TAP = 22;

/**
 * What a tap at `point` on the canvas means: `{tier, key}` of the band or glass
 * under it, else of the nearest label, else null.
 */
export function hitAt(point, pose, stage, contents) {
  const {tiers} = solidOf(pose, stage.fit, contents);
  const tier = tiers.findIndex(({outline}) => contains(outline, point));
  if (tier >= 0) {
    const band = tiers[tier].bands.find(({polygon}) =>
      contains(polygon, point),
    );
    return {tier, key: band?.key};
  }
  const gapTo = row => Math.abs(row.y - point.y) - row.height / 2;
  const [nearest] = [...stage.rows].sort((a, b) => gapTo(a) - gapTo(b));
  return nearest && gapTo(nearest) <= REACH_OF_A_TAP ? nearest : null;
}
