import {api, paged} from './api';

const reviewsOf = id => `/products/${encodeURIComponent(id)}/reviews`;

export const {getReviews, getOwnReview, writeReview} = api.injectEndpoints({
  endpoints: build => ({
    getReviews: build.infiniteQuery({
      ...paged(productId => ({url: reviewsOf(productId)})),
      extraOptions: {saved: 'public'},
      providesTags: ['Reviews'],
    }),
    getOwnReview: build.query({
      query: productId => `${reviewsOf(productId)}/mine`,
      extraOptions: {saved: 'private'},
      // A delivery is what earns the right to review.
      providesTags: ['Reviews', 'Orders'],
    }),
    writeReview: build.mutation({
      query: data => ({url: '/reviews', method: 'POST', data}),
      invalidatesTags: ['Reviews'],
    }),
  }),
}).endpoints;
