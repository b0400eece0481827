import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {byDepth, contentsOf} from './bands';
import {contentsBetween, needsPouring} from './geometry/pour';

const POUR_MS = 750;

/** The bands to draw: those given, and those taken out that are still draining. */
function useDrawnBands(bands) {
  const [{given, draining}, setKept] = useState({given: bands, draining: []});
  if (given !== bands) {
    setKept({
      given: bands,
      draining: [...draining, ...given]
        .filter(old => !bands.some(band => band.key === old.key))
        .map(band => ({...band, amount: 0})),
    });
  }
  const drawn = useMemo(
    () => [...given, ...draining].sort(byDepth),
    [given, draining],
  );
  const forgetDrained = useCallback(
    () => setKept(kept => ({...kept, draining: []})),
    [],
  );
  return {drawn, forgetDrained};
}

/**
 * Animates the pyramid's contents toward `bands`. One clock drives the whole
 * change, and a new change starts from wherever the last one had reached.
 */
export function usePour(bands, rows, activeLayer) {
  const {drawn, forgetDrained} = useDrawnBands(bands);
  const target = useMemo(
    () => contentsOf(drawn, rows, activeLayer),
    [drawn, rows, activeLayer],
  );
  const change = useSharedValue({from: target, to: target});
  const progress = useSharedValue(1);
  const contents = useDerivedValue(() =>
    contentsBetween(change.value.from, change.value.to, progress.value),
  );

  useEffect(() => {
    const isDraining = target.bands.some(band => band.amount === 0);
    const timing = {duration: POUR_MS, easing: Easing.linear};
    scheduleOnUI(() => {
      'worklet';
      const {from, to} = change.get();
      if (!needsPouring(to, target)) {
        change.set({from, to: target});
        return;
      }
      change.set({from: contentsBetween(from, to, progress.get()), to: target});
      progress.set(0);
      progress.set(
        withTiming(1, timing, finished => {
          if (finished && isDraining) {
            scheduleOnRN(forgetDrained);
          }
        }),
      );
    });
  }, [target, change, progress, forgetDrained]);

  return {drawn, contents};
}
