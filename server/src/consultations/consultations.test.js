import assert from 'node:assert/strict';
import {test} from 'node:test';
import {outcomes, refused} from '../testing/client.js';
import {CONSULTATION} from '../testing/samples.js';
import {openTestShop} from '../testing/testShop.js';

test('a customer has one open request, which staff take from the queue to done', async t => {
  const shop = await openTestShop(t);
  const mona = await shop.customer();
  const ask = changes =>
    mona.post('/consultations', {...CONSULTATION, ...changes});
  await refused(ask({phone: ''}), 400, 'phone_invalid', 'phone');
  assert.deepEqual(await outcomes([ask(), ask()]), ['consultation_open', 'ok']);

  const [queued] = (await shop.staff.get('/admin/consultations')).items;
  assert.deepEqual(
    [queued.customerName, queued.answers],
    [
      'Mona Adel',
      {family: 'woody', occasions: ['work'], notesToAvoid: 'Patchouli'},
    ],
  );
  const path = `/consultations/${queued.id}`;
  await refused(mona.patch(path, {status: 'done'}), 403, 'forbidden');
  await shop.staff.patch(path, {status: 'scheduled'});
  await refused(ask(), 409, 'consultation_open');
  await shop.staff.patch(path, {status: 'done'});
  await refused(
    shop.staff.patch(path, {status: 'new'}),
    409,
    'status_not_allowed',
    'status',
  );

  await mona.patch(`/consultations/${(await ask()).id}`, {status: 'cancelled'});
  assert.deepEqual(
    (await mona.get('/consultations')).items.map(({status}) => status),
    ['cancelled', 'done'],
  );
});
