import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../theme';
import {Text} from './Text';

export function Section({title, action, style, children}) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.head}>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

export function Card({tinted, style, ...props}) {
  return (
    <View style={[styles.card, tinted && styles.tinted, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  section: {gap: space.md},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  title: {flex: 1},
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.skeleton,
    borderRadius: radii.control,
  },
  tinted: {borderColor: colors.tealPanel, backgroundColor: colors.tealPanel},
});
