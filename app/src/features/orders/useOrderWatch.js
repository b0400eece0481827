import {useEffect, useEffectEvent, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {lightTick} from '../../services/haptics';
import {appNavigator} from '../../services/navigator';
import {checkPermission} from '../../services/notificationPermission';
import {selectUser} from '../../store/account';
import {selectOrderNotices} from '../../store/preferences';
import {pushServiceOf} from './pushService';

const TURN_MS = 4000;

// The shopper placed any other order themselves.
const isNews = ({status, order}) =>
  status !== 'placed' || Boolean(order.subscriptionId);

/** A step that is still waiting its turn gives way to a later step of the same order. */
const queued = (waiting, change) =>
  waiting.some(({order}) => order.id === change.order.id)
    ? waiting.map(each => (each.order.id === change.order.id ? change : each))
    : [...waiting, change];

/** Raises a notice for each step that an order takes, one at a time. */
export function useOrderWatch() {
  const {t} = useLocale();
  const store = useStore();
  const userId = useSelector(state => selectUser(state)?.id);
  const [waiting, setWaiting] = useState([]);

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    const push = pushServiceOf(store);
    const stopListening = push.onStatusChange(change => {
      if (isNews(change) && selectOrderNotices(store.getState())) {
        setWaiting(changes => queued(changes, change));
      }
    });
    push.register(userId);
    return () => {
      stopListening();
      setWaiting([]);
    };
  }, [store, userId]);

  const announce = useEffectEvent(async ({status, order: {id, number}}) => {
    showToast(t(`orders.notice.${status}`, {number}), {
      title: t('orders.view'),
      onPress: () => appNavigator.navigate('OrderDetail', {id}),
    });
    if ((await checkPermission()) === 'granted') {
      lightTick();
    }
  });

  const [current] = waiting;
  useEffect(() => {
    if (!current) {
      return undefined;
    }
    announce(current);
    const timer = setTimeout(() => setWaiting(all => all.slice(1)), TURN_MS);
    return () => clearTimeout(timer);
  }, [current]);
}
