import {clamp} from './polygons';

// One lamp, in front and to the left, as a unit vector on the ground.
const LAMP = {x: -0.6, z: 0.8};
const GLEAM_BEARING = -0.36;
const GLEAM_TRAVEL = 0.62;

/** How much shadow a side is in, from 0 (facing the lamp) to 1. */
export function shadeOf(normal) {
  'worklet';
  const facing = normal.x * LAMP.x + normal.z * LAMP.z;
  return clamp((1 - facing) / 1.35, 0, 1);
}

/**
 * The lamp's reflection: a broad and a thin streak that slide across a side as
 * it turns. Each is a [from, to] pair of shares of the side's width.
 */
export function gleamsOn(normal) {
  'worklet';
  const offset = Math.atan2(normal.x, normal.z) - GLEAM_BEARING;
  const centre = 0.3 - offset * GLEAM_TRAVEL;
  return [
    [centre - 0.14, centre + 0.03],
    [centre + 0.065, centre + 0.095],
  ]
    .map(([from, to]) => [clamp(from, 0, 1), clamp(to, 0, 1)])
    .filter(([from, to]) => to > from);
}
