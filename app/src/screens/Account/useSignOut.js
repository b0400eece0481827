import {useDispatch, useSelector} from 'react-redux';
import {revokeToken} from '../../queries/account';
import {selectToken} from '../../store/account';
import {endSession} from '../../store/session';

/** The phone forgets the user at once, online or not; the server is told behind that. */
export function useSignOut() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  return () => {
    dispatch(endSession());
    dispatch(revokeToken.initiate(token, {track: false}));
  };
}
