import {CAIRO_ADDRESS} from './shopClient.js';
import {openSignedIn} from './steps.js';

export const THANK_YOU = 'Thank you for your order';

/** Puts a bottle in the cart from its page and opens the cart. The default costs 800 EGP. */
export async function addBottle(phone, id = 'nile-dusk', ml = 50) {
  await phone.open(`/product/${id}`);
  await phone.tap(new RegExp(`^${ml} ml`), {role: 'radio'});
  await phone.tap(/^Add to cart/);
  await phone.tap(/^Cart, /);
  await phone.see('Subtotal');
}

export async function chooseGovernorate(phone, field, governorate) {
  await phone.tap(new RegExp(`^${field}:`));
  await phone.tap(new RegExp(`^${governorate}`), {role: 'radio'});
}

export async function typeAddress(phone, mobile = '01001234567') {
  await phone.type('Mobile number', mobile);
  await chooseGovernorate(phone, 'Governorate', 'Cairo');
  await phone.type('City or area', CAIRO_ADDRESS.city);
  await phone.type('Street details', CAIRO_ADDRESS.street);
}

/** A signed-in customer with a saved Cairo address, one tap from ordering the bottle for 860 EGP. */
export async function reachCheckout(phone, shop, {points} = {}) {
  const customer = await shop.signUp();
  await shop.call('POST', '/addresses', CAIRO_ADDRESS, customer);
  if (points) {
    await shop.givePoints(customer, points);
  }
  await openSignedIn(phone, customer);
  await addBottle(phone);
  await phone.tap('Checkout · 860 EGP');
  await phone.seeControl('Place order · 860 EGP', {disabled: false});
  return customer;
}

/** Browses, adds a bottle, signs up at checkout and orders it. */
export async function buyAsGuest(phone) {
  await phone.open();
  await phone.tap('Catalogue');
  await phone.tap(/^Nile Dusk,/);
  await phone.tap(/^50 ml/, {role: 'radio'});
  await phone.tap(/^Add to cart/);
  await phone.tap('View cart');
  await phone.seeLabel('Total before delivery: 800 EGP');
  await phone.tap('Checkout · 800 EGP');
  await phone.tap('Create an account');
  await phone.type('Name', 'Mona Adel');
  await phone.type('Email or mobile number', 'mona@example.com');
  await phone.type('Password', 'jasmine by night');
  await phone.tap('Sign up');
  await typeAddress(phone);
  await phone.tap('Place order · 860 EGP');
  await phone.see(THANK_YOU);
}
