import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

export function EmptyState({icon, title, text, actionTitle, onAction}) {
  return (
    <View style={styles.state}>
      <View style={styles.halo}>
        <Icon name={icon} size={32} color="teal" />
      </View>
      <Text role="heading" aria-level={2} variant="title" center>
        {title}
      </Text>
      {text ? (
        <Text color="secondary" center>
          {text}
        </Text>
      ) : null}
      {onAction ? (
        <Button
          kind="outline"
          title={actionTitle}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  halo: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.tealPanel,
  },
  action: {marginTop: space.md, minWidth: 180},
});
