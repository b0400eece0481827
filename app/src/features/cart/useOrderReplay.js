import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';
import {selectUser} from '../../store/account';
import {selectPendingOrder} from '../../store/checkout';
import {selectOffline} from '../../store/connection';
import {useSendOrder} from './useSendOrder';

/** Asks again about an unanswered order at launch, at sign-in and when the connection returns. */
export function useOrderReplay() {
  const send = useSendOrder();
  const pending = useSelector(selectPendingOrder);
  const canAsk = useSelector(
    state => Boolean(selectUser(state)) && !selectOffline(state),
  );
  const replay = useEffectEvent(() => pending && send());
  useEffect(() => {
    if (canAsk) {
      replay();
    }
  }, [canAsk]);
}
