import {Platform} from 'react-native';
import {apiUrl} from '../../app.json';

// An Android emulator reaches its host computer at 10.0.2.2.
const LOCAL_SERVER = Platform.select({
  android: 'http://10.0.2.2:3000',
  default: 'http://localhost:3000',
});

export function resolveAddress(setting, isDebug) {
  if (!isDebug && !setting.startsWith('https://')) {
    throw new Error('A release build needs an https:// apiUrl in app.json.');
  }
  return (setting || LOCAL_SERVER).replace(/\/+$/, '');
}

export const serverAddress = () => resolveAddress(apiUrl, __DEV__);
