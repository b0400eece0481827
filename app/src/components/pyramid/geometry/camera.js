// The solid is 1 high and stands on y = 0; x runs right and z toward the viewer.
const RADIUS = 0.59;
export const REST_POSE = {angle: 0.42, pitch: 0, lean: 0};

const LOOK_AT_Y = 0.4;
const DISTANCE = 5;
const REST_PITCH = 0.235;
const PITCH_RANGE = 0.07;
const LEAN_RANGE = 0.045;
const QUARTER_TURN = Math.PI / 2;

/** The room that the solid needs around the centre of its base, in any pose. */
export const REACH = {side: 0.59, above: 1, below: 0.245};

/**
 * Works out once what every point of a frame shares. A pose's `angle` is in
 * radians; its `pitch` and `lean` run from -1 to 1. `fit` places the centre of
 * the base at (x, y) and gives the solid's height as `scale`.
 */
export function cameraFor(pose, fit) {
  'worklet';
  const pitch = REST_PITCH + pose.pitch * PITCH_RANGE;
  const sinPitch = Math.sin(pitch);
  const cosPitch = Math.cos(pitch);
  const corners = [0, 1, 2, 3].map(corner => {
    const bearing = pose.angle + corner * QUARTER_TURN;
    return {x: Math.sin(bearing), z: Math.cos(bearing)};
  });
  return {
    fit,
    corners,
    sinPitch,
    cosPitch,
    sinLean: Math.sin(pose.lean * LEAN_RANGE),
    cosLean: Math.cos(pose.lean * LEAN_RANGE),
    baseDrop:
      (LOOK_AT_Y * cosPitch * DISTANCE) / (DISTANCE + LOOK_AT_Y * sinPitch),
  };
}

export function project(camera, x, y, z) {
  'worklet';
  const {fit, sinPitch, cosPitch, sinLean, cosLean} = camera;
  const lift = y - LOOK_AT_Y;
  const zoom = DISTANCE / (DISTANCE - z * cosPitch - lift * sinPitch);
  const across = x * zoom;
  const up = (lift * cosPitch - z * sinPitch) * zoom + camera.baseDrop;
  return {
    x: fit.x + (across * cosLean + up * sinLean) * fit.scale,
    y: fit.y - (up * cosLean - across * sinLean) * fit.scale,
  };
}

/** A point on one of the four slanted edges of a pyramid whose tip is at `apexY`. */
export function edgePoint(camera, corner, y, apexY) {
  'worklet';
  const radius = RADIUS * (apexY - y);
  const {x, z} = camera.corners[corner];
  return project(camera, x * radius, y, z * radius);
}

/** Which way a side looks, as a unit vector on the ground. Side n joins corners n and n + 1. */
export function sideNormal(camera, side) {
  'worklet';
  const from = camera.corners[side];
  const to = camera.corners[(side + 1) % 4];
  return {x: (from.x + to.x) / Math.SQRT2, z: (from.z + to.z) / Math.SQRT2};
}

/** The corners of the sides that face the camera, from left to right. */
export function frontCorners(camera, apexY) {
  'worklet';
  const eyeAboveApex = LOOK_AT_Y + DISTANCE * camera.sinPitch - apexY;
  const seen = [0, 1, 2, 3].map(
    side =>
      sideNormal(camera, side).z * DISTANCE * camera.cosPitch +
        (eyeAboveApex * RADIUS) / Math.SQRT2 >
      0,
  );
  let side = seen.findIndex((isSeen, at) => isSeen && !seen[(at + 3) % 4]);
  const corners = [side];
  while (seen[side]) {
    side = (side + 1) % 4;
    corners.push(side);
  }
  return corners;
}
