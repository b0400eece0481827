export function clamp(value, low, high) {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

export function mix(from, to, share) {
  'worklet';
  return from + (to - from) * share;
}

export function between(from, to, share) {
  'worklet';
  return {x: mix(from.x, to.x, share), y: mix(from.y, to.y, share)};
}

/** A point as path data. Tenths keep the strings, parsed on every frame, short. */
function pathPoint(point) {
  'worklet';
  return `${Math.round(point.x * 10) / 10} ${Math.round(point.y * 10) / 10}`;
}

export function openPath(points) {
  'worklet';
  let path = `M${pathPoint(points[0])}`;
  for (let at = 1; at < points.length; at++) {
    path += `L${pathPoint(points[at])}`;
  }
  return path;
}

export function closedPath(points) {
  'worklet';
  return `${openPath(points)}Z`;
}

/** The wall between two rings of four points, along the given corners. */
export function wall(lower, upper, corners) {
  'worklet';
  const points = corners.map(corner => lower[corner]);
  for (let at = corners.length - 1; at >= 0; at--) {
    points.push(upper[corners[at]]);
  }
  return points;
}

/** A wall together with the lid above it. */
export function silhouette(lower, upper, corners) {
  'worklet';
  const points = corners.map(corner => lower[corner]);
  for (let step = corners.length - 1; step <= 4; step++) {
    points.push(upper[(corners[0] + step) % 4]);
  }
  return points;
}

export function contains(polygon, point) {
  const crossings = polygon.filter((from, at) => {
    const to = polygon[(at + 1) % polygon.length];
    return (
      from.y > point.y !== to.y > point.y &&
      point.x < mix(from.x, to.x, (point.y - from.y) / (to.y - from.y))
    );
  });
  return crossings.length % 2 === 1;
}
