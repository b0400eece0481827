import {nextStatuses} from '@fragrance-shop/rules';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {changeOrderStatus} from '../../queries/orders';
import {changeSeen} from '../../store/orderWatch';

export function CancelOrder({order}) {
  const {t, errorText} = useLocale();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const [changeStatus, {isLoading}] = changeOrderStatus.useMutation();
  const {id, number, status, pointsUsed} = order;

  async function cancel() {
    // No `from`: the shopper means it whether or not staff have just confirmed the order.
    const {data, error} = await changeStatus({id, status: 'cancelled'});
    if (data) {
      dispatch(changeSeen(data));
    }
    showToast(data ? t('orders.notice.cancelled', {number}) : errorText(error));
  }

  return nextStatuses(status, 'customer').includes('cancelled') ? (
    <>
      <Button
        kind="danger"
        title={t('orders.cancel.button')}
        busy={isLoading}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('orders.cancel.title', {number})}
        text={t(pointsUsed ? 'orders.cancel.textPoints' : 'orders.cancel.text')}
        confirmTitle={t('orders.cancel.confirm')}
        keepTitle={t('orders.cancel.keep')}
        onConfirm={cancel}
        onClose={() => setAsking(false)}
      />
    </>
  ) : null;
}
