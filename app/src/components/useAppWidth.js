import {useWindowDimensions} from 'react-native';
import {MAX_APP_WIDTH} from '../theme';

/** The width of a screen, known at the first render. */
export const useAppWidth = () =>
  Math.min(useWindowDimensions().width, MAX_APP_WIDTH);
