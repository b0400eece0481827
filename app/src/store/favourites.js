import {createSlice} from '@reduxjs/toolkit';
import {signedIn, signedOut} from './account';

// `ids` is what the shopper sees, newest first. `added` and `removed` are the changes
// that the server has yet to hear of; for a guest that is every favourite.
const initialState = {ids: [], added: [], removed: [], hasAccount: false};

function without(ids, unwanted) {
  const gone = new Set(unwanted);
  return ids.filter(id => !gone.has(id));
}

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteAdded(favourites, {payload: id}) {
      favourites.ids = [id, ...without(favourites.ids, [id])];
      favourites.added = [id, ...without(favourites.added, [id])];
      favourites.removed = without(favourites.removed, [id]);
    },
    favouriteRemoved(favourites, {payload: id}) {
      favourites.ids = without(favourites.ids, [id]);
      favourites.added = without(favourites.added, [id]);
      // A guest's second thoughts must not take anything off the account they later sign in to.
      if (favourites.hasAccount) {
        favourites.removed = [id, ...without(favourites.removed, [id])];
      }
    },
    removalSent(favourites, {payload: id}) {
      favourites.removed = without(favourites.removed, [id]);
    },
    /** The server's list wins, except for what was changed while the request was out. */
    favouritesSynced(favourites, {payload: {sentIds, serverIds}}) {
      const added = without(favourites.added, sentIds);
      favourites.added = added;
      favourites.ids = [
        ...added,
        ...without(serverIds, [...added, ...favourites.removed]),
      ];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, favourites => ({...favourites, hasAccount: true}))
      .addCase(signedOut, () => initialState),
  selectors: {
    selectFavouriteIds: favourites => favourites.ids,
    selectUnsentAdditions: favourites => favourites.added,
    selectUnsentRemovals: favourites => favourites.removed,
  },
});

export const {favouriteAdded, favouriteRemoved, removalSent, favouritesSynced} =
  favouritesSlice.actions;
export const {selectFavouriteIds, selectUnsentAdditions, selectUnsentRemovals} =
  favouritesSlice.selectors;
