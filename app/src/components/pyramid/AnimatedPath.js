import Animated from 'react-native-reanimated';
import {Path} from 'react-native-svg';

// Only a Path's `d` and opacity animate on both phones and on the web.
export const AnimatedPath = Animated.createAnimatedComponent(Path);
