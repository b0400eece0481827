import {useEffect} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  Easing,
  cancelAnimation,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withDecay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {REST_POSE} from './geometry/camera';
import {clamp} from './geometry/polygons';

const RADIANS_PER_DP = 1 / 90;
const FULL_TURN_DP = (2 * Math.PI) / RADIANS_PER_DP;
const SIDEWAYS_DP = 6;
const SCROLLING_DP = 10;
const FULL_TILT_DP = 130;
const FASTEST_DP_PER_S = 1800;
const COASTING = 0.9988;
const UPRIGHT = {pitch: 0, lean: 0};
const SPRING = {mass: 1, stiffness: 90, damping: 8, energyThreshold: 1e-4};
const SLOW_TURN = {duration: 3600, easing: Easing.inOut(Easing.sin)};

/**
 * The pyramid's pose and the gesture that moves it, all on the UI thread. It
 * takes one slow turn when `isFinished` comes true. Reanimated itself skips
 * the coasting and that turn for someone who asked for less motion.
 */
export function useTurn({paused, isFinished, onTap}) {
  const isCalm = useReducedMotion();
  // In dp rather than radians, since a decay stops below one unit a second.
  const travel = useSharedValue(0);
  const tilt = useSharedValue(UPRIGHT);
  const pose = useDerivedValue(() => ({
    angle: REST_POSE.angle + travel.value * RADIANS_PER_DP,
    pitch: tilt.value.pitch,
    lean: tilt.value.lean,
  }));

  useEffect(() => {
    if (isFinished) {
      travel.set(withTiming(travel.get() + FULL_TURN_DP, SLOW_TURN));
    }
  }, [isFinished, travel]);

  useEffect(() => {
    if (paused) {
      cancelAnimation(travel);
      tilt.set(UPRIGHT);
    }
  }, [paused, tilt, travel]);

  const pan = usePanGesture({
    testID: 'pyramid-pan',
    activeOffsetX: [-SIDEWAYS_DP, SIDEWAYS_DP],
    failOffsetY: [-SCROLLING_DP, SCROLLING_DP],
    onUpdate: ({changeX, translationX, translationY}) => {
      'worklet';
      travel.set(travel.get() + changeX);
      if (!isCalm) {
        tilt.set({
          pitch: Math.tanh(translationY / FULL_TILT_DP),
          lean: Math.tanh(translationX / FULL_TILT_DP),
        });
      }
    },
    onDeactivate: ({velocityX}) => {
      'worklet';
      const velocity = clamp(velocityX, -FASTEST_DP_PER_S, FASTEST_DP_PER_S);
      travel.set(withDecay({velocity, deceleration: COASTING}));
      tilt.set(withSpring({pitch: 0, lean: 0}, SPRING));
    },
  });

  const tap = useTapGesture({
    testID: 'pyramid-tap',
    maxDistance: SCROLLING_DP,
    onActivate: ({x, y}) => {
      'worklet';
      scheduleOnRN(onTap, {x, y}, pose.value);
    },
  });

  return {pose, gesture: useCompetingGestures(pan, tap)};
}
