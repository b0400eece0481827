import {addressSchema} from '@fragrance-shop/rules';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {isRepriced, namesLine} from '../../features/cart/priceCart';
import {ATTEMPT, prepareOrder} from '../../features/cart/submitOrder';
import {useSendOrder} from '../../features/cart/useSendOrder';
import {createOrder} from '../../queries/orders';
import {lineChanged} from '../../store/cart';
import {selectCheckout} from '../../store/checkout';
import {canSaveAnother} from './DeliverySection';

/** The form is off screen while an order is pending, so a refusal waits in the store for its return. */
function useRefusal(form, hasFields) {
  const [, {error, reset}] = createOrder.useMutation(ATTEMPT);
  const totalChanged = error?.code === 'total_changed';
  const show = useEffectEvent(() => {
    // A refused line is flagged by the cart's next quote.
    if (!namesLine(error)) {
      const field = hasFields && error.field?.replace('address.', '');
      form.showRefusal({code: error.code, field});
    }
    reset();
  });
  useEffect(() => {
    if (error && !totalChanged) {
      show();
    }
  }, [error, totalChanged]);
  return {totalChanged, dismiss: reset};
}

export function usePlaceOrder(form, {request, entries, totals, delivery}) {
  const dispatch = useDispatch();
  const send = useSendOrder();
  const {saveAddress} = useSelector(selectCheckout);
  const {savedAddress, addresses} = delivery;
  const {totalChanged, dismiss} = useRefusal(form, !savedAddress);
  const repriced = entries.filter(isRepriced);

  function order(address) {
    const {items, points} = request;
    dispatch(
      prepareOrder({
        body: {items, points, address, expectedTotal: totals.total},
        saveAddress: saveAddress && !savedAddress && canSaveAnother(addresses),
      }),
    );
    send();
  }

  return {
    place: savedAddress
      ? () => order(addressSchema.parse(savedAddress))
      : form.submit(order),
    needsAccepting: totalChanged || repriced.length > 0,
    accept() {
      for (const {line, unitPriceEGP} of repriced) {
        dispatch(lineChanged({id: line.id, unitPriceEGP}));
      }
      dismiss();
    },
  };
}
