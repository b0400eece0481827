import {REACH, REST_POSE, cameraFor, project} from './camera';
import {clamp, closedPath, mix} from './polygons';
import {liquidY, stackBands} from './solid';

const RIPPLE = 0.4;
const RIPPLE_SWINGS = 3;
const STREAM_WIDTH = 0.011;
const STREAM_LANDS = 0.25;
const STREAM_ENDS = 0.7;

function easeOut(share) {
  'worklet';
  return 1 - (1 - share) * (1 - share);
}

/**
 * What the pyramid holds part of the way from one set of contents to another.
 * The result can itself be the next `from`, so a change may interrupt a pour.
 */
export function contentsBetween(from, to, progress) {
  'worklet';
  const eased = easeOut(progress);
  const ripple =
    RIPPLE * Math.sin(progress * Math.PI * RIPPLE_SWINGS) * (1 - progress);
  const ripples = [0, 0, 0];

  const bands = to.bands.map(band => {
    const before = from.bands.find(({key}) => key === band.key);
    const amount = before ? before.amount : 0;
    if (amount !== band.amount) {
      ripples[band.tier] = ripple;
    }
    return {
      key: band.key,
      tier: band.tier,
      size: mix(before ? before.size : band.size, band.size, eased),
      amount: mix(amount, band.amount, eased),
      isPouring: band.amount > amount && progress < 1,
    };
  });

  // Labels settle early, so that a new one is soon clear of its neighbours.
  const settled = easeOut(Math.min(1, progress * 3));
  const rows = to.rows.map(row => {
    const before = from.rows.find(({key}) => key === row.key);
    return {...row, y: mix(before ? before.y : row.y, row.y, settled)};
  });

  return {bands, rows, ripples, activeTier: to.activeTier};
}

/** Whether two sets of contents differ in more than their labels and marks. */
export function needsPouring(from, to) {
  'worklet';
  const [before, after] = [from, to].map(({bands}) =>
    bands
      .filter(band => band.amount > 0)
      .map(band => `${band.key} ${band.size}`)
      .join(),
  );
  return before !== after;
}

/** The thread of liquid that falls into a band while it fills. */
export function streamPath(contents, key, fit) {
  'worklet';
  const band = contents.bands.find(candidate => candidate.key === key);
  if (!band || !band.isPouring || band.amount === 0) {
    return '';
  }
  const place = stackBands(contents.bands, band.tier).find(
    candidate => candidate.key === key,
  );
  const depth = liquidY(band.tier, place.to);
  const mouthY = fit.y - REACH.above * fit.scale;
  const landingY = project(cameraFor(REST_POSE, fit), 0, depth, 0.12).y;
  const head = clamp(band.amount / STREAM_LANDS, 0, 1);
  const tail = clamp((band.amount - STREAM_ENDS) / (1 - STREAM_ENDS), 0, 1);
  const headY = mix(mouthY, landingY, head);
  const half = STREAM_WIDTH * fit.scale * (1 - tail * tail);
  return closedPath([
    {x: fit.x, y: mix(mouthY, landingY, tail)},
    {x: fit.x - half, y: headY - half},
    {x: fit.x - half * 0.7, y: headY},
    {x: fit.x + half * 0.7, y: headY},
    {x: fit.x + half, y: headY - half},
  ]);
}
