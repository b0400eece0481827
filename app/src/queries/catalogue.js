import {STARTER_NOTES} from '@fragrance-shop/rules';
import {createSelector} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {selectReply, selectRepliesRestored} from '../store/replies';
import {api} from './api';
import {allReads, useRead} from './useRead';

const FRESH_FOR_SECONDS = 60;

/** A whole list that is sent, parsed and saved again only when its ETag has changed. */
const wholeList = url => ({
  async queryFn(_, {getState, endpoint}, __, baseQuery) {
    const known = selectReply(getState(), endpoint);
    const headers = known?.etag ? {'If-None-Match': known.etag} : {};
    const {data, meta, error} = await baseQuery({url, headers});
    if (error) {
      return {error};
    }
    // Frozen at the top, the list is not walked product by product by Immer.
    const list =
      meta.status === 304 ? known : {items: data.items, etag: meta.etag};
    return {data: Object.freeze(list), meta};
  },
  extraOptions: {saved: 'public'},
  structuralSharing: false,
  providesTags: ['Catalogue'],
});

const {getProduct, getProducts, getNotes, getConfig} = api.injectEndpoints({
  endpoints: build => ({
    getProducts: build.query(wholeList('/products')),
    getProduct: build.query({
      query: id => `/products/${encodeURIComponent(id)}`,
      extraOptions: {saved: 'public'},
    }),
    getNotes: build.query(wholeList('/notes')),
    getConfig: build.query({
      query: () => '/config',
      extraOptions: {saved: 'public'},
      providesTags: ['Config'],
    }),
  }),
}).endpoints;

export {getProduct};

const NO_PRODUCTS = [];
const byId = items => new Map(items.map(item => [item.id, item]));
const selectProducts = state =>
  selectReply(state, 'getProducts')?.items ?? NO_PRODUCTS;
const selectNotes = state =>
  selectReply(state, 'getNotes')?.items ?? STARTER_NOTES;

export const selectSettings = state => selectReply(state, 'getConfig');

/** Also the context that the rules' `priceLine` takes. `settings` is undefined until first fetched. */
export const selectCatalogue = createSelector(
  selectProducts,
  createSelector(selectProducts, byId),
  selectNotes,
  createSelector(selectNotes, byId),
  selectSettings,
  (products, productsById, notes, notesById, settings) => ({
    products,
    productsById,
    notes,
    notesById,
    settings,
  }),
);

export const useCatalogue = () => useSelector(selectCatalogue);

/** One read for `Loaded`, covering products, notes and settings. Its `data` is the catalogue. */
export function useCatalogueRead() {
  const options = {
    // The saved ETags must be back first.
    skip: !useSelector(selectRepliesRestored),
    refetchOnMountOrArgChange: FRESH_FOR_SECONDS,
  };
  const all = allReads([
    useRead(getProducts, undefined, options),
    useRead(getNotes, undefined, options),
    useRead(getConfig, undefined, options),
  ]);
  const catalogue = useCatalogue();
  return {
    ...all,
    data: all.data && catalogue,
    retry: () => !options.skip && all.retry(),
  };
}
