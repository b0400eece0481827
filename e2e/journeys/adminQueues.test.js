import assert from 'node:assert/strict';
import {journey} from '#journey';
import {CAIRO_ADDRESS} from '../support/shopClient.js';
import {openSignedIn} from '../support/steps.js';

journey(
  'staff work through consultations and issue a reset code',
  async ({phone, shop}) => {
    const customer = await shop.signUp();
    const request = {
      occasions: ['work'],
      notesToAvoid: 'Heavy oud',
      slot: 'evening',
      phone: '01001234567',
    };
    await shop.call('POST', '/consultations', request, customer);
    await openSignedIn(phone, await shop.staff(), '/admin/consultations');
    await phone.see('Call +201001234567 in the evening');
    await phone.see(/Avoid: Heavy oud/);
    await phone.tap('Mark scheduled');
    await phone.see('Nothing here');
    const {items} = await shop.get('/consultations', customer);
    assert.equal(items[0].status, 'scheduled');

    await phone.open('/admin/reset-code');
    await phone.type("Customer's email or mobile number", 'nobody@example.com');
    await phone.tap('Issue a code');
    await phone.see('No customer has this email or number.');
    await phone.type("Customer's email or mobile number", 'Mona@Example.com ');
    await phone.tap('Issue a code');
    await phone.see('Code for mona@example.com');
    await phone.see(/^[2-9A-Z]{8}$/);
  },
);

journey('staff publish a review and hide it again', async ({phone, shop}) => {
  const [customer, staff] = [await shop.signUp(), await shop.staff()];
  await shop.moveOrder(await shop.placeOrder(customer), 'delivered', staff);
  const text = 'Lovely <b>oud</b> & saffron';
  await shop.call(
    'POST',
    '/reviews',
    {productId: 'nile-dusk', rating: 4, text},
    customer,
  );
  const newestText = async () =>
    (await shop.get('/products/nile-dusk/reviews')).items[0].text;

  await openSignedIn(phone, staff, '/admin/reviews');
  await phone.see('4 out of 5, from Mona');
  await phone.tap('Publish');
  await phone.see('Nothing here');
  assert.equal(await newestText(), text);

  await phone.tap('Published');
  await phone.see(text);
  await phone.tap('Hide', {index: 0});
  await phone.notSee(text);
  assert.notEqual(await newestText(), text);
});

journey(
  'staff see why a shipment failed, mend the settings and retry it',
  async ({phone, shop}) => {
    const [customer, staff] = [await shop.signUp(), await shop.staff()];
    const address = await shop.call(
      'POST',
      '/addresses',
      CAIRO_ADDRESS,
      customer,
    );
    const plan = {families: ['floral'], deliveryDay: 15, addressId: address.id};
    const {nextShipDate} = await shop.call(
      'PUT',
      '/subscription',
      plan,
      customer,
    );
    await shop.call(
      'PATCH',
      '/admin/settings',
      {subscriptionCeilingEGP: 10},
      staff,
    );
    await shop.setClock(`${nextShipDate}T10:00:00Z`);

    await openSignedIn(phone, staff, '/admin/settings');
    await phone.type('Price ceiling (EGP)', '1.250');
    await phone.tap('Save');
    await phone.see(/^That could be read two ways/);
    await phone.type('Price ceiling (EGP)', '1,250');
    await phone.type('Cairo', '٧٥');
    await phone.tap('Save');
    await phone.see('Saved');
    assert.equal((await shop.get('/config')).subscriptionCeilingEGP, 1250);

    await phone.open('/admin/subscriptions');
    await phone.tap('Not made');
    await phone.see(/was not made\. No active product/);
    await phone.tap('Try again now');
    await phone.see('Nothing here');
    const {items} = await shop.get('/orders', customer);
    assert.deepEqual(
      items.map(order => order.total),
      [675],
    );
  },
);
