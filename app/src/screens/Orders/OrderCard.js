import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {lineName, LinePicture} from '../../components/orders/LineSummary';
import {StatusPill} from '../../components/orders/StatusPill';
import {Card} from '../../components/Section';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';

export function OrderCard({order, onPress}) {
  const locale = useLocale();
  const {t, date, money, isolate} = locale;
  const comma = t('common.list.comma');
  const title = t('orders.number', {number: order.number});
  const status = t(`common.status.${order.status}`);
  const names = order.items.map(line => isolate(lineName(line, locale)));
  const when = date(order.createdAt);
  return (
    <Touchable
      label={[title, status, ...names, when, money(order.total)].join(comma)}
      onPress={onPress}>
      <Card>
        <View style={styles.row}>
          <Text variant="heading" style={styles.fill}>
            {title}
          </Text>
          <StatusPill status={order.status} />
        </View>
        <View style={styles.row}>
          <LinePicture line={order.items[0]} size={56} />
          <View style={styles.fill}>
            <Text color="prose" numberOfLines={2}>
              {names.join(comma)}
            </Text>
            <View style={styles.facts}>
              <Text variant="small" color="muted">
                {order.subscriptionId
                  ? t('orders.subscriptionOn', {date: when})
                  : when}
              </Text>
              <Text variant="label" weight="bold">
                {money(order.total)}
              </Text>
            </View>
          </View>
          <Icon
            name="chevron-forward"
            color="fieldBorder"
            style={styles.chevron}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  fill: {flex: 1},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  chevron: {marginHorizontal: -space.sm},
});
