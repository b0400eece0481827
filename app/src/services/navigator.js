import {createNavigationContainerRef} from '@react-navigation/native';

/** For navigating from outside a screen, as a notice or an expired token does. */
export const appNavigator = createNavigationContainerRef();

export const openTab = (screen, params) =>
  appNavigator.navigate('Tabs', {screen, params}, {pop: true});
