import {api} from './api';

const write = method => ({
  query: data => ({url: '/subscription', method, data}),
  invalidatesTags: ['Subscription'],
});

export const {getSubscription, savePlan, changeSubscriptionStatus} = api
  .enhanceEndpoints({addTagTypes: ['Subscription']})
  .injectEndpoints({
    endpoints: build => ({
      getSubscription: build.query({
        query: () => '/subscription',
        extraOptions: {saved: 'private'},
        providesTags: ['Subscription'],
      }),
      savePlan: build.mutation(write('PUT')),
      changeSubscriptionStatus: build.mutation(write('PATCH')),
    }),
  }).endpoints;
