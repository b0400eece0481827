import assert from 'node:assert/strict';
import {journey} from '#journey';
import {BOTTLE} from '../support/shopClient.js';
import {openSignedIn} from '../support/steps.js';

const EVERY_KIND = [
  {...BOTTLE, qty: 2},
  {
    type: 'custom',
    scent: {
      name: 'Cairo After Dark',
      character: 'bold',
      family: 'oriental',
      noteIds: {top: ['saffron'], heart: ['rose'], base: ['amber', 'vanilla']},
    },
    sizeMl: 50,
    qty: 1,
  },
  {
    type: 'mix',
    scent: {
      name: 'Two Nights',
      mixA: 'nile-dusk',
      mixB: 'khan-nights',
      ratioA: 70,
    },
    sizeMl: 50,
    qty: 1,
  },
  {
    type: 'discoveryBox',
    sampleIds: ['nile-dusk', 'khan-nights', 'attarine'],
    qty: 1,
  },
];

journey(
  'Acceptance check 8: a shipped order raises a notice and shows on the timeline',
  async ({phone, shop}) => {
    const [mona, staff] = [await shop.signUp(), await shop.staff()];
    const placed = await shop.placeOrder(mona);
    const order = await shop.moveOrder(placed, 'preparing', staff);
    await openSignedIn(phone, mona, '/orders');
    await phone.see('Preparing');
    await phone.notSeeControl('View order');

    await shop.moveOrder(order, 'shipped', staff);
    await phone.returnToApp();
    await phone.see(`Order ${order.number} has shipped.`);
    await phone.tap('View order');
    await phone.seeLabel(/^Shipped: \d+ \w+ \d{4}, \d+:\d\d [ap]m$/);
    await phone.seeLabel('Out for delivery: not yet');
    await phone.notSeeControl('Cancel order');
  },
);

journey(
  'a step taken while the phone was away is announced on its return',
  async ({phone, shop}) => {
    const [mona, staff] = [await shop.signUp(), await shop.staff()];
    const placed = await shop.placeOrder(mona);
    await openSignedIn(phone, mona, '/orders');
    await phone.see('Placed');
    const confirmed = await shop.moveOrder(placed, 'confirmed', staff);
    await phone.open();
    await phone.see(`Order ${placed.number} is confirmed.`);

    await shop.moveOrder(confirmed, 'preparing', staff);
    await phone.setOffline(true);
    await phone.see('Offline');
    await phone.setOffline(false);
    await phone.see(`Order ${placed.number} is being prepared.`);
  },
);

journey(
  'with order updates off there is no notice, and tracking still works',
  async ({phone, shop}) => {
    const [mona, staff] = [await shop.signUp(), await shop.staff()];
    const order = await shop.placeOrder(mona);
    await openSignedIn(phone, mona, '/orders');
    await phone.see(/^Notifications are off/);
    await phone.open('/account/notifications');
    await phone.tap(/^Order updates,/);
    await phone.seeControl(/^Order updates,/, {checked: false});

    await phone.open('/orders');
    await phone.see('Placed');
    await shop.moveOrder(order, 'shipped', staff);
    await phone.returnToApp();
    await phone.see('Shipped');
    await phone.notSeeControl('View order');
  },
);

journey(
  'an order shows what each line holds, reaches support and can be cancelled',
  async ({phone, shop}) => {
    const [mona, staff] = [await shop.signUp(), await shop.staff()];
    await shop.givePoints(mona, 300);
    const order = await shop.placeOrder(mona, {items: EVERY_KIND, points: 300});
    await shop.call('PATCH', '/notes/amber', {name: 'Ambergris'}, staff);
    await openSignedIn(phone, mona, '/orders');
    await phone.tap(new RegExp(`^Order ${order.number}, Placed`));
    await phone.see('Quantity: 2 · 800 EGP each');
    await phone.see('Base: Amber, Vanilla');
    await phone.see('35 ml of Nile Dusk');
    await phone.see('Nile Dusk, Khan Nights, Attarine');
    await phone.tap('Contact support');
    await phone.seeLinkOpened(new RegExp(`order%20${order.number}`));

    await phone.tap('Cancel order');
    await phone.tap('Yes, cancel it');
    await phone.seeLabel(/^Cancelled: /);
    await phone.notSee('Delivered');
    await phone.notSeeControl('Cancel order');
    assert.equal((await shop.get('/points', mona)).balance, 300);
  },
);

journey(
  'a late cancellation is refused with the reason',
  async ({phone, shop}) => {
    const [mona, staff] = [await shop.signUp(), await shop.staff()];
    const order = await shop.placeOrder(mona);
    await openSignedIn(phone, mona, `/orders/${order.id}`);
    await phone.tap('Cancel order');
    await shop.moveOrder(order, 'preparing', staff);
    await phone.tap('Yes, cancel it');
    await phone.see(/^It is too late to cancel this here/);
    await phone.seeLabel(/^Preparing: \d/);
  },
);

journey("another customer's order is not found", async ({phone, shop}) => {
  const order = await shop.placeOrder(await shop.signUp());
  const omar = await shop.signUp({name: 'Omar', email: 'omar@example.com'});
  await openSignedIn(phone, omar, `/orders/${order.id}`);
  await phone.see("We can't find this order");
  await phone.tap('See your orders');
  await phone.see('No orders yet');
});
