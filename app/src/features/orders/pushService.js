import {Platform} from 'react-native';
import {v4 as uuid} from 'uuid';
import {api} from '../../queries/api';
import {ORDER_TAGS} from '../../queries/orders';
import {getOrderChanges, removeDevice, saveDevice} from '../../queries/push';
import {createPushService} from '../../services/PushService';
import {selectOffline} from '../../store/connection';
import {
  changeSeen,
  deviceTokenMade,
  ordersChecked,
  selectOrderWatch,
} from '../../store/orderWatch';

/** Whatever happened before this sign-in's first poll is old history, not a change. */
function unseenSteps(order, {startedAt, stepsSeen}) {
  const seen = stepsSeen[order.id];
  const steps = seen
    ? order.history.slice(seen)
    : order.history.filter(({at}) => startedAt !== null && at > startedAt);
  return steps.map(step => ({...step, order}));
}

async function takeChanges(store) {
  const {dispatch, getState} = store;
  const changedSince = selectOrderWatch(getState()).checkedAt;
  const {data} = await getOrderChanges(store, {changedSince});
  if (!data || data.asOf === changedSince) {
    return [];
  }
  const changes = data.items.flatMap(order =>
    unseenSteps(order, selectOrderWatch(getState())),
  );
  data.items.forEach(order => dispatch(changeSeen(order)));
  dispatch(ordersChecked(data.asOf));
  if (changes.length > 0) {
    dispatch(api.util.invalidateTags(ORDER_TAGS));
  }
  return data.next ? [...changes, ...(await takeChanges(store))] : changes;
}

/** The shop as PushService sees it: the server's routes, and what the phone remembers. */
function shopBehind(store) {
  const {dispatch, getState, subscribe} = store;
  const watch = () => selectOrderWatch(getState());

  return {
    takeChanges: () => takeChanges(store),
    async saveDevice() {
      if (!watch().deviceToken) {
        dispatch(deviceTokenMade(uuid()));
      }
      const device = {token: watch().deviceToken, platform: Platform.OS};
      return !(await saveDevice(store, device)).error;
    },
    removeDevice: () => removeDevice(store, watch().deviceToken),
    watchReconnect(listener) {
      let wasOffline = selectOffline(getState());
      return subscribe(() => {
        const offline = selectOffline(getState());
        const isBack = wasOffline && !offline;
        wasOffline = offline;
        if (isBack) {
          listener();
        }
      });
    },
  };
}

const services = new WeakMap();

/** The app's one PushService. */
export function pushServiceOf(store) {
  if (!services.has(store)) {
    services.set(store, createPushService(shopBehind(store)));
  }
  return services.get(store);
}
