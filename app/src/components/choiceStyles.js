import {StyleSheet} from 'react-native';
import {colors, radii} from '../theme';

/** The frame shared by chips and tiles. The chosen ring is drawn inside it, so nothing shifts. */
export const choiceStyles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  chosen: {
    borderColor: colors.teal,
    backgroundColor: colors.tealWash,
    boxShadow: `inset 0 0 0 1px ${colors.teal}`,
  },
});
