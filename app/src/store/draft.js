import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './account';

// A cart line being edited is kept apart, so that it never replaces the scent in progress.
const initialState = {scent: null, edit: null};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    /** A `draft` of null discards it. */
    draftKept(drafts, {payload: {lineId, draft}}) {
      if (lineId) {
        drafts.edit = draft && {lineId, draft};
      } else {
        drafts.scent = draft;
      }
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectDraft({scent, edit}, lineId) {
      if (!lineId) {
        return scent;
      }
      return edit?.lineId === lineId ? edit.draft : null;
    },
  },
});

export const {draftKept} = draftSlice.actions;
export const {selectDraft} = draftSlice.selectors;
