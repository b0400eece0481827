import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {api} from '../queries/api';
import {checkHealth} from '../queries/health';
import {watchForeground, watchNetwork} from '../services/network';
import {offlineChanged, selectOffline} from '../store/connection';

const PROBE_EVERY_MS = 4000;

const {onFocus, onFocusLost, onOnline} = api.internalActions;
const probe = () => checkHealth.initiate(undefined, {track: false});

/** The server has the last word on being offline: NetInfo is often wrong after the background. */
export function useConnectionWatch() {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);

  useEffect(
    () =>
      watchNetwork(connected => {
        if (!connected) {
          dispatch(offlineChanged(true));
        }
        dispatch(probe());
      }),
    [dispatch],
  );

  useEffect(
    () => watchForeground(open => dispatch(open ? onFocus() : onFocusLost())),
    [dispatch],
  );

  useEffect(() => {
    if (!offline) {
      return undefined;
    }
    const timer = setInterval(() => dispatch(probe()), PROBE_EVERY_MS);
    return () => {
      clearInterval(timer);
      dispatch(onOnline());
    };
  }, [dispatch, offline]);
}
