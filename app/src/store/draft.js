import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './account';

const initialState = {};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});
