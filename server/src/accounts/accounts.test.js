import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clientOf, outcomes, refused, times} from '../testing/client.js';
import {PASSWORD} from '../testing/samples.js';
import {openTestShop} from '../testing/testShop.js';
import {addStaff} from './staff.js';

const email = 'mona@example.com';
const signIn = (shop, password = PASSWORD, contact = {email}) =>
  shop.guest.post('/auth/login', {...contact, password});

test('sign-up ignores a forged role and balance, and stores no readable secret', async t => {
  const shop = await openTestShop(t);
  const mona = await shop.customer({role: 'staff', pointsBalance: 9000});
  const me = await mona.get('/me');
  assert.deepEqual(
    [me.role, me.pointsBalance, me.passwordHash],
    ['customer', 0, undefined],
  );
  assert.match(me.inviteCode, /^[2-9A-HJKMNP-Z]{8}$/);
  const stored = JSON.stringify(
    await shop.db
      .selectFrom('users')
      .innerJoin('sessions', 'userId', 'id')
      .selectAll()
      .execute(),
  );
  assert.match(stored, /\$argon2id\$/);
  assert.ok(!stored.includes(mona.token) && !stored.includes(PASSWORD));
});

test('an email or phone is one account however it is typed', async t => {
  const shop = await openTestShop(t);
  const mona = await shop.customer({
    email,
    phone: '\u2068+20 100 123 4567\u2069',
  });
  assert.equal(mona.user.phone, '+201001234567');
  await refused(
    shop.customer({email: 'Mona@Example.COM'}),
    409,
    'email_taken',
    'email',
  );
  await refused(
    shop.customer({phone: '01001234567'}),
    409,
    'phone_taken',
    'phone',
  );
  for (const contact of [
    {email: ' MONA@example.com '},
    {phone: '٠١٠٠١٢٣٤٥٦٧'},
  ]) {
    assert.equal((await signIn(shop, PASSWORD, contact)).user.id, mona.user.id);
  }
  await refused(shop.customer({email: ''}), 400, 'contact_required', 'email');
  await refused(
    shop.customer({password: 'short'}),
    400,
    'password_too_short',
    'password',
  );
});

test('simultaneous sign-ups with one email make one account', async t => {
  const shop = await openTestShop(t);
  assert.deepEqual(await outcomes(times(3, () => shop.customer({email}))), [
    'email_taken',
    'email_taken',
    'ok',
  ]);
});

test('a wrong password and an unknown account get the same field error, never a 401', async t => {
  const shop = await openTestShop(t);
  await shop.customer({email});
  await refused(
    signIn(shop, 'not the password'),
    400,
    'wrong_credentials',
    'password',
  );
  await refused(
    signIn(shop, PASSWORD, {email: 'nobody@example.com'}),
    400,
    'wrong_credentials',
    'password',
  );
});

test('ten wrong passwords, even sent at once, lock only that account for 15 minutes', async t => {
  const shop = await openTestShop(t);
  await shop.customer({email});
  const other = await shop.customer();
  assert.deepEqual(await outcomes(times(13, () => signIn(shop, 'a guess'))), [
    ...times(3, () => 'too_many_attempts'),
    ...times(10, () => 'wrong_credentials'),
  ]);
  await refused(signIn(shop), 429, 'too_many_attempts', 'password');
  await signIn(shop, PASSWORD, {email: other.user.email});
  shop.setTime('2027-03-10T10:15:00Z');
  assert.equal((await signIn(shop)).user.email, email);
});

test('one address may try 300 sign-ups a minute, and still read the catalogue after that', async t => {
  const {guest} = await openTestShop(t);
  const codes = await outcomes(
    times(301, () => guest.post('/auth/signup', {})),
  );
  assert.equal(codes.filter(code => code === 'too_many_requests').length, 1);
  assert.deepEqual(await guest.get('/products'), {items: []});
});

test('signing out revokes that token and its device, and a token lasts a year', async t => {
  const shop = await openTestShop(t);
  const phone = await shop.customer({email});
  const tablet = clientOf(shop.app, await signIn(shop));
  const devices = async () =>
    (
      await shop.db
        .selectFrom('deviceTokens')
        .select('token')
        .orderBy('token')
        .execute()
    ).map(({token}) => token);
  await phone.post('/devices', {token: 'phone', platform: 'android'});
  await phone.post('/devices', {token: 'phone', platform: 'android'});
  await tablet.post('/devices', {token: 'tablet', platform: 'ios'});
  await shop.staff.delete('/devices/tablet');
  await phone.post('/auth/logout');
  await refused(phone.get('/me'), 401, 'unauthenticated');
  assert.deepEqual(await devices(), ['tablet']);
  await tablet.delete('/devices/tablet');
  assert.deepEqual(await devices(), []);
  shop.setTime('2028-03-10T10:00:00Z');
  await refused(tablet.get('/me'), 401, 'unauthenticated');
});

test('changing the password keeps this sign-in and ends the others', async t => {
  const shop = await openTestShop(t);
  const phone = await shop.customer({email});
  const tablet = clientOf(shop.app, await signIn(shop));
  const change = currentPassword =>
    phone.post('/me/password', {
      currentPassword,
      newPassword: 'a new password',
    });
  await refused(change('a guess'), 400, 'wrong_password', 'currentPassword');
  await change(PASSWORD);
  await phone.get('/me');
  await refused(tablet.get('/me'), 401, 'unauthenticated');
  await refused(signIn(shop), 400, 'wrong_credentials', 'password');
  await signIn(shop, 'a new password');
});

test('adding staff refuses a customer, and resets an existing member', async t => {
  const shop = await openTestShop(t);
  await shop.customer({email});
  await assert.rejects(
    addStaff(shop, {email, name: 'Mona', password: PASSWORD}),
    {code: 'email_taken'},
  );
  const again = await addStaff(shop, {
    email: 'Staff@example.com',
    name: 'Salma',
    password: 'a new password',
  });
  assert.deepEqual([again.created, again.user.id], [false, shop.staff.user.id]);
  await refused(shop.staff.get('/me'), 401, 'unauthenticated');
  await signIn(shop, 'a new password', {email: 'staff@example.com'});
});
