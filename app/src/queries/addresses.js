import {api} from './api';

export const {getAddresses, saveAddress, removeAddress} = api.injectEndpoints({
  endpoints: build => ({
    getAddresses: build.query({
      query: () => '/addresses',
      transformResponse: ({items}) => items,
      extraOptions: {saved: 'private'},
      providesTags: ['Addresses'],
    }),
    saveAddress: build.mutation({
      query: ({id, ...data}) =>
        id
          ? {url: `/addresses/${encodeURIComponent(id)}`, method: 'PUT', data}
          : {url: '/addresses', method: 'POST', data},
      invalidatesTags: ['Addresses'],
    }),
    removeAddress: build.mutation({
      query: id => ({
        url: `/addresses/${encodeURIComponent(id)}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Addresses'],
    }),
  }),
}).endpoints;
