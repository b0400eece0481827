import assert from 'node:assert/strict';
import {journey} from '#journey';
import {reachCheckout, THANK_YOU, typeAddress} from '../support/buySteps.js';

const UNANSWERED = "We're still confirming your order";
const TOTAL_CHANGED =
  'The total has changed. Check the new total before you order.';
const ORDERING = {method: 'POST', path: '/orders'};
const FAILING = {...ORDERING, refuse: {status: 500, code: 'server_error'}};

const ordersOf = async (shop, customer) =>
  (await shop.get('/orders', customer)).items;

async function seeOnlyOrder(phone, shop, customer) {
  await phone.see(THANK_YOU);
  const orders = await ordersOf(shop, customer);
  assert.equal(orders.length, 1);
  await phone.see(`Order ${orders[0].number}`);
  return orders[0];
}

journey(
  'a double tap and a lost reply make one order and take the points once',
  async ({phone, shop}) => {
    const mona = await reachCheckout(phone, shop, {points: 1000});
    await phone.type('Points to redeem', '500');
    await phone.seeControl('Place order · 810 EGP');
    await shop.switches({...ORDERING, dropReply: true});
    await phone.doubleTap('Place order · 810 EGP');
    await phone.see(UNANSWERED);
    await shop.switches({});

    await seeOnlyOrder(phone, shop, mona);
    assert.equal((await shop.get('/points', mona)).balance, 500);
  },
);

journey(
  'an order cut off by an app kill locks the cart and is found at the next launch',
  async ({phone, shop}) => {
    const mona = await reachCheckout(phone, shop);
    await shop.switches({...ORDERING, dropReply: true});
    await phone.tap(/^Place order/);
    await phone.see(UNANSWERED);
    const [made] = await ordersOf(shop, mona);

    await phone.open('/product/nile-dusk');
    await phone.tap(/^Add to cart/);
    await phone.see(/^Your last order is still being confirmed/);
    await phone.tap('View cart');
    await phone.see(UNANSWERED);
    await phone.notSeeControl('Remove Nile Dusk');

    await shop.switches(FAILING);
    await phone.open('/cart');
    await phone.see(UNANSWERED);
    await shop.switches({});
    await phone.open('/cart');
    const order = await seeOnlyOrder(phone, shop, mona);
    assert.equal(order.number, made.number);
  },
);

journey('a server error keeps the order for Retry', async ({phone, shop}) => {
  const mona = await reachCheckout(phone, shop);
  await shop.switches(FAILING);
  await phone.tap(/^Place order/);
  await phone.see(UNANSWERED);
  await shop.switches({});
  await phone.tap('Retry');
  await seeOnlyOrder(phone, shop, mona);
});

journey(
  'a changed price gives no order until it is accepted',
  async ({phone, shop}) => {
    const mona = await reachCheckout(phone, shop);
    const {sizes} = await shop.get('/products/nile-dusk');
    await shop.call(
      'PATCH',
      '/products/nile-dusk',
      {sizes: sizes.map(size => ({...size, priceEGP: size.priceEGP + 100}))},
      await shop.staff(),
    );
    await phone.tap('Place order · 860 EGP');
    await phone.see(TOTAL_CHANGED);
    await phone.see('The price changed from 800 EGP to 900 EGP');

    await phone.open('/checkout');
    await phone.seeControl('Place order · 960 EGP', {disabled: true});
    assert.deepEqual(await ordersOf(shop, mona), []);
    await phone.tap('Accept the new total of 960 EGP');
    await phone.tap('Place order · 960 EGP');
    assert.equal((await seeOnlyOrder(phone, shop, mona)).total, 960);
  },
);

journey(
  'points spent on another phone give no order until the new total is accepted',
  async ({phone, shop}) => {
    const mona = await reachCheckout(phone, shop, {points: 500});
    await phone.tap('Use 500');
    await phone.seeControl('Place order · 810 EGP');
    await shop.switches(FAILING);
    await phone.tap('Place order · 810 EGP');
    await phone.see(UNANSWERED);
    await shop.switches({});
    await shop.placeOrder(mona, {points: 500});

    await phone.tap('Retry');
    await phone.see(/^Lowered to 0 points/);
    await phone.seeControl('Place order · 860 EGP', {disabled: true});
    await phone.seeControl('Accept the new total of 860 EGP');
    assert.equal((await ordersOf(shop, mona)).length, 1);
  },
);

journey(
  'an expired token keeps the order, which goes through after signing in again',
  async ({phone, shop}) => {
    const mona = await reachCheckout(phone, shop);
    await phone.tap('A new address');
    await typeAddress(phone);
    await phone.type('Street details', '5 Shagaret El Dor');
    // A new password ends every other sign-in, the phone's included.
    const newPassword = 'oud in the morning';
    const change = {currentPassword: mona.password, newPassword};
    await shop.call('POST', '/me/password', change, mona);
    await phone.tap('Place order · 860 EGP');
    await phone.see('Please sign in again. Your cart is still here.');

    await phone.open('/cart');
    await phone.tap('Sign in to finish');
    await phone.type('Email or mobile number', mona.user.email);
    await phone.type('Password', newPassword);
    await phone.tap('Sign in', {role: 'button'});
    const order = await seeOnlyOrder(phone, shop, mona);
    assert.equal(order.addressSnapshot.street, '5 Shagaret El Dor');
  },
);

journey(
  'an order killed before the shop saw it is sent at the next launch',
  async ({phone, shop}) => {
    const mona = await reachCheckout(phone, shop);
    await shop.switches({...ORDERING, silent: true});
    await phone.tap(/^Place order/);
    await phone.see('Placing your order…');

    await shop.switches(FAILING);
    await phone.open('/cart');
    await phone.see(UNANSWERED);
    await shop.switches({});
    await phone.open();
    await phone.tap('View order');
    await seeOnlyOrder(phone, shop, mona);
  },
);
