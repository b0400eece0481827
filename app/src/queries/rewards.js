import {api, paged} from './api';

export const {getPoints, enterFriendCode} = api.injectEndpoints({
  endpoints: build => ({
    getPoints: build.infiniteQuery({
      ...paged(() => ({url: '/points'})),
      extraOptions: {saved: 'private'},
      providesTags: ['Points'],
    }),
    enterFriendCode: build.mutation({
      query: data => ({url: '/referral', method: 'POST', data}),
      invalidatesTags: reply => (reply ? ['Me', 'Points'] : []),
    }),
  }),
}).endpoints;
