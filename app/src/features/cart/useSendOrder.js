import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {saveAddress} from '../../queries/addresses';
import {appNavigator, currentScreen} from '../../services/navigator';
import {sendPendingOrder} from './submitOrder';

function showConfirmation({id}) {
  const [tabs] = appNavigator.getRootState().routes;
  appNavigator.reset({
    index: 1,
    routes: [tabs, {name: 'OrderConfirmation', params: {id}}],
  });
}

/** Returns a function that sends the pending order and shows its answer, on whichever screen is open. */
export function useSendOrder() {
  const {t, errorText} = useLocale();
  const dispatch = useDispatch();

  return useCallback(async () => {
    const {order, pending, refusal, notStored} =
      await dispatch(sendPendingOrder());
    const screen = await currentScreen();
    if (notStored) {
      showToast(t('checkout.notStored'));
    }
    if (refusal && screen !== 'Checkout') {
      showToast(t('checkout.notPlaced', {reason: errorText(refusal)}));
    }
    if (!order) {
      return;
    }
    if (screen === 'Cart' || screen === 'Checkout') {
      showConfirmation(order);
    } else {
      showToast(t('orders.notice.placed', {number: order.number}), {
        title: t('orders.view'),
        onPress: () => showConfirmation(order),
      });
    }
    if (pending.saveAddress) {
      const {error} = await dispatch(
        saveAddress.initiate(pending.body.address),
      );
      if (error) {
        showToast(t('checkout.addressNotSaved'));
      }
    }
  }, [dispatch, errorText, t]);
}
