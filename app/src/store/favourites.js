import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './account';

const initialState = {ids: []};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteToggled(favourites, {payload: id}) {
      favourites.ids = favourites.ids.includes(id)
        ? favourites.ids.filter(each => each !== id)
        : [id, ...favourites.ids];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {selectFavouriteIds: favourites => favourites.ids},
});

export const {favouriteToggled} = favouritesSlice.actions;
export const {selectFavouriteIds} = favouritesSlice.selectors;
