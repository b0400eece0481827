import {StyleSheet, View} from 'react-native';
import {colors, space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  switch: ['toggle-switch-off-outline', 'toggle-switch'],
};

/** A full-width line of a list: a link onward or, by `role`, a radio, checkbox or switch. */
export function Row({
  title,
  subtitle,
  detail,
  label = [title, subtitle, detail].filter(Boolean).join(', '),
  icon,
  leading,
  color = 'ink',
  role = 'button',
  checked,
  style,
  ...props
}) {
  const marks = MARKS[role];
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={checked}
      style={[styles.row, style]}
      {...props}>
      {icon ? (
        <Icon name={icon} color={color === 'ink' ? 'teal' : color} />
      ) : (
        leading
      )}
      <View style={styles.words}>
        <Text variant="large" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {detail ? <Text color="muted">{detail}</Text> : null}
      <Icon
        name={marks ? marks[checked ? 1 : 0] : 'chevron-forward'}
        size={role === 'switch' ? 40 : 24}
        color={checked ? 'teal' : 'fieldBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  words: {flex: 1},
});
