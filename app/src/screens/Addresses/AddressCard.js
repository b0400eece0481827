import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {Card} from '../../components/Section';
import {AddressLines} from '../../features/addresses/AddressLines';
import {placeText} from '../../features/addresses/addressText';
import {useLocale} from '../../i18n/useLocale';
import {removeAddress} from '../../queries/addresses';
import {space} from '../../theme';

export function AddressCard({address}) {
  const locale = useLocale();
  const {t, errorText} = locale;
  const {id, street} = address;
  const navigation = useNavigation();
  const [remove, {error, isLoading, isSuccess}] = removeAddress.useMutation();
  const [asking, setAsking] = useState(false);
  if (isSuccess) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AddressLines address={address} />
      {error ? <Notice tone="error" text={errorText(error)} /> : null}
      <View style={styles.actions}>
        <LinkButton
          icon="pencil-outline"
          title={t('common.edit')}
          label={t('account.addresses.editLabel', {street})}
          disabled={isLoading}
          onPress={() => navigation.navigate('AddressEditor', {id})}
        />
        <LinkButton
          icon="trash-can-outline"
          color="burgundy"
          title={t('common.remove')}
          label={t('account.addresses.removeLabel', {street})}
          disabled={isLoading}
          onPress={() => setAsking(true)}
        />
      </View>
      <ConfirmSheet
        visible={asking}
        title={t('account.addresses.removeTitle')}
        text={placeText(address, locale)}
        confirmTitle={t('account.addresses.removeConfirm')}
        onConfirm={() => remove(id)}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs, paddingBottom: space.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl},
});
