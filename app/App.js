import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';
import {Directed} from './src/components/Directed';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {ToastHost} from './src/components/Toast';
import {BackgroundWork} from './src/features/BackgroundWork';
import {LocaleProvider} from './src/i18n/useLocale';
import {Navigation} from './src/navigation/Navigation';
import {api} from './src/queries/api';
import {openStore} from './src/store/openStore';
import {selectLanguage} from './src/store/preferences';
import {colors} from './src/theme';

function Shop() {
  const language = useSelector(selectLanguage);
  return (
    <LocaleProvider language={language}>
      <Directed>
        <ErrorBoundary>
          <Navigation />
          <BackgroundWork />
        </ErrorBoundary>
        <ToastHost />
      </Directed>
    </LocaleProvider>
  );
}

export function App() {
  const [store, setStore] = useState(null);
  useEffect(() => {
    const opening = openStore();
    opening.then(setStore);
    // Android can close the app's screen and keep its JavaScript; this stops the cache's timers.
    return () => {
      opening.then(opened => opened.dispatch(api.util.resetApiState()));
    };
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {store ? (
            <Provider store={store}>
              <Shop />
            </Provider>
          ) : null}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.page},
});
