import {createSlice} from '@reduxjs/toolkit';
import {LANGUAGES} from '../i18n/i18n';
import {deviceLanguage} from '../services/systemLanguage';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {language: null, orderNotices: true, askedForNotices: false},
  reducers: {
    preferencesChanged: (preferences, {payload}) => ({
      ...preferences,
      ...payload,
    }),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;

export const selectLanguage = state =>
  state.preferences.language ?? deviceLanguage(LANGUAGES);
export const selectOrderNotices = state => state.preferences.orderNotices;
export const selectShouldAskForNotices = ({preferences}) =>
  preferences.orderNotices && !preferences.askedForNotices;
