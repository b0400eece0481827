import {v4 as uuid} from 'uuid';
import {createOrder, rememberOrder, rememberQuote} from '../../queries/orders';
import {cartEmptied} from '../../store/cart';
import {
  checkoutFinished,
  orderDropped,
  orderPrepared,
  selectPendingOrder,
} from '../../store/checkout';

/** Every screen sees the same attempt, whichever of them started it. */
export const ATTEMPT = {fixedCacheKey: 'order-attempt'};

// These come before the server looks the key up, or from a proxy, so the order may still exist.
const INCONCLUSIVE = ['unauthenticated', 'too_many_requests', 'other'];

const isDefinite = error =>
  Boolean(error?.status) && !INCONCLUSIVE.includes(error.code);

/** Freezes an order under a new key. The cart stays locked until the server answers for that key. */
export const prepareOrder = order => (dispatch, getState) => {
  if (!selectPendingOrder(getState())) {
    dispatch(orderPrepared({...order, key: uuid()}));
  }
};

/**
 * Sends the pending order, first or again, and resolves to `{order, pending}`, `{refusal}` or
 * `{notStored}`. With none of them, the order is still pending or another call is sending it.
 */
export const sendPendingOrder =
  () =>
  async (dispatch, getState, {saveNow}) => {
    const isStored = await saveNow('checkout').then(
      () => true,
      () => false,
    );
    const pending = selectPendingOrder(getState());
    if (!pending || createOrder.select(ATTEMPT)(getState()).isLoading) {
      return {};
    }
    if (!isStored) {
      dispatch(orderDropped());
      return {notStored: true};
    }

    const {data: order, error} = await dispatch(
      createOrder.initiate(pending, ATTEMPT),
    );
    if (order) {
      dispatch(rememberOrder(order));
      // The key outlives the cart on disk, so a kill between the two writes cannot order twice.
      dispatch(cartEmptied());
      await saveNow('cart').catch(() => {});
      dispatch(checkoutFinished());
      return {order, pending};
    }
    if (error.quote) {
      dispatch(rememberQuote(pending.body, error.quote));
    }
    if (isDefinite(error)) {
      dispatch(orderDropped());
      return {refusal: error};
    }
    return {};
  };
