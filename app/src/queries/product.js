import {api} from './api';

/** For a product that the saved catalogue lacks: a retired one, or a new one behind a link. */
export const {getProduct} = api.injectEndpoints({
  endpoints: build => ({
    getProduct: build.query({
      query: id => `/products/${encodeURIComponent(id)}`,
      extraOptions: {saved: 'public'},
    }),
  }),
}).endpoints;
