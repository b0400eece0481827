// A browser has no keystore, which is why a real shop does not serve the preview by default.
const KEY = 'fragrance-shop.token';

export const readToken = async () => localStorage.getItem(KEY);

export const writeToken = async token =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);
