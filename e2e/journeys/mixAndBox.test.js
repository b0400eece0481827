import assert from 'node:assert/strict';
import {journey} from '#journey';
import {CAIRO_ADDRESS} from '../support/shopClient.js';
import {openSignedIn} from '../support/steps.js';

const SEARCH = 'Search fragrances';
const card = name => new RegExp(`^${name}, `);
const ADD = /^Add to cart/;

async function pick(phone, slot, name) {
  await phone.tap(new RegExp(`^Fragrance ${slot}: `));
  await phone.type(SEARCH, name);
  await phone.tap(card(name), {role: 'radio'});
  await phone.seeControl(`Fragrance ${slot}: ${name}`);
}

async function pickSamples(phone, names) {
  for (const name of names) {
    await phone.type(SEARCH, name);
    await phone.tap(card(name), {role: 'checkbox'});
  }
}

journey('Acceptance check 4: mix rules', async ({phone}) => {
  await phone.open('/mix');
  await phone.type('Name your blend', 'Twice Over');
  await pick(phone, 'A', 'Nile Dusk');
  await pick(phone, 'B', 'Nile Dusk');
  await phone.see('Choose two different fragrances.');
  await phone.seeControl(ADD, {disabled: true});

  await pick(phone, 'B', 'Karnak Embers');
  await phone.notSee('Choose two different fragrances.');
  await phone.seeControl('50 ml, 1,380 EGP');
  await phone.notSeeControl(/^100 ml/);

  await phone.type('Name your blend', '2027');
  await phone.tap('Add to cart · 890 EGP');
  await phone.see('The name needs at least one letter.');
  await phone.seeControl('Cart');
});

journey(
  'two fragrances with no size in common cannot be mixed',
  async ({phone, shop}) => {
    const sizes = [{ml: 6, priceEGP: 100}];
    await shop.call(
      'PATCH',
      '/products/aswan-amber',
      {sizes},
      await shop.staff(),
    );
    await phone.open('/mix');
    await pick(phone, 'A', 'Nile Dusk');
    await pick(phone, 'B', 'Aswan Amber');
    await phone.see(/^These two don't come in the same size/);
    await phone.seeControl(ADD, {disabled: true});
  },
);

journey('Acceptance check 5: discovery box limits', async ({phone}) => {
  await phone.open('/discovery-box');
  await pickSamples(phone, ['Nile Dusk', 'Attarine']);
  await phone.see('Pick 1 more to make a box');
  await phone.seeControl(ADD, {disabled: true});

  await pickSamples(phone, [
    'Khan Nights',
    'Sinai Cedar',
    'Bedouin Tea',
    'White Desert',
  ]);
  await phone.see('A box holds 3–5 samples. Take one out to add another.');
  await phone.seeControl(card('White Desert'), {checked: false});
  await phone.seeControl('Add to cart · 300 EGP');

  await phone.tap('Take Attarine out of the box');
  await phone.tap(card('White Desert'), {role: 'checkbox'});
  await phone.seeControl('Take White Desert out of the box');
});

journey(
  'the box keeps what links add to it, and offers only samples',
  async ({phone}) => {
    await phone.open('/discovery-box?add=nile-dusk');
    await phone.seeControl('Take Nile Dusk out of the box');
    await phone.open('/discovery-box?add=attarine');
    await phone.seeControl('Take Attarine out of the box');
    await phone.open('/discovery-box?add=aswan-amber');
    await phone.see('That fragrance has no sample right now.');
    await phone.see('Pick 1 more to make a box');
    await phone.type(SEARCH, 'aswan');
    await phone.see('No fragrances match');
  },
);

journey('a mix and a box are ordered together', async ({phone, shop}) => {
  const customer = await shop.signUp();
  await shop.call('POST', '/addresses', CAIRO_ADDRESS, customer);
  await openSignedIn(phone, customer, '/discovery-box');
  await pickSamples(phone, ['Nile Dusk', 'Attarine', 'Sinai Cedar']);
  await phone.doubleTap('Add to cart · 180 EGP');
  await phone.seeControl('Cart, 1 item');

  await phone.open('/mix');
  await pick(phone, 'A', 'Rose of Siwa');
  await pick(phone, 'B', 'Nile Dusk');
  await phone.nudge('Ratio', 3);
  await phone.tap('50 ml, 800 EGP');
  await phone.see(/^35 ml of Rose of Siwa and 15 ml of Nile Dusk\./);
  await phone.type('Name your blend', '  Siwa  at Dusk ');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Add to cart · 800 EGP');
  await phone.tap(/^Checkout/);
  await phone.tap(/^Place order/);
  await phone.see('Thank you for your order');

  const {items: orders} = await shop.get('/orders', customer);
  const {items, subtotal} = await shop.get(`/orders/${orders[0].id}`, customer);
  const [box, mix] = items;
  assert.equal(subtotal, 980);
  assert.deepEqual(box.sampleIds, ['nile-dusk', 'attarine', 'sinai-cedar']);
  assert.deepEqual(
    [
      mix.scent.name,
      mix.scent.mixA,
      mix.scent.mixB,
      mix.scent.ratioA,
      mix.sizeMl,
    ],
    ['Siwa at Dusk', 'rose-of-siwa', 'nile-dusk', 70, 50],
  );
});
