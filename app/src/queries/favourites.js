import {
  favouritesSynced,
  removalSent,
  selectUnsentAdditions,
  selectUnsentRemovals,
} from '../store/favourites';
import {api} from './api';

/**
 * Sends the phone's changes and takes back the account's list. As a query it runs once at a
 * time, and again on reconnecting and on returning to the app. Each request is safe to repeat.
 */
export const {syncFavourites} = api.injectEndpoints({
  endpoints: build => ({
    syncFavourites: build.query({
      async queryFn(_, {getState, dispatch}, __, baseQuery) {
        for (const id of selectUnsentRemovals(getState())) {
          const url = `/favourites/${encodeURIComponent(id)}`;
          const {error} = await baseQuery({method: 'DELETE', url});
          if (error) {
            return {error};
          }
          dispatch(removalSent(id));
        }
        const sentIds = selectUnsentAdditions(getState());
        const {data, error} = await baseQuery(
          sentIds.length > 0
            ? {
                method: 'POST',
                url: '/favourites/merge',
                // The server takes the last as the newest.
                data: {productIds: [...sentIds].reverse()},
              }
            : '/favourites',
        );
        if (error) {
          return {error};
        }
        const serverIds = data.items.map(item => item.productId);
        dispatch(favouritesSynced({sentIds, serverIds}));
        return {data: serverIds.length};
      },
    }),
  }),
}).endpoints;
