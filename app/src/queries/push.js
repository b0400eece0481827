import {baseQuery} from './baseQuery';

// These skip RTK Query: nothing draws their replies, and sign-out's reset must not cut one short.

export const getOrderChanges = (store, params) =>
  baseQuery({url: '/orders', params}, store);

export const saveDevice = (store, data) =>
  baseQuery({url: '/devices', method: 'POST', data}, store);

export const removeDevice = (store, token) =>
  baseQuery({url: `/devices/${token}`, method: 'DELETE'}, store);
