import {CAIRO_ADDRESS} from './shopClient.js';

/**
 * Gives a staff member, who may open every screen, something to see on each.
 * Resolves to that account and to each screen's path.
 */
export async function furnishEveryScreen(shop) {
  const staff = await shop.staff();
  const post = (path, body) => shop.call('POST', path, body, staff);
  const order = await shop.placeOrder(staff);
  await shop.moveOrder(await shop.placeOrder(staff), 'delivered', staff);
  await post('/favourites/merge', {productIds: ['nile-dusk', 'rose-of-siwa']});
  await post('/addresses', CAIRO_ADDRESS);
  await post('/consultations', {
    occasions: ['work'],
    slot: 'evening',
    phone: CAIRO_ADDRESS.phone,
  });

  const under = (prefix, paths) => paths.map(path => `${prefix}/${path}`);
  const paths = [
    '/',
    ...under('', [
      'catalogue',
      'favourites',
      'account',
      'create',
      'mix',
      'discovery-box',
      'cart',
      'checkout',
      'orders',
      'rewards',
      'subscription',
      'consultation',
      'admin',
    ]),
    ...under('/product', ['nile-dusk', 'nile-dusk/review']),
    ...under('/orders', [order.id, `${order.id}/placed`]),
    ...under('/account', [
      'addresses',
      'address',
      'notifications',
      'password',
      'reset-password',
      'delete',
    ]),
    ...under('/admin', [
      'orders',
      `orders/${order.id}`,
      'products',
      'product/nile-dusk',
      'notes',
      'note/rose',
      'consultations',
      'reviews',
      'subscriptions',
      'reset-code',
      'settings',
    ]),
  ];
  return {staff, paths};
}

/** Signs in by the form's order of fields, which is the same in both languages. Chromium only. */
export async function signInByKeyboard({page, open}, {user, password}) {
  await open('/account');
  await page.locator('input').nth(0).fill(user.email);
  await page.locator('input').nth(1).fill(password);
  await page.keyboard.press('Enter');
  await page.locator('input').first().waitFor({state: 'detached'});
}
