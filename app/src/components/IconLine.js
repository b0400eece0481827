import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {space} from '../theme';

/** One fact of a short list. */
export function IconLine({icon, color = 'teal', text}) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color={color} />
      <Text color="prose" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.sm},
  text: {flex: 1},
});
