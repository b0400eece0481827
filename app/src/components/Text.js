import {Text as NativeText, Platform, StyleSheet} from 'react-native';
import {useLocale} from '../i18n/useLocale';
import {colors, fonts, MIN_ARABIC_LEADING, textVariants} from '../theme';

const ARABIC_FIRST = /^\P{L}*[\u0600-\u06FF]/u;

/** The direction that someone's own words run in, by their first letter. */
export const directionOf = text => (ARABIC_FIRST.test(text) ? 'rtl' : 'ltr');

// The phones swap "left" for the start edge in a right-to-left layout; a browser does not.
const startEdge = language =>
  Platform.OS === 'web' && language === 'ar' ? 'right' : 'left';

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

const variantStyles = mapValues(fonts, (family, language) =>
  StyleSheet.create(
    mapValues(textVariants, ({size, line, weight, capitals}) => ({
      fontFamily: family[weight],
      fontSize: size,
      lineHeight:
        language === 'ar'
          ? Math.max(line, Math.ceil(size * MIN_ARABIC_LEADING))
          : line,
      textAlign: startEdge(language),
      textTransform: capitals ? 'uppercase' : 'none',
    })),
  ),
);
const weightStyles = mapValues(fonts, family =>
  StyleSheet.create(mapValues(family, fontFamily => ({fontFamily}))),
);
const colorStyles = StyleSheet.create(mapValues(colors, color => ({color})));
const directionStyles = StyleSheet.create({
  ltr: {writingDirection: 'ltr'},
  rtl: {writingDirection: 'rtl'},
});
const centred = StyleSheet.create({text: {textAlign: 'center'}}).text;

/** `ownWords` marks a name, review or description, which may not be in the app's language. */
export function Text({
  variant = 'body',
  color = 'ink',
  weight,
  center,
  ownWords,
  style,
  children,
  ...props
}) {
  const {language, direction} = useLocale();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        variantStyles[language][variant],
        weightStyles[language][weight],
        colorStyles[color],
        directionStyles[ownWords ? directionOf(children) : direction],
        center && centred,
        style,
      ]}
      {...props}>
      {children}
    </NativeText>
  );
}

/** A run inside a Text that changes only its weight or colour. */
export function Span({weight, color, style, ...props}) {
  const {language} = useLocale();
  return (
    <NativeText
      style={[weightStyles[language][weight], colorStyles[color], style]}
      {...props}
    />
  );
}
