import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clientOf, outcomes, refused, times} from '../testing/client.js';
import {openTestShop} from '../testing/testShop.js';

const email = 'mona@example.com';

async function shopWithCode(t) {
  const shop = await openTestShop(t);
  const mona = await shop.customer({email});
  const {code} = await shop.staff.post('/admin/reset-codes', {email});
  const reset = typed =>
    shop.guest.post('/auth/reset-password', {
      email,
      code: typed,
      password: 'a new password',
    });
  return {shop, mona, code, reset};
}

const refusedCode = call => refused(call, 400, 'reset_code_wrong', 'code');

test('a code sets the password, ends older sign-ins and is stored hashed', async t => {
  const {shop, mona, code, reset} = await shopWithCode(t);
  assert.ok(
    !JSON.stringify(
      await shop.db.selectFrom('resetCodes').selectAll().execute(),
    ).includes(code),
  );
  const signedIn = clientOf(shop.app, await reset(code.toLowerCase()));
  assert.equal((await signedIn.get('/me')).id, mona.user.id);
  await refused(mona.get('/me'), 401, 'unauthenticated');
  await shop.guest.post('/auth/login', {email, password: 'a new password'});
});

test('a code works once, even when sent twice at once', async t => {
  const {code, reset} = await shopWithCode(t);
  assert.deepEqual(await outcomes([reset(code), reset(code)]), [
    'ok',
    'reset_code_wrong',
  ]);
});

test('a code allows five tries, and a new one replaces it', async t => {
  const {shop, code, reset} = await shopWithCode(t);
  await Promise.all(times(5, () => refusedCode(reset('22222222'))));
  await refusedCode(reset(code));
  const fresh = await shop.staff.post('/admin/reset-codes', {email});
  await refusedCode(reset(code));
  assert.equal((await reset(fresh.code)).user.email, email);
});

test('a code lasts 30 minutes', async t => {
  const {shop, code, reset} = await shopWithCode(t);
  shop.setTime('2027-03-10T10:30:00Z');
  await refusedCode(reset(code));
});

test('codes are only for customers who exist', async t => {
  const {staff} = await openTestShop(t);
  await refused(
    staff.post('/admin/reset-codes', {email: staff.user.email}),
    403,
    'reset_for_staff',
    'email',
  );
  await refused(
    staff.post('/admin/reset-codes', {phone: '01551234567'}),
    400,
    'account_unknown',
    'phone',
  );
});
