import {api} from './api';

export const {getSubscription, putSubscription} = api
  .enhanceEndpoints({addTagTypes: ['Subscription']})
  .injectEndpoints({
    endpoints: build => ({
      getSubscription: build.query({
        query: () => '/subscription',
        extraOptions: {saved: 'private'},
        providesTags: ['Subscription'],
      }),
      putSubscription: build.mutation({
        query: data => ({url: '/subscription', method: 'PUT', data}),
        invalidatesTags: ['Subscription'],
      }),
    }),
  }).endpoints;
