import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {OrderTimeline} from '../../components/orders/OrderTimeline';
import {StatusPill} from '../../components/orders/StatusPill';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {OrderContents} from '../../features/orders/OrderContents';
import {useSupport} from '../../features/support/useSupport';
import {useLocale} from '../../i18n/useLocale';
import {getOrder} from '../../queries/orders';
import {useRead} from '../../queries/useRead';
import {space} from '../../theme';
import {CancelOrder} from './CancelOrder';

function OrderDetail({order, refreshControl}) {
  const {t} = useLocale();
  const openSupport = useSupport();
  const {number} = order;
  return (
    <Screen refreshControl={refreshControl}>
      <View style={styles.head}>
        <Text
          role="heading"
          aria-level={2}
          variant="display"
          style={styles.title}>
          {t('orders.number', {number})}
        </Text>
        <View>
          <StatusPill status={order.status} />
        </View>
      </View>
      <OrderTimeline history={order.history} />
      <OrderContents order={order} />
      <View style={styles.actions}>
        <Button
          kind="outline"
          icon="whatsapp"
          title={t('orders.support')}
          onPress={() => openSupport(t('orders.supportMessage', {number}))}
        />
        <CancelOrder order={order} />
      </View>
    </Screen>
  );
}

export function OrderDetailScreen({route, navigation}) {
  const {t} = useLocale();
  const read = useRead(getOrder, route.params.id);
  const refreshControl = usePullToRefresh(read);
  return read.error?.code === 'not_found' ? (
    <EmptyState
      icon="package-variant"
      title={t('orders.missing.title')}
      text={t('orders.missing.text')}
      actionTitle={t('orders.missing.action')}
      onAction={() => navigation.popTo('Orders')}
    />
  ) : (
    <Loaded read={read}>
      {order => <OrderDetail order={order} refreshControl={refreshControl} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  title: {flex: 1},
  actions: {gap: space.md},
});
