import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, LinkButton} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Loaded} from '../../components/Loaded';
import {StatusPill} from '../../components/orders/StatusPill';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {OrderContents} from '../../features/orders/OrderContents';
import {useLocale} from '../../i18n/useLocale';
import {getOrder} from '../../queries/orders';
import {useRead} from '../../queries/useRead';
import {openTab} from '../../services/navigator';
import {requestPermission} from '../../services/notificationPermission';
import {
  preferencesChanged,
  selectShouldAskForNotices,
} from '../../store/preferences';
import {colors, space} from '../../theme';

/** Asked once, when there is first an order to hear about. */
function usePermissionRequest() {
  const dispatch = useDispatch();
  const shouldAsk = useSelector(selectShouldAskForNotices);
  useEffect(() => {
    if (shouldAsk) {
      dispatch(preferencesChanged({askedForNotices: true}));
      requestPermission();
    }
  }, [dispatch, shouldAsk]);
}

function Confirmation({order, onTrack}) {
  const {t} = useLocale();
  usePermissionRequest();
  return (
    <Screen
      footer={
        <Button title={t('orders.confirmation.track')} onPress={onTrack} />
      }>
      <View style={styles.band}>
        <Icon name="check-circle" size={56} color="teal" />
        <Text role="heading" aria-level={2} variant="display" center>
          {t('orders.confirmation.title')}
        </Text>
        <View style={styles.order}>
          <Text variant="large" color="secondary">
            {t('orders.number', {number: order.number})}
          </Text>
          <StatusPill status={order.status} />
        </View>
      </View>
      <OrderContents order={order} />
      <LinkButton
        title={t('orders.confirmation.keepShopping')}
        onPress={() => openTab('Catalogue')}
        style={styles.keepShopping}
      />
    </Screen>
  );
}

export function OrderConfirmationScreen({route, navigation}) {
  const {id} = route.params;
  return (
    <Loaded read={useRead(getOrder, id)}>
      {order => (
        <Confirmation
          order={order}
          onTrack={() => navigation.replace('OrderDetail', {id})}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    gap: space.sm,
    marginTop: -space.gutter,
    marginHorizontal: -space.gutter,
    padding: space.xl,
    backgroundColor: colors.band,
  },
  order: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  keepShopping: {alignSelf: 'center'},
});
