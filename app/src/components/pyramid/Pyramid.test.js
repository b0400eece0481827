import {STARTER_NOTES} from '@fragrance-shop/rules';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {Path, Polygon, Text as SvgText} from 'react-native-svg';
import {renderIn} from '../../testing/renderIn';
import {Pyramid} from './Pyramid';
import * as words from './describe';
import {UnfoldingPyramid} from './UnfoldingPyramid';

const notes = (...ids) =>
  ids.map(id => STARTER_NOTES.find(note => note.id === id));
const LAYERS = {
  top: notes('saffron', 'bergamot'),
  heart: notes('jasmine'),
  base: notes('oud'),
};
const LONG_ENOUGH_MS = 6000;

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const band = key =>
  screen
    .UNSAFE_getAllByType(Path)
    .find(path => path.props.testID === `band-${key}`);
const drawn = key => band(key).props.jestAnimatedProps.value;

function drag(dp, velocityX = 0) {
  const moves = [0, 0.5, 1].map(share => ({
    translationX: dp * share,
    velocityX,
  }));
  fireGestureHandler(getByGestureTestId('pyramid-pan'), [
    moves[0],
    ...moves,
    moves[2],
  ]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a screen reader gets the notes as text', () => {
  renderIn('en', <Pyramid layers={{...LAYERS, base: []}} />);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Scent pyramid. Top notes: Saffron and Bergamot. Heart notes: Jasmine. No base notes yet.',
  );
});

test('Arabic labels are native text, and nothing is drawn with a Polygon', () => {
  renderIn('ar', <Pyramid layers={LAYERS} />);
  expect(screen.getByText('ياسمين').type).toBe('Text');
  expect(screen.UNSAFE_queryAllByType(SvgText)).toEqual([]);
  expect(screen.UNSAFE_queryAllByType(Polygon)).toEqual([]);
});

test('a drag of 100 dp moves the faces with no React render', async () => {
  const onRender = jest.fn();
  renderIn(
    'en',
    <Profiler id="pyramid" onRender={onRender}>
      <Pyramid layers={LAYERS} />
    </Profiler>,
  );
  await wait(100);
  const before = drawn('base:oud').d;
  onRender.mockClear();
  drag(100, 900);
  await wait(LONG_ENOUGH_MS);
  expect(drawn('base:oud').d).not.toBe(before);
  expect(onRender).not.toHaveBeenCalled();
});

test('it coasts after a flick, then does no more work', async () => {
  renderIn('en', <Pyramid layers={LAYERS} />);
  await wait(100);
  drag(40, 900);
  const atRelease = drawn('base:oud').d;
  await wait(LONG_ENOUGH_MS);
  expect(drawn('base:oud').d).not.toBe(atRelease);
  expect(jest.getTimerCount()).toBe(0);
});

test('a tap on a band reports its note and its layer', async () => {
  const handlers = {onNotePress: jest.fn(), onLayerPress: jest.fn()};
  renderIn('en', <Pyramid layers={LAYERS} {...handlers} />);
  await wait(100);
  const [x, y] = drawn('base:oud')
    .d.match(/[\d.]+/g)
    .map(Number);
  const inside = {x: x + 50, y: y - 15};
  fireGestureHandler(getByGestureTestId('pyramid-tap'), [inside, inside]);
  await wait(0);
  expect(handlers.onNotePress.mock.calls).toEqual([[LAYERS.base[0]]]);
  expect(handlers.onLayerPress.mock.calls).toEqual([['base']]);
});

test('going off screen stops it at once', async () => {
  renderIn('en', <Pyramid layers={LAYERS} isFinished />);
  await wait(500);
  screen.rerender(<Pyramid layers={LAYERS} isFinished paused />);
  await wait(100);
  const stopped = drawn('base:oud').d;
  await wait(1000);
  expect(drawn('base:oud').d).toBe(stopped);
});

test('a finished scent takes one whole turn', async () => {
  renderIn('en', <Pyramid layers={LAYERS} />);
  await wait(100);
  const atRest = drawn('base:oud').d;
  screen.rerender(<Pyramid layers={LAYERS} isFinished />);
  await wait(1500);
  expect(drawn('base:oud').d).not.toBe(atRest);
  await wait(LONG_ENOUGH_MS);
  expect(drawn('base:oud').d).toBe(atRest);
});

test('a removed note drains away, and quick changes end where they began', async () => {
  renderIn('en', <Pyramid layers={LAYERS} />);
  await wait(100);
  const atRest = drawn('base:oud').d;
  for (const base of [notes('oud', 'musk'), notes('musk'), [], notes('oud')]) {
    screen.rerender(<Pyramid layers={{...LAYERS, base}} />);
    await wait(120);
  }
  expect(band('base:musk')).toBeDefined();
  await wait(LONG_ENOUGH_MS);
  expect(band('base:musk')).toBeUndefined();
  expect(drawn('base:oud').d).toBe(atRest);
});

test('the slider hands over from the top to the base without rendering the pyramid', async () => {
  renderIn('en', <UnfoldingPyramid layers={LAYERS} hours={9} />);
  await wait(100);
  expect(
    screen.getByText('At first spray: mostly saffron and bergamot.'),
  ).toBeTruthy();
  expect(drawn('top:saffron').opacity).toBeGreaterThan(
    drawn('base:oud').opacity,
  );

  const pyramidRenders = jest.spyOn(words, 'describeLayers');
  for (let nudge = 0; nudge < 10; nudge += 1) {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });
  }
  await wait(100);
  expect(screen.getByText('After 9 hours: mostly oud.')).toBeTruthy();
  expect(drawn('top:saffron').opacity).toBeLessThan(drawn('base:oud').opacity);
  expect(pyramidRenders).not.toHaveBeenCalled();
});
