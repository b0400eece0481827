import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {useLocale} from '../i18n/useLocale';
import {colors} from '../theme';
import {Header} from './Header';
import {TABS} from './routes';

const BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();
const renderHeader = props => <Header {...props} />;
const NeverShown = () => null;

const tabOptions = ({name, icon}, t) => ({
  title: t(`common.screen.${name}`),
  ...(name === 'Home' && {headerTitle: t('common.shopName'), isBrand: true}),
  tabBarAccessibilityLabel: t(`common.screen.${name}`),
  tabBarIcon: ({focused}) => (
    <Icon
      name={focused ? icon : `${icon}-outline`}
      color={focused ? 'teal' : 'muted'}
    />
  ),
  tabBarLabel: ({focused, children}) => (
    <Text
      variant="caption"
      color={focused ? 'teal' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}>
      {children}
    </Text>
  ),
});

// The builder needs the whole screen, so its tab pushes it over the tabs.
const pushInstead =
  name =>
  ({navigation}) => ({
    tabPress(event) {
      event.preventDefault();
      navigation.navigate(name);
    },
  });

export function Tabs() {
  const {t} = useLocale();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        header: renderHeader,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, {height: BAR_HEIGHT + bottom}],
        tabBarItemStyle: styles.item,
      }}>
      {TABS.map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          getComponent={tab.screen ?? (() => NeverShown)}
          options={tabOptions(tab, t)}
          listeners={tab.opens ? pushInstead(tab.opens) : undefined}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopColor: colors.skeleton, elevation: 0, overflow: 'hidden'},
  // Takes back the library's padding, which would cut the longest label on a narrow phone.
  item: {marginHorizontal: -4},
});
