import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {colors, fonts, sizes, space} from '../../theme';
import {IconButton} from '../Button';
import {Icon} from '../Icon';
import {directionOf, Text} from '../Text';
import {boxStyles, FieldFrame} from './FieldFrame';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false};

// Each kind sets its keypad and autofill; all of them run left to right in Arabic too.
const KINDS = {
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  email: {...VERBATIM, inputMode: 'email', autoComplete: 'email'},
  number: {inputMode: 'numeric'},
  code: {...VERBATIM, autoCapitalize: 'characters'},
  password: {...VERBATIM, autoComplete: 'current-password'},
};

/** `countTo` shows a character count and never cuts what was pasted. */
export function TextField({
  label,
  hideLabel,
  optional,
  error,
  hint,
  kind,
  icon,
  trailing,
  countTo,
  value,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const {t, language, isRtl, direction} = useLocale();
  const typedDirection = value ? directionOf(value) : direction;
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      {...{optional, error, hint, style}}>
      <View
        style={[
          boxStyles.box,
          error && boxStyles.refused,
          focused && (error ? boxStyles.focusedRefused : boxStyles.focused),
        ]}>
        {icon ? <Icon name={icon} size={20} color="muted" /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          placeholderTextColor={colors.hint}
          maxFontSizeMultiplier={2}
          secureTextEntry={kind === 'password' ? !revealed : false}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            {fontFamily: fonts[language].regular},
            isRtl && styles.arabic,
            styles[kind ? 'ltr' : typedDirection],
            input.multiline && styles.multiline,
          ]}
          {...KINDS[kind]}
          {...input}
        />
        {countTo ? (
          <Text
            variant="caption"
            color={[...value].length > countTo ? 'burgundy' : 'muted'}
            style={input.multiline ? styles.cornerCount : undefined}>
            {t('common.counter', {length: [...value].length, max: countTo})}
          </Text>
        ) : null}
        {kind === 'password' ? (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            size={20}
            color="muted"
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Unlike Text, an input takes its alignment literally on every platform.
  arabic: {textAlign: 'right'},
  ltr: {writingDirection: 'ltr'},
  rtl: {writingDirection: 'rtl'},
  multiline: {minHeight: 120, marginBottom: space.lg, textAlignVertical: 'top'},
  cornerCount: {position: 'absolute', bottom: space.xs, end: space.md},
  reveal: {marginEnd: -space.md},
});
