import {api} from '../queries/api';
import {signedIn, signedOut} from './account';

/** Takes the server's `{token, user}`. A guest's cart stays; another user's does not. */
export const startSession = session => (dispatch, getState) => {
  const {ownerId} = getState().account;
  if (ownerId !== null && ownerId !== session.user.id) {
    dispatch(signedOut());
  }
  dispatch(api.util.resetApiState());
  dispatch(signedIn(session));
};

export const endSession = () => dispatch => {
  dispatch(signedOut());
  dispatch(api.util.resetApiState());
};
