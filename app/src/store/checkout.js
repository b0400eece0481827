import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './account';

export const NEW_ADDRESS = 'new';

const initialState = {
  /** A saved address's id, NEW_ADDRESS, or null until the shopper chooses. */
  addressChoice: null,
  /** The new address as typed so far. The cart's governorate is kept here too. */
  typedAddress: {},
  saveAddress: true,
  /** `{key, body, saveAddress}` of an order that the server has yet to answer. */
  pending: null,
};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    governorateChosen(checkout, {payload: governorate}) {
      checkout.typedAddress.governorate = governorate;
      if (checkout.addressChoice !== NEW_ADDRESS) {
        checkout.addressChoice = null;
      }
    },
    addressChosen(checkout, {payload: choice}) {
      checkout.addressChoice = choice;
    },
    addressTyped(checkout, {payload: address}) {
      checkout.addressChoice = NEW_ADDRESS;
      checkout.typedAddress = address;
    },
    saveAddressToggled(checkout) {
      checkout.saveAddress = !checkout.saveAddress;
    },
    orderPrepared(checkout, {payload: pending}) {
      checkout.pending = pending;
    },
    orderDropped(checkout) {
      checkout.pending = null;
    },
    checkoutFinished: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectCheckout: checkout => checkout,
    selectPendingOrder: checkout => checkout.pending,
  },
});

export const {
  governorateChosen,
  addressChosen,
  addressTyped,
  saveAddressToggled,
  orderPrepared,
  orderDropped,
  checkoutFinished,
} = checkoutSlice.actions;
export const {selectCheckout, selectPendingOrder} = checkoutSlice.selectors;
