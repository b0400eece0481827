import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {AppState, BackHandler, Dimensions, Linking, Share} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import {device, listen, resetDevice} from './device';

setUpTests();
configure({asyncUtilTimeout: 20_000});

const window = {width: 390, height: 844, scale: 3, fontScale: 1};
Dimensions.set({window, screen: window});

AppState.currentState = 'active';
AppState.addEventListener = (_, listener) => listen('appState', listener);
BackHandler.addEventListener = (_, listener) => listen('back', listener);
Linking.getInitialURL = async () => device.launchUrl;
Linking.addEventListener = () => ({remove() {}});
Linking.openURL = async url => {
  if (device.unopenableLinks?.test(url)) {
    throw new Error(`Nothing opens ${url}`);
  }
  device.openedLinks.push(url);
};
Share.share = async ({message}) => {
  device.shared.push(message);
  return {action: Share.sharedAction};
};

beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
});
