import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './account';

// A line is an order item with a local `id` and the `unitPriceEGP` last seen.
const initialState = {lines: []};

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    lineAdded(cart, {payload: line}) {
      cart.lines.push(line);
    },
    lineChanged(cart, {payload: change}) {
      cart.lines = cart.lines.map(line =>
        line.id === change.id ? {...line, ...change} : line,
      );
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectCartLines: cart => cart.lines,
    selectCartCount: cart => cart.lines.reduce((sum, {qty}) => sum + qty, 0),
  },
});

export const {lineAdded, lineChanged} = cartSlice.actions;
export const {selectCartLines, selectCartCount} = cartSlice.selectors;
