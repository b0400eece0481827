import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {signedOut, tokenExpired} from './account';

// Reads of one entity (a product's reviews, an order) would otherwise pile up for ever.
const MOST_ENTITY_REPLIES = 100;

export const replyKey = (endpointName, arg) =>
  arg === undefined ? endpointName : `${endpointName}:${JSON.stringify(arg)}`;

const isSavedRead = ({type, meta}) =>
  type.endsWith('executeQuery/fulfilled') && Boolean(meta.baseQueryMeta?.saved);

/** The last good reply of each saved read, which screens draw until a fresh one comes. */
export const repliesSlice = createSlice({
  name: 'replies',
  initialState: {restored: false, byKey: {}},
  reducers: {
    repliesRestored(replies, {payload: byKey}) {
      replies.restored = true;
      for (const [key, reply] of Object.entries(byKey)) {
        replies.byKey[key] ??= reply;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isSavedRead, ({byKey}, {payload, meta}) => {
        const key = replyKey(meta.arg.endpointName, meta.arg.originalArgs);
        const data = payload?.pages
          ? {pages: payload.pages.slice(0, 1)}
          : payload;
        byKey[key] = Object.freeze({scope: meta.baseQueryMeta.saved, data});
        Object.keys(byKey)
          .filter(each => each.includes(':'))
          .slice(0, -MOST_ENTITY_REPLIES)
          .forEach(oldest => delete byKey[oldest]);
      })
      .addMatcher(isAnyOf(signedOut, tokenExpired), ({byKey}) => {
        Object.keys(byKey)
          .filter(key => byKey[key].scope === 'private')
          .forEach(key => delete byKey[key]);
      }),
  selectors: {
    selectReply: (replies, key) => replies.byKey[key]?.data,
    selectRepliesRestored: replies => replies.restored,
  },
});

export const {repliesRestored} = repliesSlice.actions;
export const {selectReply, selectRepliesRestored} = repliesSlice.selectors;
