import {addressSchema} from '@fragrance-shop/rules';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {useShopForm} from '../../components/form/useShopForm';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {
  addressDefaults,
  AddressFields,
} from '../../features/addresses/AddressFields';
import {OnlineSubmit} from '../../features/OnlineSubmit';
import {useLocale} from '../../i18n/useLocale';
import {getAddresses, saveAddress} from '../../queries/addresses';
import {useRead} from '../../queries/useRead';
import {selectUser} from '../../store/account';

function AddressForm({address, navigation}) {
  const {t} = useLocale();
  const user = useSelector(selectUser);
  const [save] = saveAddress.useMutation();
  const form = useShopForm(addressSchema, addressDefaults(user, address));

  const submit = form.submit(async values => {
    await save({...values, id: address?.id}).unwrap();
    showToast(t('account.addresses.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      footer={
        <OnlineSubmit
          form={form}
          title={t('account.addresses.save')}
          onPress={submit}
        />
      }>
      <AddressFields form={form} />
      <DiscardGuard when={form.formState.isDirty ? !form.busy : false} />
    </Screen>
  );
}

function SavedAddressForm({id, navigation}) {
  const {t} = useLocale();
  return (
    <Loaded read={useRead(getAddresses)}>
      {addresses => {
        const address = addresses.find(each => each.id === id);
        return address ? (
          <AddressForm address={address} navigation={navigation} />
        ) : (
          <EmptyState
            icon="map-marker-off-outline"
            title={t('account.addresses.goneTitle')}
            actionTitle={t('common.screen.Addresses')}
            onAction={() => navigation.popTo('Addresses')}
          />
        );
      }}
    </Loaded>
  );
}

export function AddressEditorScreen({route, navigation}) {
  const id = route.params?.id;
  return id ? (
    <SavedAddressForm id={id} navigation={navigation} />
  ) : (
    <AddressForm navigation={navigation} />
  );
}
