import {addressSchema} from '@fragrance-shop/rules';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useShopForm} from '../../components/form/useShopForm';
import {addressDefaults} from '../../features/addresses/AddressFields';
import {selectUser} from '../../store/account';
import {addressTyped, selectCheckout} from '../../store/checkout';

/** The new address's form. Each keystroke goes to the store, so a restart or a sign-in loses none. */
export function useAddressForm() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const {typedAddress} = useSelector(selectCheckout);
  const form = useShopForm(addressSchema, addressDefaults(user, typedAddress));
  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback({name, values}) {
          if (name) {
            dispatch(addressTyped({...values}));
          }
        },
      }),
    [dispatch, subscribe],
  );
  return form;
}
