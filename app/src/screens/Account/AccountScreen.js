import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, LinkButton} from '../../components/Button';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {SignIn} from '../../features/account/SignIn';
import {useLocale} from '../../i18n/useLocale';
import {selectUser} from '../../store/account';
import {space} from '../../theme';
import {GeneralRows} from './GeneralRows';
import {Profile} from './Profile';
import {useSignOut} from './useSignOut';

const LINKS = [
  {route: 'Orders', icon: 'package-variant-closed'},
  {route: 'Rewards', icon: 'gift-outline'},
  {route: 'Subscription', icon: 'calendar-month-outline'},
  {route: 'Consultation', icon: 'message-text-outline'},
  {route: 'Addresses', icon: 'map-marker-outline'},
  {route: 'NotificationSettings', icon: 'bell-outline'},
  {route: 'ChangePassword', icon: 'lock-outline'},
];

export function AccountScreen({navigation}) {
  const {t} = useLocale();
  const user = useSelector(selectUser);
  const signOut = useSignOut();
  if (!user) {
    return (
      <SignIn forScreen="Account">
        <GeneralRows />
      </SignIn>
    );
  }
  return (
    <Screen contentStyle={styles.content}>
      <Profile user={user} />
      <View>
        {user.role === 'staff' ? (
          <Row
            icon="store-cog-outline"
            title={t('account.admin')}
            onPress={() => navigation.navigate('Admin')}
          />
        ) : null}
        {LINKS.map(({route, icon}) => (
          <Row
            key={route}
            icon={icon}
            title={t(`common.screen.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <GeneralRows />
      </View>
      <Button
        kind="outline"
        title={t('account.signOut')}
        onPress={signOut}
        style={styles.signOut}
      />
      <LinkButton
        color="burgundy"
        title={t('common.screen.DeleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
        style={styles.delete}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.sm},
  signOut: {marginTop: space.gutter},
  delete: {alignSelf: 'center'},
});
