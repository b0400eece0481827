import {memo} from 'react';
import {REACH, REST_POSE, cameraFor, project} from './geometry/camera';
import {TIERS} from './geometry/solid';
import {gradient} from './paint';
import {LIGHT, SHADE, blend} from './palette';

// The gradients stay still while the shapes turn through them, as light does.

export const GlassPaints = memo(function GlassPaints({idOf, fit, tint}) {
  const camera = cameraFor(REST_POSE, fit);
  const at = (across, up) => ({
    x: fit.x + across * fit.scale,
    y: fit.y - up * fit.scale,
  });
  const line = (from, to) => ({x1: from.x, y1: from.y, x2: to.x, y2: to.y});
  const down = line(at(0, REACH.above), at(0, -REACH.below));
  const backToFront = roof =>
    line(
      project(camera, 0, roof, 0),
      project(camera, 0, roof, 0.52 * (1 - roof) + 0.01),
    );

  return [
    gradient(idOf('body'), line(at(-0.34, 0.55), at(0.3, 0.2)), [
      [0, LIGHT, 0.88],
      [0.55, blend(LIGHT, tint, 0.14), 0.72],
      [1, blend(LIGHT, tint, 0.3), 0.76],
    ]),
    gradient(idOf('facet'), down, [
      [0, tint, 0.25],
      [1, tint, 0.5],
    ]),
    gradient(idOf('shade'), down, [
      [0, SHADE, 0.2],
      [1, SHADE, 0.36],
    ]),
    gradient(idOf('gleam'), down, [
      [0, LIGHT, 0.62],
      [0.55, LIGHT, 0.3],
      [1, LIGHT, 0.06],
    ]),
    // A surface is bright at its front and lies under the next tier's shadow.
    ...TIERS.map(({roof}, tier) =>
      gradient(idOf(`surface${tier}`), backToFront(roof), [
        [0, LIGHT, 0.05],
        [1, LIGHT, 0.6],
      ]),
    ),
  ];
});

/** Light gathers in the middle of a liquid and deepens toward the glass. */
export const LiquidPaint = memo(function LiquidPaint({id, fit, tier, color}) {
  const {floor, roof} = TIERS[tier];
  const camera = cameraFor(REST_POSE, fit);
  const centre = project(camera, 0, (floor + roof) / 2, 0.25 * (1 - floor));
  const width = (1 - floor) * fit.scale;
  const core = {cx: centre.x - 0.16 * width, cy: centre.y, r: 0.62 * width};
  return gradient(id, core, [
    [0, blend(color, LIGHT, 0.2), 1],
    [0.55, color, 1],
    [1, blend(color, SHADE, 0.1), 1],
  ]);
});
