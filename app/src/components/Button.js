import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, sizes, space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const KINDS = {
  main: {fill: 'action', ink: 'ink', weight: 'bold'},
  submit: {fill: 'teal', ink: 'onDark', weight: 'bold'},
  outline: {fill: 'page', edge: 'ink', ink: 'ink', weight: 'medium'},
  danger: {fill: 'page', edge: 'burgundy', ink: 'burgundy', weight: 'medium'},
};
const UNAVAILABLE = {fill: 'border', ink: 'secondary', weight: 'bold'};

export function Button({
  title,
  label = title,
  kind = 'main',
  icon,
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const look = disabled ? UNAVAILABLE : KINDS[kind];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        {
          backgroundColor: colors[look.fill],
          borderColor: colors[look.edge ?? 'clear'],
        },
        style,
      ]}
      pressedStyle={kind === 'main' ? styles.mainPressed : undefined}
      {...props}>
      {busy ? <ActivityIndicator aria-hidden color={colors[look.ink]} /> : null}
      {icon && !busy ? <Icon name={icon} size={20} color={look.ink} /> : null}
      <Text
        variant="large"
        weight={look.weight}
        color={look.ink}
        center
        style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

export function LinkButton({
  title,
  label = title,
  icon,
  color = 'teal',
  style,
  ...props
}) {
  const ink = props.disabled ? 'hint' : color;
  return (
    <Touchable label={label} style={[styles.link, style]} {...props}>
      {icon ? <Icon name={icon} size={20} color={ink} /> : null}
      <Text variant="label" color={ink} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

export function IconButton({icon, color = 'ink', size, style, ...props}) {
  return (
    <Touchable style={[styles.icon, style]} {...props}>
      <Icon name={icon} size={size} color={props.disabled ? 'border' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  mainPressed: {
    backgroundColor: colors.actionPressed,
    transform: [{scale: 0.98}],
  },
  title: {flexShrink: 1},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
  },
  icon: {alignItems: 'center', justifyContent: 'center'},
});
