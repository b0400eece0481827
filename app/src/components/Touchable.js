import {Pressable, StyleSheet} from 'react-native';
import {sizes} from '../theme';

/** The base of every control: a role, a name, a thumb-sized target and a pressed look. */
export function Touchable({
  role = 'button',
  label,
  style,
  pressedStyle = styles.pressed,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({pressed}) => [styles.target, style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.target, minWidth: sizes.target},
  pressed: {opacity: 0.6},
});
