import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, sizes, space} from '../../theme';
import {Text} from '../Text';

/** The label above a control and the error or hint below it. */
export function FieldFrame({label, optional, error, hint, style, children}) {
  const {t} = useLocale();
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="label" weight="bold">
          {optional ? t('common.optional', {label}) : label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View role="alert" aria-live="polite">
          <Text color="burgundy">{error}</Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 6}});

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  focusedRefused: {boxShadow: `inset 0 0 0 1px ${colors.burgundy}`},
  focused: {
    borderColor: colors.teal,
    boxShadow: `inset 0 0 0 1px ${colors.teal}`,
  },
  refused: {borderColor: colors.burgundy},
});
