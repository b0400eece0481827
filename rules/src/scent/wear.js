import {LAYERS} from '../vocabulary.js';
import {mapLayers} from './layers.js';
import {noteStrength} from './prominence.js';

// An illustration of how a scent wears, not a measurement of one.

const TOP_HOURS = 0.5;
const TOP_SHARE_OF_WEAR = 0.25;
const HEART_HOURS = 4;
const HEART_SHARE_OF_WEAR = 0.5;
// Within a layer, each step of weight delays a note's fading by this share.
const LINGER_PER_WEIGHT = 0.06;
const AT_FIRST_SPRAY = {top: 1, heart: 0.3, base: 0.15};
const AT_LAST_HOUR = 0.35;

const MAX_LEADERS = 2;
// A runner-up is named only if it is at least this share of the leader.
const RUNNER_UP_SHARE = 0.3;
// The smaller this is, the more of the slider the first hour takes.
const SCALE_KNEE_HOURS = 0.25;

const clamp01 = value => Math.min(1, Math.max(0, value));

function ease(elapsed, from, to) {
  const progress = clamp01((elapsed - from) / (to - from));
  return progress * progress * (3 - 2 * progress);
}

// The hours during which each layer is the one that is smelled most.
export function layerSpans(hours) {
  const topEnd = Math.min(TOP_HOURS, hours * TOP_SHARE_OF_WEAR);
  const heartEnd = Math.min(HEART_HOURS, hours * HEART_SHARE_OF_WEAR);
  return {
    top: {from: 0, to: topEnd},
    heart: {from: topEnd, to: heartEnd},
    base: {from: heartEnd, to: hours},
  };
}

function notePresence(note, layer, {from, to}, elapsed) {
  const start = AT_FIRST_SPRAY[layer];
  const risen =
    layer === 'top'
      ? start
      : start + (1 - start) * ease(elapsed, from * 0.4, from * 1.2);
  const linger = 1 + (note.weight - 3) * LINGER_PER_WEIGHT;
  const faded =
    layer === 'base'
      ? (1 - AT_LAST_HOUR) * ease(elapsed, ((from + to) / 2) * linger, to)
      : ease(elapsed, to * 0.6 * linger, to * 1.5 * linger);
  return risen * (1 - faded);
}

export function presenceAt(layers, hours, elapsedHours) {
  const spans = layerSpans(hours);
  return mapLayers(layer =>
    layers[layer].map(note =>
      notePresence(note, layer, spans[layer], elapsedHours),
    ),
  );
}

export function leadingLayerAt(hours, elapsedHours) {
  const spans = layerSpans(hours);
  return LAYERS.find(layer => elapsedHours < spans[layer].to) ?? 'base';
}

// Leaders come from the layer whose turn it is, so that the caption agrees
// with `layerSpans`. An empty layer (a draft's) leaves it to the others.
export function leadersAt(layers, hours, elapsedHours) {
  const presence = presenceAt(layers, hours, elapsedHours);
  const current = leadingLayerAt(hours, elapsedHours);
  const ranked = (layers[current].length > 0 ? [current] : LAYERS)
    .flatMap(layer =>
      layers[layer].map((note, index) => ({
        note,
        force: presence[layer][index] * noteStrength(note),
      })),
    )
    .filter(({force}) => force > 0)
    .sort((a, b) => b.force - a.force);
  const leaders = ranked
    .filter(({force}) => force >= ranked[0].force * RUNNER_UP_SHARE)
    .map(({note}) => note);
  return [...new Set(leaders)].slice(0, MAX_LEADERS);
}

// The slider's scale is logarithmic, since most change comes in the first hour.
export function positionOf(elapsedHours, hours) {
  return clamp01(
    Math.log1p(elapsedHours / SCALE_KNEE_HOURS) /
      Math.log1p(hours / SCALE_KNEE_HOURS),
  );
}

export function elapsedAt(position, hours) {
  if (position >= 1) {
    return hours;
  }
  return (
    SCALE_KNEE_HOURS *
    Math.expm1(clamp01(position) * Math.log1p(hours / SCALE_KNEE_HOURS))
  );
}
