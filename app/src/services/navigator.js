import {createNavigationContainerRef} from '@react-navigation/native';

/** For navigating from outside a screen, as a notice or an expired token does. */
export const appNavigator = createNavigationContainerRef();

export const openTab = (screen, params) =>
  appNavigator.navigate('Tabs', {screen, params}, {pop: true});

/** The name of the screen on top. At launch it waits for the first one. */
export async function currentScreen() {
  if (!appNavigator.isReady()) {
    await new Promise(resolve => {
      const stop = appNavigator.addListener('ready', () => {
        stop();
        resolve();
      });
    });
  }
  return appNavigator.getCurrentRoute().name;
}
