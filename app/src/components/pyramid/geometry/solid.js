import {cameraFor, edgePoint, frontCorners} from './camera';
import {clamp, mix, silhouette, wall} from './polygons';

/** The three glass vessels, from the top down. */
export const TIERS = [
  {floor: 0.63, roof: 1},
  {floor: 0.32, roof: 0.575},
  {floor: 0, roof: 0.265},
];

// The liquid is a slightly smaller pyramid, which leaves the glass a thickness.
const LIQUID_APEX = 0.968;
const GLASS_FLOOR = 0.014;
const HEADSPACE = 0.012;
const SLOSH_PER_LEAN = 0.3;

/**
 * Stacks one tier's bands from its floor, as shares of its depth. A band takes
 * room by its `size`, times the `amount` of it that has been poured (0 to 1).
 */
export function stackBands(bands, tier) {
  'worklet';
  const poured = bands.filter(band => band.tier === tier && band.amount > 0);
  const amount = poured.reduce((sum, band) => sum + band.amount, 0);
  const volume = poured.reduce((sum, band) => sum + band.amount * band.size, 0);
  const level = Math.min(1, amount);
  let filled = 0;
  return poured.reverse().map(band => {
    const from = filled;
    filled += (level * band.amount * band.size) / volume;
    return {key: band.key, from, to: filled};
  });
}

/** The height of the liquid that fills `share` of a tier. */
export function liquidY(tier, share) {
  'worklet';
  const {floor, roof} = TIERS[tier];
  const brim = Math.min(roof - HEADSPACE, LIQUID_APEX);
  return mix(floor + GLASS_FLOOR, brim, share);
}

export function glassRing(camera, y) {
  'worklet';
  return [0, 1, 2, 3].map(corner => edgePoint(camera, corner, y, 1));
}

// Slosh fades toward the floor and the brim, so no surface can cross another.
function liquidRing(camera, tier, share, slosh) {
  'worklet';
  const swing = slosh * Math.min(share, 1 - share);
  return camera.corners.map(({x}, corner) =>
    edgePoint(camera, corner, liquidY(tier, share + swing * x), LIQUID_APEX),
  );
}

/** Every polygon of the pyramid in one pose, before light and colour. */
export function solidOf(pose, fit, contents) {
  'worklet';
  const camera = cameraFor(pose, fit);
  const glassCorners = frontCorners(camera, 1);
  const liquidCorners = frontCorners(camera, LIQUID_APEX);

  const tiers = TIERS.map(({floor, roof}, tier) => {
    const stack = stackBands(contents.bands, tier);
    const slosh = clamp(
      contents.ripples[tier] + pose.lean * SLOSH_PER_LEAN,
      -1,
      1,
    );
    const rings = [liquidRing(camera, tier, 0, slosh)];
    const bands = stack.map((band, at) => {
      rings.push(liquidRing(camera, tier, band.to, slosh));
      const shapeOf = at === stack.length - 1 ? silhouette : wall;
      return {
        key: band.key,
        middleY: liquidY(tier, (band.from + band.to) / 2),
        polygon: shapeOf(rings[at], rings[at + 1], liquidCorners),
      };
    });
    const level = stack.length > 0 ? stack[stack.length - 1].to : 0;
    const lower = glassRing(camera, floor);
    const upper = glassRing(camera, roof);
    return {
      lower,
      upper,
      outline: silhouette(lower, upper, glassCorners),
      bands,
      level,
      waterline: glassRing(camera, mix(floor, roof, level)),
      bed: rings[0],
      surface: rings[rings.length - 1],
    };
  });

  return {camera, glassCorners, liquidCorners, tiers};
}
