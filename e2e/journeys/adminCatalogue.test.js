import assert from 'node:assert/strict';
import {journey} from '#journey';
import {describeProduct} from '../support/staffSteps.js';
import {openSignedIn} from '../support/steps.js';

journey(
  'the product editor previews the scent, explains refusals and saves once',
  async ({phone, shop}) => {
    await openSignedIn(phone, await shop.staff(), '/admin/products');
    await phone.see('No products here');
    await phone.tap('Add a product');
    await phone.tap('Save');
    await phone.see('Check the fields marked in red.');
    await phone.see('Choose 1–24 notes for this layer.');

    await describeProduct(phone, 'Desert Road');
    await phone.see(/^Opens with saffron.*rose.*sandalwood/);
    await phone.tap('Add a size');
    await phone.type('Size 2 (ml)', '50');
    await phone.type('Price 2 (EGP)', '700');
    await phone.tap('Save');
    await phone.see('Each size can be listed only once.');
    await phone.tap('Remove size 2');

    await phone.tap('Back');
    await phone.tap('Keep editing');
    await shop.switches({path: '/products', method: 'POST', dropReply: true});
    await phone.tap('Save');
    await phone.see(/^We can't reach the shop/);
    await shop.switches({});
    await phone.tap('Save');
    await phone.seeControl('Desert Road, Woody');

    const {items} = await shop.get('/products');
    assert.deepEqual(
      items.map(({sizes, longevityHours, baseNotes}) => [
        sizes,
        longevityHours,
        baseNotes,
      ]),
      [[[{ml: 50, priceEGP: 1250}], 8, ['sandalwood']]],
    );
  },
  {products: false},
);

journey(
  'switching a product off changes nothing else about it',
  async ({phone, shop}) => {
    const before = await shop.get('/products/nile-dusk');
    await openSignedIn(phone, await shop.staff(), '/admin/products');
    await phone.type('Find a product', 'nile d');
    await phone.tap('Nile Dusk, Oriental');
    await phone.tap(/^On sale,/);
    await phone.tap('Save');
    await phone.seeControl('Nile Dusk, Oriental, Switched off');
    assert.deepEqual(await shop.get('/products/nile-dusk'), {
      ...before,
      active: false,
    });
  },
);

journey(
  'staff add a note, find it by another name and retire it',
  async ({phone, shop}) => {
    await openSignedIn(phone, await shop.staff(), '/admin/notes');
    await phone.tap('Add a note');
    await phone.type('Name', 'Hibiscus');
    await phone.type('Other names', 'karkadeh، كركديه,');
    await phone.tap('Heart');
    await phone.tap('Neutral');
    await phone.tap('Fruity');
    await phone.tap('Save');
    await phone.type('Find a note', 'كركديه');
    await phone.tap(/^Hibiscus/);
    assert.equal(await phone.valueOf('Other names'), 'karkadeh, كركديه');
    await phone.tap(/^In use,/);
    await phone.tap('Save');
    await phone.seeControl(/^Hibiscus.*Retired$/);
  },
);
