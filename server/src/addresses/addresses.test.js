import assert from 'node:assert/strict';
import {test} from 'node:test';
import {refused, times} from '../testing/client.js';
import {ADDRESS} from '../testing/samples.js';
import {openTestShop} from '../testing/testShop.js';

test('an address is saved clean and once, then changed and removed', async t => {
  const mona = await (await openTestShop(t)).customer();
  const saved = await mona.post('/addresses', {
    ...ADDRESS,
    phone: '٠١٠٠١٢٣٤٥٦٧',
    city: ' Maadi\u200f',
  });
  assert.deepEqual(saved, {...ADDRESS, id: saved.id, userId: mona.user.id});
  assert.deepEqual(await mona.post('/addresses', ADDRESS), saved);
  await mona.put(`/addresses/${saved.id}`, {...ADDRESS, governorate: 'EG-ASN'});
  assert.deepEqual((await mona.get('/addresses')).items, [
    {...saved, governorate: 'EG-ASN'},
  ]);
  await mona.delete(`/addresses/${saved.id}`);
  assert.deepEqual((await mona.get('/addresses')).items, []);
});

test('an address needs a governorate, and a customer keeps at most 20', async t => {
  const mona = await (await openTestShop(t)).customer();
  await refused(
    mona.post('/addresses', {...ADDRESS, governorate: ''}),
    400,
    'governorate_required',
    'governorate',
  );
  await Promise.all(
    times(20, index =>
      mona.post('/addresses', {...ADDRESS, street: `${index} Road 9`}),
    ),
  );
  await refused(
    mona.post('/addresses', {...ADDRESS, city: 'Dokki'}),
    400,
    'too_many_addresses',
  );
});
