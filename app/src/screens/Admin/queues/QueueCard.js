import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {space} from '../../../theme';

export function QueueCard({title, aside, children}) {
  return (
    <Card>
      <View style={styles.head}>
        <Text variant="heading" ownWords style={styles.title}>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {aside}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'baseline', gap: space.sm},
  title: {flex: 1},
});
