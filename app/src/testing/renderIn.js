import {render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {LocaleProvider} from '../i18n/useLocale';

/** Renders one control in a language. Screens are tested as journeys instead. */
export const renderIn = (language, element) =>
  render(element, {
    wrapper: ({children}) => (
      <GestureHandlerRootView>
        <LocaleProvider language={language}>{children}</LocaleProvider>
      </GestureHandlerRootView>
    ),
  });
