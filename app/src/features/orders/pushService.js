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

function unseenSteps(order, {startedAt, stepsSeen}) {
  return order.history
    .slice(stepsSeen[order.id] ?? 0)
    .filter(({at}) => startedAt !== null && at >= startedAt)
    .map(step => ({...step, order}));
}

/** The shop as PushService sees it: the server's routes, and what the phone remembers. */
function shopBehind(store) {
  const {dispatch, getState, subscribe} = store;
  const watch = () => selectOrderWatch(getState());

  async function changedOrders(cursor) {
    const changedSince = watch().checkedAt;
    const {data} = await getOrderChanges(store, {changedSince, cursor});
    if (!data?.next || !changedSince) {
      return data;
    }
    const rest = await changedOrders(data.next);
    return rest && {...data, items: [...data.items, ...rest.items]};
  }

  return {
    async takeChanges() {
      const reply = await changedOrders();
      if (!reply) {
        return [];
      }
      const changes = reply.items.flatMap(order => unseenSteps(order, watch()));
      reply.items.forEach(order => dispatch(changeSeen(order)));
      dispatch(ordersChecked(reply.asOf));
      if (changes.length > 0) {
        dispatch(api.util.invalidateTags(ORDER_TAGS));
      }
      return changes;
    },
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
