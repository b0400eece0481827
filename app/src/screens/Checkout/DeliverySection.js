import {LIMITS} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Spinner} from '../../components/Loaded';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {AddressFields} from '../../features/addresses/AddressFields';
import {placeText} from '../../features/addresses/addressText';
import {useLocale} from '../../i18n/useLocale';
import {
  addressChosen,
  NEW_ADDRESS,
  saveAddressToggled,
  selectCheckout,
} from '../../store/checkout';
import {space} from '../../theme';

export const canSaveAnother = addresses => addresses.length < LIMITS.addresses;

function AddressChoices({addresses, savedAddress}) {
  const locale = useLocale();
  const {t, ltr} = locale;
  const dispatch = useDispatch();
  return (
    <View role="radiogroup" aria-label={t('checkout.address')}>
      {addresses.map(address => (
        <Row
          key={address.id}
          role="radio"
          title={address.recipient}
          subtitle={`${placeText(address, locale)}\n${ltr(address.phone)}`}
          checked={address === savedAddress}
          onPress={() => dispatch(addressChosen(address.id))}
        />
      ))}
      <Row
        role="radio"
        title={t('checkout.newAddress')}
        checked={!savedAddress}
        onPress={() => dispatch(addressChosen(NEW_ADDRESS))}
      />
    </View>
  );
}

function NewAddress({form, canSave}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const {saveAddress} = useSelector(selectCheckout);
  return (
    <View style={styles.fields}>
      <AddressFields form={form} />
      {canSave ? (
        <Row
          role="checkbox"
          title={t('checkout.saveAddress')}
          checked={saveAddress}
          onPress={() => dispatch(saveAddressToggled())}
        />
      ) : null}
    </View>
  );
}

export function DeliverySection({form, delivery}) {
  const {t} = useLocale();
  const {addresses, savedAddress, isLoading} = delivery;
  return (
    <Section title={t('checkout.address')}>
      {isLoading ? <Spinner /> : null}
      {addresses.length > 0 ? <AddressChoices {...delivery} /> : null}
      {isLoading || savedAddress ? null : (
        <NewAddress form={form} canSave={canSaveAnother(addresses)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({fields: {gap: space.gutter}});
