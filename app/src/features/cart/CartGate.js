import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {Spinner} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {createOrder} from '../../queries/orders';
import {openTab} from '../../services/navigator';
import {selectUser} from '../../store/account';
import {selectCartLines} from '../../store/cart';
import {selectPendingOrder} from '../../store/checkout';
import {space} from '../../theme';
import {ATTEMPT} from './submitOrder';
import {useSendOrder} from './useSendOrder';

function PendingOrder({total}) {
  const {t, money} = useLocale();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const send = useSendOrder();
  const [, {isError}] = createOrder.useMutation(ATTEMPT);
  if (user && !isError) {
    return (
      <View style={styles.sending}>
        <Spinner />
        <Text role="status" variant="large" center>
          {t('checkout.pending.sending')}
        </Text>
      </View>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="timer-sand"
        title={t('checkout.pending.title')}
        text={t('checkout.pending.text', {total: money(total)})}
        actionTitle={t(user ? 'common.retry' : 'checkout.pending.signIn')}
        onAction={user ? send : () => navigation.navigate('Checkout')}
      />
    </Screen>
  );
}

/** Draws its children only for a cart that has lines and may be changed. */
export function CartGate({children}) {
  const {t} = useLocale();
  const pending = useSelector(selectPendingOrder);
  const isEmpty = useSelector(selectCartLines).length === 0;
  if (pending) {
    return <PendingOrder total={pending.body.expectedTotal} />;
  }
  return isEmpty ? (
    <EmptyState
      icon="shopping-outline"
      title={t('cart.empty.title')}
      text={t('cart.empty.text')}
      actionTitle={t('cart.browse')}
      onAction={() => openTab('Catalogue')}
    />
  ) : (
    children
  );
}

const styles = StyleSheet.create({
  sending: {flex: 1, justifyContent: 'center', gap: space.gutter},
});
