import {Defs, G} from 'react-native-svg';
import {REACH, REST_POSE, cameraFor, project} from './geometry/camera';
import {TIERS} from './geometry/solid';
import {gradient, usePaintNames} from './paint';
import {LIGHT, SHADE, blend, glassOf} from './palette';

const SIDES = [0, 1, 2, 3];
const BOTTOM_UP = [2, 1, 0];

function paintsOf(idOf, fit, bands, tint) {
  const at = (across, up) => [
    fit.x + across * fit.scale,
    fit.y - up * fit.scale,
  ];
  const line = ([x1, y1], [x2, y2]) => ({x1, y1, x2, y2});
  const down = line(at(0, REACH.above), at(0, -REACH.below));
  const camera = cameraFor(REST_POSE, fit);
  const tiers = TIERS.map(({floor, roof}) => {
    const centre = project(camera, 0, (floor + roof) / 2, 0.25 * (1 - floor));
    const width = (1 - floor) * fit.scale;
    return {
      core: {cx: centre.x - 0.16 * width, cy: centre.y, r: 0.62 * width},
      lid: line(
        [0, project(camera, 0, roof, 0).y],
        [0, project(camera, 0, roof, 0.52 * (1 - roof) + 0.01).y],
      ),
    };
  });

  return [
    gradient(idOf('body'), line(at(-0.34, 0.55), at(0.3, 0.2)), [
      [0, LIGHT, 0.82],
      [0.55, blend(LIGHT, tint, 0.14), 0.6],
      [1, blend(LIGHT, tint, 0.3), 0.64],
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
    ...tiers.map(({lid}, tier) =>
      gradient(idOf(`surface${tier}`), lid, [
        [0, LIGHT, 0.05],
        [1, LIGHT, 0.6],
      ]),
    ),
    // Light gathers in the middle of a liquid and deepens toward the glass.
    ...bands.map(({key, tier, color}) =>
      gradient(idOf(key), tiers[tier].core, [
        [0, blend(color, LIGHT, 0.2), 1],
        [0.55, color, 1],
        [1, blend(color, SHADE, 0.1), 1],
      ]),
    ),
  ];
}

/**
 * The paint of every shape in a frame, from the back to the front. `shape(name,
 * fill)` draws one of them, so the live and the still pyramid share this.
 */
export function Glass({fit, bands, family, shape}) {
  const {idOf, paint} = usePaintNames();
  const {tint, rim} = glassOf(family);
  const hairline = Math.min(1, fit.scale / 110);
  const eachSide = name => SIDES.map(side => shape(`${name}${side}`));

  return (
    <G strokeLinejoin="round" strokeLinecap="round" strokeWidth={hairline}>
      <Defs>{paintsOf(idOf, fit, bands, tint)}</Defs>
      {BOTTOM_UP.map(tier => (
        <G key={tier}>
          <G fill={paint('body')} stroke={rim} strokeOpacity={0.6}>
            {shape(`body${tier}`)}
          </G>
          <G stroke={LIGHT} strokeOpacity={0.4} strokeWidth={hairline * 0.6}>
            {bands
              .filter(band => band.tier === tier)
              .map(({key}) => shape(key, paint(key)))}
          </G>
          <G fill={paint(`surface${tier}`)}>{shape(`surface${tier}`)}</G>
        </G>
      ))}
      <G fill={tint} fillOpacity={0.14} stroke={rim} strokeOpacity={0.2}>
        {shape('floors')}
      </G>
      <G fill={paint('facet')}>{eachSide('facet')}</G>
      <G fill={paint('shade')}>{eachSide('shade')}</G>
      <G fill={paint('gleam')}>{shape('gleam')}</G>
      <G fill="none" stroke={LIGHT} strokeOpacity={0.9}>
        {shape('edges')}
      </G>
    </G>
  );
}
