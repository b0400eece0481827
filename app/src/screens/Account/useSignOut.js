import {useStore} from 'react-redux';
import {pushServiceOf} from '../../features/orders/pushService';
import {revokeToken} from '../../queries/account';
import {selectToken} from '../../store/account';
import {endSession} from '../../store/session';

/** The phone forgets the user at once, online or not; the server is told behind that. */
export function useSignOut() {
  const store = useStore();
  return async () => {
    const token = selectToken(store.getState());
    const unregistered = pushServiceOf(store).unregister();
    store.dispatch(endSession());
    await unregistered;
    store.dispatch(revokeToken.initiate(token, {track: false}));
  };
}
