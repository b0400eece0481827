import {LIMITS} from '@fragrance-shop/rules';
import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './account';

// A line is an order item with a local `id` and the `unitPriceEGP` that the shopper last accepted.
const initialState = {lines: [], typedPoints: ''};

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
    quantityStepped(cart, {payload: {id, step}}) {
      const {min, max} = LIMITS.qty;
      const line = cart.lines.find(each => each.id === id);
      if (line) {
        line.qty = Math.min(max, Math.max(min, line.qty + step));
      }
    },
    lineRemoved(cart, {payload: id}) {
      cart.lines = cart.lines.filter(line => line.id !== id);
    },
    lineRestored(cart, {payload: {line, index}}) {
      cart.lines.splice(index, 0, line);
    },
    pointsTyped(cart, {payload: text}) {
      cart.typedPoints = text;
    },
    cartEmptied: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectCartLines: cart => cart.lines,
    selectCartCount: cart => cart.lines.reduce((sum, {qty}) => sum + qty, 0),
    selectTypedPoints: cart => cart.typedPoints,
  },
});

export const {
  lineAdded,
  lineChanged,
  quantityStepped,
  lineRemoved,
  lineRestored,
  pointsTyped,
  cartEmptied,
} = cartSlice.actions;
export const {selectCartLines, selectCartCount, selectTypedPoints} =
  cartSlice.selectors;
