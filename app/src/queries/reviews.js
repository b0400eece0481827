import {api, paged} from './api';

const PAGE_SIZE = 5;

const reviewsUrl = productId =>
  `/products/${encodeURIComponent(productId)}/reviews`;

export const {getReviews, getOwnReview, writeReview} = api.injectEndpoints({
  endpoints: build => ({
    getReviews: build.infiniteQuery({
      ...paged(productId => ({
        url: reviewsUrl(productId),
        params: {limit: PAGE_SIZE},
      })),
      extraOptions: {saved: 'public'},
      providesTags: ['Reviews'],
    }),
    getOwnReview: build.query({
      query: productId => `${reviewsUrl(productId)}/mine`,
      extraOptions: {saved: 'private'},
      providesTags: ['Reviews'],
    }),
    writeReview: build.mutation({
      query: data => ({url: '/reviews', method: 'POST', data}),
      invalidatesTags: ['Reviews'],
    }),
  }),
}).endpoints;
