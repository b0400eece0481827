import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';

/** Each subject adds its endpoints, and any tags of its own, from its own file. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Catalogue',
    'Config',
    'Me',
    'Orders',
    'Points',
    'Reviews',
    'Addresses',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** A `build.infiniteQuery` over a list that the server pages by cursor. `request(arg)` gives `{url, params?}`. */
export const paged = request => ({
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: page => page.next ?? undefined,
  },
  query({queryArg, pageParam}) {
    const {url, params} = request(queryArg);
    return {url, params: {...params, cursor: pageParam}};
  },
});
