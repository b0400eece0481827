import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';
import {Icon} from '../Icon';
import {Card} from '../Section';
import {Text} from '../Text';

export function CashOnDelivery({text}) {
  const {t} = useLocale();
  return (
    <Card tinted style={styles.card}>
      <Icon name="cash" color="teal" />
      <View style={styles.words}>
        <Text variant="label" weight="bold">
          {t('orders.cashOnDelivery')}
        </Text>
        {text ? <Text color="secondary">{text}</Text> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
});
