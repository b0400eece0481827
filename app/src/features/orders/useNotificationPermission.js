import {useEffect, useState} from 'react';
import {watchForeground} from '../../services/network';
import {
  checkPermission,
  requestPermission,
} from '../../services/notificationPermission';

/** `status` is null until known, and is checked again on the way back from the phone's settings. */
export function useNotificationPermission() {
  const [status, setStatus] = useState(null);
  useEffect(() => {
    const check = () => checkPermission().then(setStatus);
    check();
    return watchForeground(open => open && check());
  }, []);
  return {status, request: () => requestPermission().then(setStatus)};
}
