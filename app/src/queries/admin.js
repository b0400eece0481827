import {api, paged} from './api';

// A large photo on a slow connection needs far longer than a JSON call.
const UPLOAD_TIMEOUT_MS = 180_000;

const at = (collection, id) => `${collection}/${encodeURIComponent(id)}`;

const staffList = (url, tag) => ({
  ...paged(params => ({url, params})),
  providesTags: [tag],
});

/** A new entry comes with its id, so sending it again after a lost reply cannot add it twice. */
const saveIn = collection => ({
  async queryFn({id, isNew, ...data}, _, __, send) {
    if (isNew) {
      const created = await send({
        url: collection,
        method: 'POST',
        data: {id, ...data},
      });
      if (created.error?.code !== 'id_taken') {
        return created;
      }
    }
    return send({url: at(collection, id), method: 'PATCH', data});
  },
  invalidatesTags: saved => (saved ? ['Catalogue'] : []),
});

export const {
  getBoardOrders,
  getAllProducts,
  getProductToEdit,
  saveProduct,
  saveNote,
  uploadPhoto,
  getConsultationQueue,
  getReviewQueue,
  moderateReview,
  getAllSubscriptions,
  settleShipment,
  getSettingsToEdit,
  saveSettings,
  issueResetCode,
} = api
  .enhanceEndpoints({addTagTypes: ['Consultations', 'Subscription']})
  .injectEndpoints({
    endpoints: build => ({
      getBoardOrders: build.infiniteQuery(staffList('/admin/orders', 'Orders')),
      getAllProducts: build.query({
        query: () => '/admin/products',
        transformResponse: ({items}) => items,
        providesTags: ['Catalogue'],
      }),
      getProductToEdit: build.query({
        query: id => at('/products', id),
        // An editor must never start from an earlier copy.
        keepUnusedDataFor: 0,
      }),
      saveProduct: build.mutation(saveIn('/products')),
      saveNote: build.mutation(saveIn('/notes')),
      uploadPhoto: build.mutation({
        query({file, onProgress}) {
          const data = new FormData();
          data.append('file', file);
          return {
            url: '/media',
            method: 'POST',
            data,
            headers: {'Content-Type': 'multipart/form-data'},
            onUploadProgress: ({progress = 0}) => onProgress(progress),
            timeoutMs: UPLOAD_TIMEOUT_MS,
          };
        },
      }),
      getConsultationQueue: build.infiniteQuery(
        staffList('/admin/consultations', 'Consultations'),
      ),
      getReviewQueue: build.infiniteQuery(
        staffList('/admin/reviews', 'Reviews'),
      ),
      moderateReview: build.mutation({
        query: ({id, ...data}) => ({
          url: at('/reviews', id),
          method: 'PATCH',
          data,
        }),
        invalidatesTags: ['Reviews', 'Catalogue'],
      }),
      getAllSubscriptions: build.infiniteQuery(
        staffList('/admin/subscriptions', 'Subscription'),
      ),
      settleShipment: build.mutation({
        query: ({id, step}) => ({
          url: `${at('/admin/subscriptions', id)}/${step}`,
          method: 'POST',
        }),
        invalidatesTags: ['Subscription', 'Orders'],
      }),
      getSettingsToEdit: build.query({
        query: () => '/config',
        keepUnusedDataFor: 0,
      }),
      saveSettings: build.mutation({
        query: data => ({url: '/admin/settings', method: 'PATCH', data}),
        invalidatesTags: ['Config'],
      }),
      issueResetCode: build.mutation({
        query: data => ({url: '/admin/reset-codes', method: 'POST', data}),
      }),
    }),
  }).endpoints;
