import {LAYERS, layerLeaders} from '@fragrance-shop/rules';
import {bandKey, contentsOf} from './bands';
import {REST_POSE, project} from './geometry/camera';
import {TIERS, solidOf} from './geometry/solid';

// Wider than the average letter of either font, so a guess errs toward wrapping.
const LETTER_WIDTH_EM = 0.56;
const ROW_PADDING = 4;
const TIER_GAP = 3;

const heightOf = rows => rows.reduce((sum, row) => sum + row.height, 0);

/** Wraps by words as Text will, without having to wait for it to be measured. */
function lineCount(text, {textWidth, fontSize}) {
  const perLine = Math.floor(textWidth / (fontSize * LETTER_WIDTH_EM));
  let lines = 1;
  let used = -1;
  for (const {length} of text.split(' ')) {
    if (used > 0 && used + 1 + length > perLine) {
      lines += 1;
      used = -1;
    }
    used += 1 + length;
    const spilled = Math.ceil(used / perLine) - 1;
    lines += spilled;
    used -= spilled * perLine;
  }
  return lines;
}

function textRow(row, type) {
  const lines = lineCount(row.text, type);
  const height = Math.max(type.markSize, lines * type.lineHeight) + ROW_PADDING;
  return {...row, height};
}

function tierRows({layers, bands, words, type}, tier, limit) {
  const layer = LAYERS[tier];
  const notes = layers[layer];
  if (notes.length === 0) {
    const text = words.invitation?.(layer);
    return text
      ? [textRow({kind: 'invitation', key: layer, tier, text}, type)]
      : [];
  }
  const alone = {top: [], heart: [], base: [], [layer]: notes};
  const leaders = layerLeaders(alone, limit)[layer];
  const named = new Set(leaders.map(note => bandKey(layer, note)));
  const rows = bands
    .filter(band => named.has(band.key))
    .map(({key, note}) =>
      textRow({kind: 'note', key, tier, note, text: words.name(note)}, type),
    );
  if (notes.length > limit) {
    rows.push({
      kind: 'more',
      key: `${layer}+`,
      tier,
      text: words.more(notes.length - limit),
      height: type.lineHeight + TIER_GAP,
    });
  }
  return rows;
}

/**
 * Every note's label if they fit in `height`. Otherwise the most crowded tier
 * gives up its least note, again and again, down to one leader a tier.
 */
export function chooseRows(scent, height) {
  const limits = LAYERS.map(layer => scent.layers[layer].length);
  const tiers = limits.map((limit, tier) => tierRows(scent, tier, limit));
  while (heightOf(tiers.flat()) > height && Math.max(...limits) > 1) {
    const tier = limits.indexOf(Math.max(...limits));
    limits[tier] -= 1;
    tiers[tier] = tierRows(scent, tier, limits[tier]);
  }
  const rows = tiers.flat();
  return {rows, height: heightOf(rows)};
}

// Pushes rows away from one edge until none overlaps the one before it.
function pushed(ys, rows, edge, direction) {
  const result = [...ys];
  let free = edge;
  rows.forEach((_, step) => {
    const at = direction > 0 ? step : rows.length - 1 - step;
    const nearest = free + (direction * rows[at].height) / 2;
    result[at] = (direction > 0 ? Math.max : Math.min)(ys[at], nearest);
    free = result[at] + (direction * rows[at].height) / 2;
  });
  return result;
}

/** Gives each row the `y` of its centre: level with its band, as far as its neighbours allow. */
export function placeRows(rows, bands, fit, height) {
  const {camera, tiers} = solidOf(REST_POSE, fit, contentsOf(bands));
  const wanted = rows.map(({key, kind, tier}) => {
    const {floor, roof} = TIERS[tier];
    const band = tiers[tier].bands.find(candidate => candidate.key === key);
    const y = band?.middleY ?? (kind === 'more' ? floor : (floor + roof) / 2);
    return project(camera, 0, y, 0).y;
  });
  const down = ys => pushed(ys, rows, 0, 1);
  const up = ys => pushed(ys, rows, height, -1);
  // Both orders are free of overlaps, so their mean is too, and it leans neither way.
  const [low, high] = [up(down(wanted)), down(up(wanted))];
  return rows.map((row, at) => ({...row, y: (low[at] + high[at]) / 2}));
}
