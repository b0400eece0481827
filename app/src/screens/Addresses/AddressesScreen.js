import {LIMITS} from '@fragrance-shop/rules';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useLocale} from '../../i18n/useLocale';
import {getAddresses} from '../../queries/addresses';
import {useRead} from '../../queries/useRead';
import {space} from '../../theme';
import {AddressCard} from './AddressCard';

export function AddressesScreen({navigation}) {
  const {t, errorText} = useLocale();
  const read = useRead(getAddresses);
  const footer =
    read.data?.length >= LIMITS.addresses ? (
      <Notice text={errorText({code: 'too_many_addresses'})} />
    ) : (
      <Button
        title={t('account.addresses.add')}
        onPress={() => navigation.navigate('AddressEditor')}
      />
    );
  return (
    <Screen footer={footer} contentStyle={styles.list}>
      <Loaded read={read}>
        {addresses =>
          addresses.length ? (
            addresses.map(each => <AddressCard key={each.id} address={each} />)
          ) : (
            <EmptyState
              icon="map-marker-outline"
              title={t('account.addresses.emptyTitle')}
              text={t('account.addresses.emptyText')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({list: {gap: space.md}});
