import assert from 'node:assert/strict';
import {journey} from '#journey';
import {CAIRO_ADDRESS} from '../support/shopClient.js';
import {openSignedIn, submitSignIn} from '../support/steps.js';

journey(
  'Acceptance check 12: deleting the account signs out, removes the address and anonymises the review',
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    const staff = await shop.staff();
    await shop.call('POST', '/addresses', CAIRO_ADDRESS, mona);
    const items = [{type: 'product', refId: 'nubian-gold', sizeMl: 50, qty: 1}];
    const order = await shop.placeOrder(mona, {items});
    await shop.moveOrder(order, 'delivered', staff);
    const review = {
      productId: 'nubian-gold',
      rating: 5,
      text: 'Lasts all day.',
    };
    const {id} = await shop.call('POST', '/reviews', review, mona);
    await shop.call('PATCH', `/reviews/${id}`, {status: 'published'}, staff);

    await openSignedIn(phone, mona, '/account/addresses');
    await phone.see('12 Brazil Street, Zamalek, Cairo');
    await phone.open('/account');
    await phone.tap('Delete account');
    await phone.tap('Delete my account');
    await phone.see(/^This can't be undone.*keeps its delivery details/);
    await phone.tap('Keep my account');
    assert.equal((await shop.get('/me', mona)).name, 'Mona Adel');

    await phone.tap('Delete my account');
    await phone.tap('Yes, delete it');
    await phone.see('Your account is deleted');
    await submitSignIn(phone, mona.user.email, mona.password);
    await phone.see('That password does not match this email or number.');
    await phone.notSee(/^Please sign in again/);
    await assert.rejects(shop.get('/addresses', mona), /401/);

    await phone.open('/product/nubian-gold');
    await phone.scrollToEnd();
    await phone.see('Lasts all day.');
    await phone.see(/Anonymous/);
    await phone.notSee(/Mona/);

    await openSignedIn(phone, await shop.signUp(), '/account/addresses');
    await phone.see('No saved addresses');
  },
);

journey('the last staff account cannot be deleted', async ({phone, shop}) => {
  await openSignedIn(phone, await shop.staff(), '/account');
  await phone.seeControl('Admin');
  await phone.tap('Delete account');
  await phone.tap('Delete my account');
  await phone.tap('Yes, delete it');
  await phone.see('The last staff account cannot be deleted.');
});

journey(
  'a deletion whose reply is lost still clears the phone',
  async ({phone, shop}) => {
    await openSignedIn(phone, await shop.signUp(), '/product/nile-dusk');
    await phone.tap(/^Add to cart/);
    await phone.open('/account/delete');
    await shop.switches({path: '/me', method: 'DELETE', dropReply: true});
    await phone.tap('Delete my account');
    await phone.tap('Yes, delete it');
    await phone.seeControl('Create an account');
    await phone.open('/account');
    await phone.seeControl('Cart');
    await phone.notSee(/^Please sign in again/);
  },
);

journey('an address is added, changed and removed', async ({phone, shop}) => {
  const mona = await shop.signUp();
  await openSignedIn(phone, mona, '/account/addresses');
  await phone.tap('Add an address');
  await phone.type('Mobile number', '0100 123 456');
  await phone.type('City or area', 'Sidi Gaber');
  await phone.type('Street details', '5 <b>Port Said</b> Street');
  await phone.tap('Save address');
  await phone.see(/^Enter an Egyptian mobile number/);
  await phone.see('Choose your governorate.');

  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.type('Mobile number', '۰۱۰۰۱۲۳۴۵۶۷');
  await phone.tap(/^Governorate/);
  await phone.tap('Alexandria');
  const refuse = {status: 400, code: 'street_too_long', field: 'street'};
  await shop.switches({method: 'POST', path: '/addresses', refuse});
  await phone.tap('Save address');
  await phone.see('Use 200 characters or fewer.');
  await shop.switches({});
  await phone.tap('Save address');
  await phone.see('5 <b>Port Said</b> Street, Sidi Gaber, Alexandria');
  await phone.see('+201001234567');

  await phone.tap(/^Edit 5/);
  await phone.type('Street details', 'A slip of the thumb');
  await phone.tap('Back');
  await phone.tap('Leave');
  await phone.tap(/^Edit 5/);
  await phone.type('Street details', '7 Fouad Street');
  await phone.tap('Save address');
  await phone.see('7 Fouad Street, Sidi Gaber, Alexandria');

  await phone.setOffline(true);
  await phone.open('/account/addresses');
  await phone.see('7 Fouad Street, Sidi Gaber, Alexandria');
  await phone.setOffline(false);
  await phone.tap('Remove 7 Fouad Street');
  await phone.tap('Remove address');
  await phone.see('No saved addresses');
  assert.deepEqual((await shop.get('/addresses', mona)).items, []);
});

journey(
  'changing the password signs out the other phones only',
  async ({phone, shop}) => {
    const otherPhone = await shop.signUp();
    await openSignedIn(phone, otherPhone, '/account');
    await phone.tap('Change password');
    await phone.type('Current password', 'not my password');
    await phone.type('New password', 'amber at dawn');
    await phone.tap('Save new password');
    await phone.see('That is not your current password.');

    await phone.type('Current password', otherPhone.password);
    await phone.tap('Save new password');
    await phone.see('Your password is changed');
    await phone.tap('Saved addresses');
    await phone.see('No saved addresses');
    await assert.rejects(shop.get('/me', otherPhone), /401/);
    const {email} = otherPhone.user;
    await shop.call('POST', '/auth/login', {email, password: 'amber at dawn'});
  },
);
