import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useLocale} from '../i18n/useLocale';
import {appNavigator} from '../services/navigator';
import {colors} from '../theme';
import {AccessGate} from './AccessGate';
import {Header} from './Header';
import {linking} from './linking';
import {ROUTES} from './routes';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.page,
    primary: colors.teal,
  },
};

const screenOptions = {
  header: props => <Header {...props} />,
  // iOS 26 swipes back from anywhere, which would compete with the pyramid and the sliders.
  fullScreenGestureEnabled: false,
};

const gateFor =
  access =>
  ({route, children}) => (
    <AccessGate access={access} routeName={route.name}>
      {children}
    </AccessGate>
  );

export function Navigation() {
  const {t, direction} = useLocale();
  return (
    <NavigationContainer
      ref={appNavigator}
      linking={linking}
      theme={theme}
      direction={direction}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{headerShown: false}}
        />
        {ROUTES.map(({name, screen, access, titleKey, path, ...header}) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={screen}
            layout={access ? gateFor(access) : undefined}
            options={{title: t(titleKey ?? `common.screen.${name}`), ...header}}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
