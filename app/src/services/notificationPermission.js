import {
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';

// Each resolves to 'granted', 'denied' (it may still be asked for), 'blocked' or 'unavailable'.
export const checkPermission = async () => (await checkNotifications()).status;

export const requestPermission = async () =>
  (await requestNotifications(['alert', 'sound'])).status;

export const openPermissionSettings = () => openSettings('notifications');
