import {api, paged} from './api';

const orderUrl = id => `/orders/${encodeURIComponent(id)}`;

/** What an order's life can change: its lists, the balance, and the right to review or be referred. */
export const ORDER_TAGS = ['Orders', 'Points', 'Me', 'Reviews'];
export const PRICE_TAGS = ['Catalogue', 'Config', 'Points'];

export const {getQuote, createOrder, getOrders, getOrder, changeOrderStatus} =
  api.injectEndpoints({
    endpoints: build => ({
      getQuote: build.query({
        query: data => ({url: '/orders/quote', method: 'POST', data}),
        providesTags: PRICE_TAGS,
      }),
      createOrder: build.mutation({
        query: ({key, body}) => ({
          url: '/orders',
          method: 'POST',
          headers: {'Idempotency-Key': key},
          data: body,
        }),
        invalidatesTags: order => (order ? ORDER_TAGS : []),
      }),
      getOrders: build.infiniteQuery({
        ...paged(() => ({url: '/orders'})),
        extraOptions: {saved: 'private'},
        providesTags: ['Orders'],
      }),
      getOrder: build.query({
        query: orderUrl,
        extraOptions: {saved: 'private'},
        providesTags: ['Orders'],
      }),
      changeOrderStatus: build.mutation({
        query: ({id, ...data}) => ({
          url: `${orderUrl(id)}/status`,
          method: 'PATCH',
          data,
        }),
        invalidatesTags: ORDER_TAGS,
      }),
    }),
  }).endpoints;

/** Files the fresh quote that came with a refused order as the reply to that cart's `getQuote`. */
export const rememberQuote = ({items, points, address}, quote) =>
  api.util.upsertQueryEntries([
    {
      endpointName: getQuote.name,
      arg: {items, points, governorate: address.governorate},
      value: quote,
    },
  ]);

/** Lets the confirmation draw a new order at once, even if the connection has just gone. */
export const rememberOrder = order =>
  api.util.upsertQueryEntries([
    {endpointName: getOrder.name, arg: order.id, value: order},
  ]);
