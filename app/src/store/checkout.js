import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './account';

const initialState = {pending: null};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {selectPendingOrder: checkout => checkout.pending},
});

export const {selectPendingOrder} = checkoutSlice.selectors;
