import axios from 'axios';
import {serverAddress} from '../services/serverAddress';
import {selectToken, tokenRefused} from '../store/account';
import {offlineChanged, selectOffline} from '../store/connection';

const TIMEOUT_MS = 15_000;

async function send({timeoutMs = TIMEOUT_MS, ...request}) {
  // axios's own timeout does not always fire on Android.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    return await axios.request({
      ...request,
      baseURL: serverAddress(),
      signal: deadline.signal,
      validateStatus: null,
    });
  } catch {
    return {failure: deadline.signal.aborted ? 'timeout' : 'offline'};
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Takes a path or an axios request. An error is the server's refusal with its `status`, or
 * `{code}` alone when no answer came. `saved` ('public' or 'private') keeps a read on the phone.
 */
export async function baseQuery(request, {getState, dispatch}, {saved} = {}) {
  const options = typeof request === 'string' ? {url: request} : request;
  const needsToken = saved !== 'public' && !options.headers?.Authorization;
  const token = needsToken ? selectToken(getState()) : null;
  const {failure, status, data, headers} = await send({
    ...options,
    headers: {
      ...options.headers,
      ...(token && {Authorization: `Bearer ${token}`}),
    },
  });

  if (selectOffline(getState()) !== Boolean(failure)) {
    dispatch(offlineChanged(Boolean(failure)));
  }
  if (failure) {
    return {error: {code: failure}};
  }
  // A slow reply to the last user must never reach the next one.
  if (token && token !== selectToken(getState())) {
    return {error: {code: 'unauthenticated', status: 401}};
  }
  if (status === 401 && token) {
    dispatch(tokenRefused());
  }
  if (status >= 400) {
    const refusal = status < 500 && data?.code ? data : {code: 'other'};
    return {error: {...refusal, status}};
  }
  return {data, meta: {saved, status, etag: headers.etag}};
}
