import assert from 'node:assert/strict';
import {setTimeout as pause} from 'node:timers/promises';
import {journey} from '#journey';
import {openSignedIn} from '../support/steps.js';

const removeButton = name => `Remove ${name} from favourites`;

/** The phone syncs behind the screen, so this waits for the account to catch up. */
async function accountHolds(shop, customer, expectedIds) {
  let ids;
  for (let tries = 0; tries < 200; tries += 1) {
    const {items} = await shop.get('/favourites', customer);
    ids = items.map(item => item.productId).sort();
    if (ids.join() === expectedIds.join()) {
      break;
    }
    await pause(100);
  }
  assert.deepEqual(ids, expectedIds);
}

async function customerWith(shop, productIds) {
  const customer = await shop.signUp();
  await shop.call('POST', '/favourites/merge', {productIds}, customer);
  return customer;
}

journey('Acceptance check 1: guest favourites merge', async ({phone, shop}) => {
  const signIn = {email: 'salma@example.com', password: 'oud after dark'};
  await phone.open();
  await phone.tap('Favourite Nile Dusk');
  await phone.tap('Favourites');
  await phone.see(/^Saved on this phone/);
  await phone.tap('Sign in');
  await phone.tap('Create an account');
  await phone.type('Name', 'Salma Nour');
  await phone.type('Email or mobile number', signIn.email);
  await phone.type('Password', signIn.password);
  await phone.tap('Sign up', {role: 'button'});
  await phone.seeControl('Sign out');

  await phone.tap('Favourites');
  await phone.seeControl(removeButton('Nile Dusk'));
  await phone.notSee(/^Saved on this phone/);
  const customer = await shop.call('POST', '/auth/login', signIn);
  await accountHolds(shop, customer, ['nile-dusk']);

  await phone.tap('Account');
  await phone.tap('Sign out');
  await phone.tap('Favourites');
  await phone.see('No favourites yet');
});

journey(
  'changes made offline reach the account, beside those of another phone',
  async ({phone, shop}) => {
    const customer = await customerWith(shop, [
      'attarine',
      'karnak-embers',
      'nile-dusk',
    ]);
    await openSignedIn(phone, customer, '/favourites');
    await phone.seeControl(removeButton('Attarine'));
    await phone.see('Karnak Embers');
    await shop.call('DELETE', '/favourites/karnak-embers', undefined, customer);
    await shop.call(
      'POST',
      '/favourites/merge',
      {productIds: ['white-desert']},
      customer,
    );

    await phone.setOffline(true);
    await phone.tap(removeButton('Attarine'));
    await phone.tap('Home');
    await phone.tap('Favourite Khan Nights');
    await phone.open('/favourites');
    await phone.seeControl(removeButton('Khan Nights'));
    await phone.notSee('Attarine');

    await phone.setOffline(false);
    await accountHolds(shop, customer, [
      'khan-nights',
      'nile-dusk',
      'white-desert',
    ]);
    await phone.see('White Desert');
    await phone.notSee('Karnak Embers');
    await phone.notSee('Attarine');
  },
);

journey(
  'a retired favourite is flagged, and a removal can be undone',
  async ({phone, shop}) => {
    const customer = await customerWith(shop, ['attarine', 'nile-dusk']);
    await shop.call(
      'PATCH',
      '/products/attarine',
      {active: false},
      await shop.staff(),
    );
    await openSignedIn(phone, customer, '/favourites');
    await phone.see('No longer available');
    await phone.tap(removeButton('Attarine'));
    await accountHolds(shop, customer, ['nile-dusk']);

    await phone.tap(removeButton('Nile Dusk'));
    await phone.see('No favourites yet');
    await phone.tap('Undo');
    await phone.see('Nile Dusk');
    await accountHolds(shop, customer, ['nile-dusk']);
  },
);
