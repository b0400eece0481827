import {sideNormal} from './camera';
import {leaderLines} from './leaders';
import {gleamsOn, shadeOf} from './light';
import {between, closedPath, mix, openPath, wall} from './polygons';
import {solidOf} from './solid';

const FULL = 0.999;
const LOW_SURFACE_SHINE = 0.4;

function joined(items, pathOf) {
  'worklet';
  return items.map(pathOf).join('');
}

function glassPaths(solid) {
  'worklet';
  const {tiers, glassCorners} = solid;
  const [left] = glassCorners;
  const rearCorners = [];
  for (let step = glassCorners.length - 1; step <= 4; step++) {
    rearCorners.push((left + step) % 4);
  }
  const uprights = (tier, corners) =>
    joined(corners.slice(1, -1), corner =>
      openPath([tier.lower[corner], tier.upper[corner]]),
    );
  const unfilled = tiers.filter(tier => tier.level < FULL);
  return {
    floors: joined(
      unfilled,
      tier => closedPath(tier.lower) + uprights(tier, rearCorners),
    ),
    edges: joined(
      tiers,
      tier =>
        openPath(glassCorners.map(corner => tier.upper[corner])) +
        uprights(tier, glassCorners),
    ),
  };
}

function gleamPath(tiers, side, normal) {
  'worklet';
  const next = (side + 1) % 4;
  return joined(gleamsOn(normal), ([from, to]) =>
    joined(tiers, ({lower, upper}) =>
      closedPath([
        between(lower[side], lower[next], from),
        between(lower[side], lower[next], to),
        between(upper[side], upper[next], to),
        between(upper[side], upper[next], from),
      ]),
    ),
  );
}

/**
 * One frame as `{paths, opacities}`, both by the name of the shape. It is the
 * only geometry pass: every animated node just reads its own entry.
 */
export function frameOf(pose, fit, contents) {
  'worklet';
  const solid = solidOf(pose, fit, contents);
  const {camera, tiers} = solid;
  const paths = glassPaths(solid);
  const opacities = {};
  const filled = tiers.filter(tier => tier.level > 0);
  const unfilled = tiers.filter(tier => tier.level < FULL);

  tiers.forEach((tier, at) => {
    paths[`body${at}`] = closedPath(tier.outline);
    tier.bands.forEach(band => {
      paths[band.key] = closedPath(band.polygon);
    });
    // A full top tier ends in a point and has no surface.
    if (tier.level > 0 && (at > 0 || tier.level < FULL)) {
      paths[`surface${at}`] = closedPath(tier.surface);
      opacities[`surface${at}`] = mix(LOW_SURFACE_SHINE, 1, tier.level ** 3);
    }
  });

  solid.liquidCorners.slice(0, -1).forEach(side => {
    const corners = [side, (side + 1) % 4];
    paths[`shade${side}`] = joined(filled, tier =>
      closedPath(wall(tier.bed, tier.surface, corners)),
    );
    opacities[`shade${side}`] = shadeOf(sideNormal(camera, side));
  });

  paths.gleam = '';
  solid.glassCorners.slice(0, -1).forEach(side => {
    const corners = [side, (side + 1) % 4];
    const normal = sideNormal(camera, side);
    paths.gleam += gleamPath(tiers, side, normal);
    if (unfilled.length > 0) {
      paths[`facet${side}`] = joined(unfilled, tier =>
        closedPath(wall(tier.waterline, tier.upper, corners)),
      );
      opacities[`facet${side}`] = shadeOf(normal);
    }
  });

  const active = tiers[contents.activeTier];
  if (active) {
    paths.active = closedPath(
      wall(active.lower, active.upper, solid.glassCorners),
    );
  }
  paths.leaders = leaderLines(solid, contents.rows, fit);
  return {paths, opacities};
}
