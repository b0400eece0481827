import {useSelector} from 'react-redux';
import {getAddresses} from '../../queries/addresses';
import {useRead} from '../../queries/useRead';
import {selectUser} from '../../store/account';
import {NEW_ADDRESS, selectCheckout} from '../../store/checkout';

/** Where the order goes. Until the shopper chooses, that is a saved address in the cart's governorate. */
export function useDelivery() {
  const skip = !useSelector(selectUser);
  const {addressChoice, typedAddress} = useSelector(selectCheckout);
  const {data, error} = useRead(getAddresses, undefined, {skip});
  const addresses = skip ? [] : (data ?? []);
  const wanted = typedAddress.governorate;
  const savedAddress =
    addressChoice === NEW_ADDRESS
      ? undefined
      : (addresses.find(({id}) => id === addressChoice) ??
        addresses.find(({governorate}) => !wanted || governorate === wanted));
  return {
    addresses,
    savedAddress,
    governorate: savedAddress?.governorate ?? (wanted || null),
    isLoading: !skip && !data && !error,
  };
}
