import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './account';

const initialState = {
  deviceToken: null,
  /** The server's `asOf` at the first and at the latest poll of this sign-in. */
  startedAt: null,
  checkedAt: null,
  /** By order id: how many steps of its history the shopper has been told of. */
  stepsSeen: {},
};

/** What the order poll remembers between launches. */
export const orderWatchSlice = createSlice({
  name: 'orderWatch',
  initialState,
  reducers: {
    deviceTokenMade(watch, {payload: token}) {
      watch.deviceToken = token;
    },
    ordersChecked(watch, {payload: asOf}) {
      watch.startedAt ??= asOf;
      watch.checkedAt = asOf;
    },
    changeSeen(watch, {payload: {id, history}}) {
      watch.stepsSeen[id] = Math.max(watch.stepsSeen[id] ?? 0, history.length);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {selectOrderWatch: watch => watch},
});

export const {deviceTokenMade, ordersChecked, changeSeen} =
  orderWatchSlice.actions;
export const {selectOrderWatch} = orderWatchSlice.selectors;
