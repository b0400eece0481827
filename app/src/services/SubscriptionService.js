import {getSubscription, putSubscription} from '../queries/subscription';

/**
 * The monthly subscription, kept by the shop's own server. Each call resolves to the
 * subscription once the store has it too; a failure rejects and leaves the old one in place.
 */
export function createSubscriptionService(dispatch) {
  const get = () =>
    dispatch(
      getSubscription.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    ).unwrap();

  const change = body =>
    dispatch(putSubscription.initiate(body, {track: false}))
      .unwrap()
      .then(get);
  const moveTo = status => () => change({status});

  return {
    get,
    /** On a running subscription it changes the choices, and keeps the status and the price. */
    start: (families, deliveryDay, addressId) =>
      change({families, deliveryDay, addressId}),
    pause: moveTo('paused'),
    resume: moveTo('active'),
    cancel: moveTo('cancelled'),
  };
}
