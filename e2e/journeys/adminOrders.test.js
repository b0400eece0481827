import assert from 'node:assert/strict';
import {journey} from '#journey';
import {openSignedIn} from '../support/steps.js';

const MADE_TO_ORDER = [
  {
    type: 'custom',
    scent: {
      name: 'Cairo After Dark',
      character: 'bold',
      family: 'oriental',
      noteIds: {top: ['saffron'], heart: ['rose'], base: ['amber', 'oud']},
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
      ratioA: 30,
    },
    sizeMl: 50,
    qty: 1,
  },
];

const rowOf = order => new RegExp(`^${order.number} ·`);

journey('a customer cannot open Admin', async ({phone, shop}) => {
  await openSignedIn(phone, await shop.signUp(), '/admin/orders');
  await phone.see('This area is for shop staff');
});

journey(
  'staff see what to make and take an order to the door',
  async ({phone, shop}) => {
    const [customer, staff] = [await shop.signUp(), await shop.staff()];
    const order = await shop.placeOrder(customer, {items: MADE_TO_ORDER});
    await shop.call('PATCH', '/notes/amber', {name: 'Labdanum'}, staff);

    await openSignedIn(phone, staff, '/account');
    await phone.tap(/^Admin/);
    await phone.tap('Order board, 1 open');
    await phone.seeControl('Placed (1)', {checked: true});
    await phone.tap(rowOf(order));
    await phone.see('Collect 1,660 EGP');
    await phone.see(/Amber, Oud/);
    await phone.see(/Nile Dusk.*15 ml|15 ml.*Nile Dusk/);
    await phone.notSeeControl('Mark delivered');
    await phone.tap('WhatsApp');
    await phone.seeLinkOpened(new RegExp(`201001234567.*${order.number}`));

    for (const step of ['Confirm order', 'Start preparing', 'Mark shipped']) {
      await phone.tap(step);
    }
    await phone.tap('Mark out for delivery');
    await phone.notSeeControl('Cancel order');
    await phone.tap('Mark delivered');
    await phone.tap('Yes, delivered');
    await phone.notSee('Collect 1,660 EGP');
    assert.equal((await shop.get('/points', customer)).balance, 160);

    await phone.tap('Back');
    await phone.see('No orders at this step');
    await phone.tap('Delivered (1)');
    await phone.seeControl(rowOf(order));
  },
);

journey(
  'the board finds an order by number or by a phone as people type it',
  async ({phone, shop}) => {
    const [customer, staff] = [await shop.signUp(), await shop.staff()];
    const [first, second] = [
      await shop.placeOrder(customer),
      await shop.placeOrder(customer),
    ];
    await shop.moveOrder(first, 'shipped', staff);
    await openSignedIn(phone, staff, '/admin/orders');
    const search = async text => {
      await phone.type('Order number or mobile', text);
      await phone.pressEnter('Order number or mobile');
    };

    await search(String(first.number));
    await phone.seeControl(rowOf(first));
    await phone.notSeeControl(rowOf(second));
    await search('٠١٠٠ ١٢٣ ٤٥٦٧');
    await phone.seeControl(rowOf(second));
    await phone.seeControl(rowOf(first));
    await search('Mona');
    await phone.see('Enter an order number or a whole mobile number.');
  },
);

journey(
  'a step from a stale status is refused, and the order shows its true one',
  async ({phone, shop}) => {
    const [customer, staff] = [await shop.signUp(), await shop.staff()];
    const order = await shop.placeOrder(customer);
    await openSignedIn(phone, staff, `/admin/orders/${order.id}`);
    await phone.seeControl('Confirm order');
    await shop.moveOrder(order, 'cancelled', customer);

    await phone.tap('Confirm order');
    await phone.see('The status has changed since you last looked.');
    await phone.see('Cancelled');
    await phone.notSeeControl('Confirm order');
  },
);
