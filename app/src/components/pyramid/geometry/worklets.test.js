import {frameOf} from './frame';
import {contentsBetween, needsPouring, streamPath} from './pour';

// Jest and the web run worklets as plain functions, so only this shows what a phone would hit.
function strangersTo(value, path) {
  if (typeof value === 'function' && !value.__workletHash) {
    return [`${path} is not a worklet`];
  }
  if (value === undefined) {
    return [`${path} was captured before it was defined`];
  }
  const held = typeof value === 'function' ? value.__closure : value;
  return typeof held === 'object'
    ? Object.entries(held).flatMap(([key, each]) =>
        strangersTo(each, `${path}/${each?.name ?? key}`),
      )
    : [];
}

test('everything that a frame calls can run on the UI thread', () => {
  const entries = {frameOf, contentsBetween, needsPouring, streamPath};
  expect(Object.keys(frameOf.__closure).length).toBeGreaterThan(5);
  expect(strangersTo(entries, '')).toEqual([]);
});
