import Animated from 'react-native-reanimated';

// react-native-svg's web Path rewrites all of its attributes twice for each change.
function BarePath({ref, d, opacity, fill, testID}) {
  return <path {...{ref, d, opacity, fill}} data-testid={testID} />;
}

export const AnimatedPath = Animated.createAnimatedComponent(BarePath);
