import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {api} from '../queries/api';
import {readToken, writeToken} from '../services/keychain';
import {accountSlice} from './account';
import {cartSlice} from './cart';
import {checkoutSlice} from './checkout';
import {connectionSlice} from './connection';
import {draftSlice} from './draft';
import {favouritesSlice} from './favourites';
import {keepReplies, readReplies} from './keepReplies';
import {orderWatchSlice} from './orderWatch';
import {preferencesSlice} from './preferences';
import {repliesSlice} from './replies';
import {sampleBoxSlice} from './sampleBox';
import {createWriter, readSaved, writeSaved} from './saved';

const SAVED_SLICES = [
  cartSlice,
  checkoutSlice,
  draftSlice,
  favouritesSlice,
  orderWatchSlice,
  preferencesSlice,
  sampleBoxSlice,
];

// A full disk must not stop the shop: the value stays in memory and is written at its next change.
const carryOn = () => {};

async function readAccount() {
  const [saved, token] = await Promise.all([
    readSaved('account'),
    readToken().catch(() => null),
  ]);
  if (saved?.user && token) {
    return {...saved, token};
  }
  // The iOS keychain outlives the app, so a token with no saved user is a past install's.
  if (token) {
    await writeToken(null).catch(carryOn);
  }
  return {token: null, user: null, ownerId: saved?.ownerId ?? null};
}

const writeAccount = ({token, ...account}) =>
  Promise.all([writeToken(token), writeSaved('account', account)]);

async function readState() {
  const [account, ...slices] = await Promise.all([
    readAccount(),
    ...SAVED_SLICES.map(async ({name, getInitialState}) => ({
      [name]: {...getInitialState(), ...(await readSaved(name))},
    })),
  ]);
  return Object.assign({account}, ...slices);
}

/**
 * Builds the store from what the phone has saved. Thunks get `saveNow(sliceName)`,
 * which resolves once that slice is on the phone and rejects if it could not be stored.
 */
export async function openStore() {
  const [stateReading, replyReading] = [readState(), readReplies()];
  const preloadedState = await stateReading;
  const writers = {account: createWriter(writeAccount, preloadedState.account)};
  for (const {name} of SAVED_SLICES) {
    const write = value => writeSaved(name, value);
    writers[name] = createWriter(write, preloadedState[name]);
  }
  const saveNow = name => writers[name](store.getState()[name]);

  const store = configureStore({
    reducer: combineSlices(
      api,
      accountSlice,
      connectionSlice,
      repliesSlice,
      ...SAVED_SLICES,
    ),
    preloadedState,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: {saveNow}},
        // These debug checks would walk the whole catalogue at every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

  let previous = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    Object.keys(writers)
      .filter(name => state[name] !== previous[name])
      .forEach(name => saveNow(name).catch(carryOn));
    previous = state;
  });
  keepReplies(store, replyReading, carryOn);
  return store;
}
