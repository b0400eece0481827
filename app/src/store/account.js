import {createSlice} from '@reduxjs/toolkit';

// `ownerId` outlives an expired token: it says whose cart, draft and pending order these are.
const initialState = {token: null, user: null, ownerId: null};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (_, {payload: {token, user}}) => ({
      token,
      user,
      ownerId: user.id,
    }),
    profileLoaded(account, {payload: user}) {
      if (account.user?.id === user.id) {
        account.user = user;
      }
    },
    /** True while a request to delete the account has had no answer. */
    deletionPending(account, {payload: isPending}) {
      account.isDeleting = isPending;
    },
    tokenExpired: ({ownerId}) => ({...initialState, ownerId}),
    /** Every slice that holds something private resets on this action. */
    signedOut: () => initialState,
  },
  selectors: {
    selectUser: account => account.user,
    selectToken: account => account.token,
    selectHasExpired: account => account.ownerId !== null && !account.user,
  },
});

export const {
  signedIn,
  profileLoaded,
  deletionPending,
  tokenExpired,
  signedOut,
} = accountSlice.actions;
/** After a deletion whose reply was lost, a refused token means that it went through. */
export const tokenRefused = () => (dispatch, getState) =>
  dispatch(getState().account.isDeleting ? signedOut() : tokenExpired());

export const {selectUser, selectToken, selectHasExpired} =
  accountSlice.selectors;
