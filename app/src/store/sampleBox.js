import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './account';

const initialState = {ids: []};

/** The discovery box being filled. It outlives its screen, since product pages add to it too. */
export const sampleBoxSlice = createSlice({
  name: 'sampleBox',
  initialState,
  reducers: {samplesChosen: (_, {payload: ids}) => ({ids})},
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {selectSampleIds: box => box.ids},
});

export const {samplesChosen} = sampleBoxSlice.actions;
export const {selectSampleIds} = sampleBoxSlice.selectors;
