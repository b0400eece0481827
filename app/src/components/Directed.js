import {Platform, StyleSheet, View} from 'react-native';
import {useLocale} from '../i18n/useLocale';
import {MAX_APP_WIDTH} from '../theme';

/** The props that make a View lay out `ltr` or `rtl`, whatever the phone started with. */
export const directionProps = (direction, style) =>
  Platform.OS === 'web'
    ? {dir: direction, style}
    : {style: [style, {direction}]};

/** The root of the app and of each modal: one centred column in the language's direction. */
export function Directed({children}) {
  const {direction} = useLocale();
  return <View {...directionProps(direction, styles.column)}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
});
