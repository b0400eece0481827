import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {choiceStyles} from './choiceStyles';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** With `selected` it is a checkbox (or a radio, by `role`); without, a button. */
export function Chip({
  title,
  label = title,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  leading,
  trailingIcon,
  ...props
}) {
  const ink = selected ? 'teal' : 'ink';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[choiceStyles.frame, styles.chip, selected && choiceStyles.chosen]}
      {...props}>
      {leading}
      <Text color={ink} style={styles.title}>
        {title}
      </Text>
      {trailingIcon ? <Icon name={trailingIcon} size={16} color={ink} /> : null}
    </Touchable>
  );
}

export function ChipRow({style, ...props}) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  title: {flexShrink: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
