// Path builders for a 24 by 24 grid. Motifs are drawn upright about 0,0 with
// absolute M, L, Q and C only, so that every pair of numbers is a point. Filled
// ones run clockwise, so that overlaps add up and leave no holes.
const POINT = /(-?[\d.]+) (-?[\d.]+)/g;

const rounded = value => Math.round(value * 100) / 100;

export function place(motif, x, y, degrees = 0, scaleX = 1, scaleY = scaleX) {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return motif.replace(POINT, (point, across, down) => {
    const dx = across * scaleX;
    const dy = down * scaleY;
    return `${rounded(x + dx * cos - dy * sin)} ${rounded(y + dx * sin + dy * cos)}`;
  });
}

export function fan(motif, x, y, angles, scale = 1) {
  return angles.map(degrees => place(motif, x, y, degrees, scale)).join('');
}

export function ring(motif, x, y, count, scale = 1, startDegrees = 0) {
  const angles = Array.from(
    {length: count},
    (_, index) => startDegrees + (index * 360) / count,
  );
  return fan(motif, x, y, angles, scale);
}

const CIRCLE =
  'M0 -1C.55 -1 1 -.55 1 0C1 .55 .55 1 0 1C-.55 1 -1 .55 -1 0C-1 -.55 -.55 -1 0 -1Z';

export function oval(x, y, radiusX, radiusY = radiusX, degrees = 0) {
  return place(CIRCLE, x, y, degrees, radiusX, radiusY);
}

const LEAF = 'M0 0C-.75 -.25 -.55 -.7 0 -1C.55 -.7 .75 -.25 0 0Z';

// Grows from x,y; 0 degrees points up.
export function leaf(x, y, degrees, length, width = length / 2) {
  return place(LEAF, x, y, degrees, width, length);
}

// Stroked with round caps, each x,y pair becomes a dot.
export function dots(points) {
  return points.replace(POINT, 'M$1 $2h.01');
}

export const TEAR =
  'M0 -6C1.5 -3.2 4 -1 4 2C4 4.3 2.2 6 0 6C-2.2 6 -4 4.3 -4 2C-4 -1 -1.5 -3.2 0 -6Z';
export const TEAR_SHINE = 'M-2.3 1.8Q-2.2 3.9 -.3 4.3';
export const SMOKE = 'M0 0C-2.6 -2.4 2.6 -4.2 0 -7';
export const SPARKLE = 'M0 -3Q.4 -.4 3 0Q.4 .4 0 3Q-.4 .4 -3 0Q-.4 -.4 0 -3Z';
export const WAVE = 'M-9 0Q-6 2.6 -3 -.6Q0 2.8 3 -.6Q6 2.6 9 0';
export const ROUND_PETAL =
  'M0 0C-6.5 -4.5 -4.2 -10 0 -10C4.2 -10 6.5 -4.5 0 0Z';
export const SLIM_PETAL = 'M0 0C-3.6 -4 -2.8 -8 0 -10C2.8 -8 3.6 -4 0 0Z';
