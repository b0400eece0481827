import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

const TONES = {
  info: {fill: 'tealPanel', ink: 'teal', icon: 'information-outline'},
  warning: {fill: 'actionWash', ink: 'ink', icon: 'alert-outline'},
  error: {fill: 'burgundyWash', ink: 'burgundy', icon: 'alert-circle-outline'},
};

export function Notice({text, tone = 'info', icon, children}) {
  const look = TONES[tone];
  return (
    <View style={[styles.notice, {backgroundColor: colors[look.fill]}]}>
      <Icon name={icon ?? look.icon} size={20} color={look.ink} />
      <View
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.words}>
        <Text color={tone === 'error' ? 'burgundy' : 'prose'}>{text}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.control,
  },
  words: {flex: 1},
});
