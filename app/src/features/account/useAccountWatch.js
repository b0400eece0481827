import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {getMe} from '../../queries/account';
import {api} from '../../queries/api';
import {appNavigator, openTab} from '../../services/navigator';
import {
  profileLoaded,
  selectHasExpired,
  selectToken,
} from '../../store/account';

function useFreshProfile() {
  const dispatch = useDispatch();
  const skip = !useSelector(selectToken);
  const {currentData: user} = getMe.useQuery(undefined, {skip});
  useEffect(() => {
    if (user) {
      dispatch(profileLoaded(user));
    }
  }, [dispatch, user]);
}

/** A token that expired before this launch must not pull a browsing guest to Account again. */
function useReturnOnExpiry() {
  const dispatch = useDispatch();
  const hasExpired = useSelector(selectHasExpired);
  const hadExpired = useRef(hasExpired);
  useEffect(() => {
    if (hasExpired && !hadExpired.current) {
      dispatch(api.util.resetApiState());
      if (appNavigator.isReady()) {
        openTab('Account');
      }
    }
    hadExpired.current = hasExpired;
  }, [dispatch, hasExpired]);
}

export function useAccountWatch() {
  useFreshProfile();
  useReturnOnExpiry();
}
