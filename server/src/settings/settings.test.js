import assert from 'node:assert/strict';
import {test} from 'node:test';
import {STARTER_SETTINGS} from '@fragrance-shop/rules';
import {refused} from '../testing/client.js';
import {customScent} from '../testing/samples.js';
import {openTestShop} from '../testing/testShop.js';
import {openShop} from './openShop.js';

test('changed settings are public at once and price the next quote', async t => {
  const {guest, staff} = await openTestShop(t);
  assert.deepEqual(await guest.get('/config'), {
    ...STARTER_SETTINGS,
    demo: false,
  });
  await staff.patch('/admin/settings', {
    whatsappNumber: '0100 123 4567',
    customScentSizes: [{ml: 50, priceEGP: 700}],
    deliveryFeesEGP: {...STARTER_SETTINGS.deliveryFeesEGP, 'EG-C': 0},
  });
  assert.equal((await guest.get('/config')).whatsappNumber, '+201001234567');
  assert.equal(
    (
      await guest.post('/orders/quote', {
        items: [customScent()],
        governorate: 'EG-C',
      })
    ).total,
    700,
  );
  await refused(
    staff.patch('/admin/settings', {deliveryFeesEGP: {'EG-C': 10}}),
    400,
    'required',
    'deliveryFeesEGP.EG-GZ',
  );
});

test('opening a shop again keeps its kind and its settings', async t => {
  const shop = await openTestShop(t);
  await shop.staff.patch('/admin/settings', {samplePriceEGP: 75});
  assert.equal(await openShop(shop, 'demo'), 'real');
  assert.equal((await shop.guest.get('/config')).samplePriceEGP, 75);
});
