import fc from 'fast-check';
import {fitInto} from '../stage';
import {REST_POSE, cameraFor, sideNormal} from './camera';
import {frameOf} from './frame';
import {shadeOf} from './light';
import {between, contains} from './polygons';
import {contentsBetween, streamPath} from './pour';
import {solidOf, stackBands} from './solid';

const BOX = {width: 240, height: 246};
const FIT = {...fitInto(BOX.width, BOX.height), labelsX: BOX.width};

const holds = (...args) =>
  fc.assert(fc.property(...args), {seed: 7, numRuns: 120});
const within = (min, max) =>
  fc.integer({min: 0, max: 9973}).map(n => min + ((max - min) * n) / 9973);

const poses = fc.record({
  angle: within(-40, 40),
  pitch: within(-1, 1),
  lean: within(-1, 1),
});
const contentsFrom = sizesByTier => ({
  bands: sizesByTier.flatMap((sizes, tier) =>
    sizes.map((size, at) => ({key: `${tier}:${at}`, tier, size, amount: 1})),
  ),
  rows: [],
  ripples: [0, 0, 0],
  activeTier: -1,
});
const tiersOf = minLength => {
  const sizes = fc.array(within(1, 7), {minLength, maxLength: 24});
  return fc.tuple(sizes, sizes, sizes).map(contentsFrom);
};

const areaOf = polygon =>
  polygon.reduce((sum, from, at) => {
    const to = polygon[(at + 1) % polygon.length];
    return sum + (to.x * from.y - from.x * to.y) / 2;
  }, 0);
const numbersIn = path => (path.match(/[^MLZ ]+/g) ?? []).map(Number);

describe('at every angle and tilt', () => {
  test('nothing leaves the frame', () => {
    holds(poses, tiersOf(0), (pose, contents) => {
      const {paths} = frameOf(pose, FIT, contents);
      const numbers = numbersIn(Object.values(paths).join(''));
      const outside = numbers.filter(
        (value, at) =>
          !(value >= 0 && value <= (at % 2 ? BOX.height : BOX.width)),
      );
      expect(outside).toEqual([]);
    });
  });

  test('every band shows, facing the viewer', () => {
    holds(poses, tiersOf(1), (pose, contents) => {
      const bands = solidOf(pose, FIT, contents).tiers.flatMap(t => t.bands);
      expect(bands).toHaveLength(contents.bands.length);
      expect(bands.filter(band => !(areaOf(band.polygon) > 0))).toEqual([]);
    });
  });

  test('the bands of a tier cover its liquid with no gap and no overlap', () => {
    const whole = contentsFrom([[1], [1], [1]]);
    const liquidArea = ({bands}) =>
      bands.reduce((sum, band) => sum + areaOf(band.polygon), 0);
    holds(poses, tiersOf(1), (pose, contents) => {
      const expected = solidOf(pose, FIT, whole).tiers.map(liquidArea);
      solidOf(pose, FIT, contents).tiers.forEach((tier, at) => {
        expect(liquidArea(tier)).toBeCloseTo(expected[at], 5);
      });
    });
  });

  test('a side is drawn exactly when it faces the viewer', () => {
    holds(poses, tiersOf(1), (pose, contents) => {
      const {tiers, glassCorners} = solidOf(pose, FIT, contents);
      const {lower, upper} = tiers[2];
      const facing = [0, 1, 2, 3].filter(side => {
        const next = (side + 1) % 4;
        return areaOf([lower[side], lower[next], upper[next], upper[side]]) > 0;
      });
      expect(glassCorners.slice(0, -1).sort()).toEqual(facing);
    });
  });

  test('the liquid stays inside its glass', () => {
    holds(poses, tiersOf(1), (pose, contents) => {
      solidOf(pose, FIT, contents).tiers.forEach(({bands, outline}) => {
        const points = bands.flatMap(band => band.polygon);
        expect(points.filter(point => !contains(outline, point))).toEqual([]);
      });
    });
  });

  test('a leader line never jumps as the pyramid turns', () => {
    const rows = [{key: '2:0', tier: 2, y: 200}];
    const contents = {...contentsFrom([[3], [3], [3]]), rows};
    holds(poses, pose => {
      const [before, after] = [pose.angle, pose.angle + 0.005].map(angle =>
        numbersIn(frameOf({...pose, angle}, FIT, contents).paths.leaders),
      );
      const step = Math.hypot(after[0] - before[0], after[1] - before[1]);
      expect(step).toBeLessThan(4);
    });
  });
});

test('the nearer side moves to the right as the angle grows', () => {
  const frontX = angle => {
    const {lower} = solidOf({...REST_POSE, angle}, FIT, contentsFrom([]))
      .tiers[2];
    return between(lower[3], lower[0], 0.5).x;
  };
  expect(frontX(0.9)).toBeGreaterThan(frontX(0.7));
});

test('a side darkens as it turns away from the lamp', () => {
  const shades = [-1.4, -0.7, 0, 0.7].map(angle =>
    shadeOf(sideNormal(cameraFor({...REST_POSE, angle}, FIT), 0)),
  );
  expect(shades).toEqual([...shades].sort((a, b) => a - b));
  expect(shades.at(-1) - shades[0]).toBeGreaterThan(0.8);
});

test('a band is as thick as its share of the tier', () => {
  const {bands} = contentsFrom([[1, 3]]);
  expect(stackBands(bands, 0)).toEqual([
    {key: '0:1', from: 0, to: 0.75},
    {key: '0:0', from: 0.75, to: 1},
  ]);
});

describe('pouring', () => {
  const FULL = contentsFrom([[3, 4, 5], [3, 7], [6]]);
  const choices = fc
    .array(fc.boolean(), {minLength: 6, maxLength: 6})
    .map(isIn => ({
      ...FULL,
      bands: FULL.bands.map((band, at) => ({
        ...band,
        amount: Number(isIn[at]),
      })),
    }));
  const amountsOf = ({bands}) => bands.map(band => band.amount);

  test('changes that interrupt each other never jump, and end on the last choice', () => {
    const changes = fc.array(fc.tuple(choices, within(0, 1)), {minLength: 1});
    holds(changes, taps => {
      let shown = FULL;
      taps.forEach(([choice, progress]) => {
        const start = contentsBetween(shown, choice, 0);
        expect(amountsOf(start)).toEqual(amountsOf(shown));
        shown = contentsBetween(shown, choice, progress);
      });
      const [last] = taps.at(-1);
      expect(amountsOf(contentsBetween(shown, last, 1))).toEqual(
        amountsOf(last),
      );
    });
  });

  test('a stream falls only while a band fills', () => {
    const empty = contentsFrom([]);
    const streamAt = (from, to, progress) =>
      streamPath(contentsBetween(from, to, progress), '2:0', FIT);
    const drained = {
      ...FULL,
      bands: FULL.bands.map(band => ({...band, amount: 0})),
    };
    expect(streamAt(empty, FULL, 0.3)).toMatch(/^M/);
    expect(streamAt(empty, FULL, 1)).toBe('');
    expect(streamAt(FULL, drained, 0.3)).toBe('');
  });
});
