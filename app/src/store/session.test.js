import {waitFor} from '@testing-library/react-native';
import axios from 'axios';
import {journey} from '#journey';
import {CAIRO_ADDRESS} from '../../../e2e/support/shopClient';
import {openSignedIn, submitSignIn} from '../../../e2e/support/steps';
import {keyValueStore} from '../services/keyValueStore';

const MONAS_DETAILS = /Mona Adel|mona@|Brazil Street/;
const OMAR = {name: 'Omar Said', email: 'omar@example.com'};

const everythingStored = async () =>
  JSON.stringify(await keyValueStore.getMany(await keyValueStore.getAllKeys()));

/** Lets the server answer the next request under `path`, but keeps the answer from the app until `release`. */
function holdNextReply(path) {
  const held = {};
  const released = new Promise(resolve => (held.release = resolve));
  held.answered = new Promise(resolve => {
    const hold = axios.interceptors.response.use(async reply => {
      if (reply.config.url.startsWith(path)) {
        axios.interceptors.response.eject(hold);
        resolve();
        await released;
      }
      return reply;
    });
  });
  return held;
}

journey(
  'a late reply to one user is neither shown to the next nor saved',
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    const omar = await shop.signUp(OMAR);
    await shop.call('POST', '/addresses', CAIRO_ADDRESS, mona);
    await openSignedIn(phone, mona, '/account');
    const held = holdNextReply('/addresses');
    await phone.tap('Saved addresses');
    await held.answered;
    await phone.tap('Back');
    await phone.tap('Sign out');

    await submitSignIn(phone, omar.user.email, omar.password);
    await phone.tap('Saved addresses');
    await phone.see('No saved addresses');
    held.release();
    await phone.setOffline(true);
    await phone.see('Offline');
    await phone.notSee(/Brazil Street/);

    await phone.open('/account/addresses');
    await phone.see('No saved addresses');
    expect(await everythingStored()).not.toMatch(MONAS_DETAILS);
  },
);

journey(
  "signing out erases what is private and revokes that token, not the next user's",
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    const omar = await shop.signUp(OMAR);
    await shop.call('POST', '/addresses', CAIRO_ADDRESS, mona);
    await openSignedIn(phone, mona, '/account');
    await phone.tap('Saved addresses');
    await waitFor(async () =>
      expect(await everythingStored()).toMatch(/Brazil/),
    );
    const monasPhone = {token: phone.device.token};
    expect(await everythingStored()).not.toContain(monasPhone.token);

    await phone.tap('Back');
    const held = holdNextReply('/devices');
    await phone.tap('Sign out');
    await held.answered;
    await waitFor(async () => {
      expect(phone.device.token).toBeNull();
      expect(await everythingStored()).not.toMatch(MONAS_DETAILS);
    });
    expect(await everythingStored()).toContain('Nile Dusk');

    await submitSignIn(phone, omar.user.email, omar.password);
    await phone.see(OMAR.name);
    held.release();
    await waitFor(() =>
      expect(shop.get('/me', monasPhone)).rejects.toThrow('401'),
    );
    expect((await shop.get('/me', phone.device)).name).toBe(OMAR.name);
  },
);

journey('a token left by a past install is wiped', async ({phone, shop}) => {
  phone.device.token = (await shop.signUp()).token;
  await phone.open('/account');
  await phone.seeControl('Create an account');
  await phone.notSee(/^Please sign in again/);
  expect(phone.device.token).toBeNull();
});

journey(
  'a keychain that throws opens the shop signed out',
  async ({phone, shop}) => {
    await openSignedIn(phone, await shop.signUp());
    phone.device.keychainFails = true;
    await phone.open('/catalogue');
    await phone.see('Nile Dusk');
    await phone.tap('Account');
    await phone.seeControl('Create an account');
  },
);

journey(
  'a token revoked while the app was closed opens on Account',
  async ({phone, shop}) => {
    await openSignedIn(phone, await shop.signUp());
    await phone.close();
    await shop.call('POST', '/auth/logout', undefined, phone.device);
    await phone.open('/catalogue');
    await phone.see('Please sign in again. Your cart is still here.');
    await waitFor(() => expect(phone.device.token).toBeNull());
  },
);
