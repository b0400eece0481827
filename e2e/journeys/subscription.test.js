import assert from 'node:assert/strict';
import {journey} from '#journey';
import {CAIRO_ADDRESS} from '../support/shopClient.js';
import {openSignedIn} from '../support/steps.js';

const TENTH_OF_MARCH = '2031-03-10T10:00:00Z';

journey('a subscription runs to its first order', async ({phone, shop}) => {
  await shop.setClock(TENTH_OF_MARCH);
  const mona = await shop.signUp();
  await openSignedIn(phone, mona, '/subscription');
  await phone.see('600 EGP a month, plus delivery');
  await phone.tap('Start subscription');
  await phone.see('Choose at least one family.');
  await phone.see('Choose a delivery address.');

  await phone.tap('Floral', {role: 'checkbox'});
  await phone.tap(/^Delivery day/);
  await phone.tap('Day 15 of the month');
  await phone.tap('Add an address');
  await phone.type('Mobile number', '01001234567');
  await phone.tap(/^Governorate/);
  await phone.tap('Giza');
  await phone.type('City or area', 'Dokki');
  await phone.type('Street details', '3 Tahrir Street');
  await phone.tap('Save address');
  await phone.seeControl(/3 Tahrir Street/, {role: 'radio', checked: true});
  await phone.see('660 EGP a month, including 60 EGP delivery');
  await phone.doubleTap('Start subscription');
  await phone.see('Next order on 15 Mar 2031');

  await shop.setClock('2031-03-15T10:00:00Z');
  await phone.returnToApp();
  await phone.see('Next order on 15 Apr 2031');
  const {items: orders} = await shop.get('/orders', mona);
  assert.deepEqual(
    orders.map(({total, payment}) => ({total, payment})),
    [{total: 660, payment: 'cod'}],
  );
  await phone.open('/orders');
  await phone.see(new RegExp(orders[0].number));

  await phone.open('/account/addresses');
  await phone.tap('Remove 3 Tahrir Street');
  await phone.tap('Remove address');
  await phone.see(/^Your subscription is delivered here/);
});

journey(
  'a subscription is paused, changed, resumed and cancelled; a failure leaves it as it was',
  async ({phone, shop}) => {
    await shop.setClock(TENTH_OF_MARCH);
    const mona = await shop.signUp();
    const {id} = await shop.call('POST', '/addresses', CAIRO_ADDRESS, mona);
    const plan = {families: ['woody'], deliveryDay: 20, addressId: id};
    await shop.call('PUT', '/subscription', plan, mona);
    await openSignedIn(phone, mona, '/subscription');
    await phone.see('Active');

    await shop.switches({path: '/subscription', refuse: {status: 500}});
    await phone.tap('Pause');
    await phone.see('Something went wrong. Please try again.');
    await phone.see('Next order on 20 Mar 2031');
    await shop.switches({});
    await phone.tap('Pause');
    await phone.see('No orders until you resume');

    await phone.tap('Change families, day or address');
    await phone.tap('Oriental', {role: 'checkbox'});
    await phone.tap(/^Delivery day/);
    await phone.tap('Day 28 of the month');
    await phone.tap('Save changes');
    await phone.see('Woody and Oriental');
    await phone.see('Paused');
    await phone.tap('Resume');
    await phone.see('Next order on 28 Mar 2031');

    await phone.tap('Cancel subscription');
    await phone.tap('Yes, cancel it');
    await phone.seeControl('Start subscription');
    await shop.setClock('2031-03-28T10:00:00Z');
    assert.deepEqual((await shop.get('/orders', mona)).items, []);
  },
);
