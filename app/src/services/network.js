import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {serverAddress} from './serverAddress';

/** Reports `true` or `false` as the phone gains or loses a network; "unknown" is not reported. */
export function watchNetwork(onChange) {
  // Left alone, NetInfo polls a Google address. The app asks its own server when in doubt.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress()}/health`,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(({isConnected}) => {
    if (isConnected !== null) {
      onChange(isConnected);
    }
  });
}

export function watchForeground(onChange) {
  const subscription = AppState.addEventListener('change', state =>
    onChange(state === 'active'),
  );
  return () => subscription.remove();
}
