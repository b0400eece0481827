import {randomUUID} from 'node:crypto';
import {runSubscriptionJob} from '../subscriptions/job.js';
import {
  ADDRESS,
  bottle,
  CONSULTATION,
  customScent,
  discoveryBox,
  mix,
  PASSWORD,
  PRODUCT,
} from './samples.js';
import {multipartFile, plainImage} from './uploads.js';

// The status that a guest, another customer, the owner and staff each get.
const ANYONE = [200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200];
const OWNER_OR_STAFF = [401, 404, 200, 200];
const OWNER = [401, 404, 200, 404];
const STAFF = [401, 403, 403, 200];

/** "METHOD /path/{param}" for each route that the server itself says it has. */
export async function routesOf(shop) {
  const {paths} = await shop.guest.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
}

async function failedSubscription(shop) {
  const subscriber = await shop.customer();
  const {id: addressId} = await subscriber.post('/addresses', ADDRESS);
  const {id} = await subscriber.put('/subscription', {
    families: ['woody'],
    deliveryDay: 11,
    addressId,
  });
  return id;
}

/** Fills the shop, and gives a good request for every route with the statuses it should get. */
export async function requestForEveryRoute(shop) {
  const {staff} = shop;
  const [owner, other] = [await shop.customer(), await shop.customer()];
  const [retried, skipped] = [
    await failedSubscription(shop),
    await failedSubscription(shop),
  ];
  shop.setTime('2027-03-11T10:00Z');
  await runSubscriptionJob(shop, console);
  const products = [
    await shop.product({family: 'woody'}),
    await shop.product(),
    await shop.product(),
  ];
  const [product, second] = products;
  const [photo, photoHeaders] = multipartFile(
    await plainImage(9, 9).png().toBuffer(),
  );
  const {photoKey} = await staff.post('/media', photo, photoHeaders);
  await shop.advance(await owner.buy([bottle(product), bottle(second)]));
  const order = await owner.buy([bottle(product)]);
  const review = await owner.post('/reviews', {
    productId: second.id,
    rating: 5,
  });
  const consultation = await owner.post('/consultations', CONSULTATION);
  const address = await owner.post('/addresses', ADDRESS);
  const planAddress = await owner.post('/addresses', {
    ...ADDRESS,
    city: 'Dokki',
  });
  const forgetful = (await shop.customer()).user.email;
  const {code} = await staff.post('/admin/reset-codes', {email: forgetful});
  const items = [
    bottle(product),
    customScent(),
    mix(product, second),
    discoveryBox(products),
  ];
  const note = {
    name: 'Fig',
    otherNames: ['teen'],
    layer: 'heart',
    family: 'neutral',
    accord: 'fruity',
    weight: 2,
  };

  // [statuses, path parameter, body, headers]
  const requests = {
    'GET /openapi.json': [ANYONE],
    'GET /health': [ANYONE],
    'GET /config': [ANYONE],
    'GET /products': [ANYONE],
    'GET /products/{id}': [ANYONE, product.id],
    'GET /products/{id}/reviews': [ANYONE, product.id],
    'GET /notes': [ANYONE],
    'GET /media/{key}': [ANYONE, photoKey],
    'POST /orders/quote': [
      ANYONE,
      null,
      {items, points: 0, governorate: 'EG-C'},
    ],
    'POST /auth/login': [
      ANYONE,
      null,
      {email: owner.user.email, password: PASSWORD},
    ],
    'POST /auth/signup': [
      [200, 409, 409, 409],
      null,
      {name: 'Omar', phone: '01551234567', password: PASSWORD},
    ],
    'POST /auth/reset-password': [
      [200, 400, 400, 400],
      null,
      {email: forgetful, code, password: PASSWORD},
    ],

    'GET /me': [SIGNED_IN],
    'POST /me/password': [
      SIGNED_IN,
      null,
      {currentPassword: PASSWORD, newPassword: PASSWORD},
    ],
    'POST /devices': [SIGNED_IN, null, {token: 'phone', platform: 'ios'}],
    'DELETE /devices/{token}': [SIGNED_IN, 'phone'],
    'GET /addresses': [SIGNED_IN],
    'POST /addresses': [SIGNED_IN, null, ADDRESS],
    'PUT /addresses/{id}': [OWNER, address.id, ADDRESS],
    'DELETE /addresses/{id}': [OWNER, address.id],
    'GET /favourites': [SIGNED_IN],
    'POST /favourites/merge': [SIGNED_IN, null, {productIds: [product.id]}],
    'PUT /favourites/{id}': [SIGNED_IN, product.id],
    'DELETE /favourites/{id}': [SIGNED_IN, product.id],
    'GET /points': [SIGNED_IN],
    'POST /referral': [
      [401, 200, 400, 200],
      null,
      {code: owner.user.inviteCode},
    ],
    'POST /orders': [
      SIGNED_IN,
      null,
      {items, points: 0, address: ADDRESS, expectedTotal: 2490},
      {'idempotency-key': randomUUID()},
    ],
    'GET /orders': [SIGNED_IN],
    'GET /orders/{id}': [OWNER_OR_STAFF, order.id],
    'PATCH /orders/{id}/status': [
      OWNER_OR_STAFF,
      order.id,
      {status: 'cancelled', from: 'placed'},
    ],
    'GET /products/{id}/reviews/mine': [SIGNED_IN, product.id],
    'POST /reviews': [
      [401, 403, 200, 403],
      null,
      {productId: product.id, rating: 5, text: 'Lovely'},
    ],
    'GET /consultations': [SIGNED_IN],
    'PATCH /consultations/{id}': [
      OWNER_OR_STAFF,
      consultation.id,
      {status: 'cancelled'},
    ],
    'POST /consultations': [SIGNED_IN, null, CONSULTATION],
    'GET /subscription': [SIGNED_IN],
    'PUT /subscription': [
      [401, 400, 200, 400],
      null,
      {families: ['floral'], deliveryDay: 3, addressId: planAddress.id},
    ],

    'POST /media': [STAFF, null, photo, photoHeaders],
    'POST /products': [STAFF, null, {...PRODUCT, photoKeys: [photoKey]}],
    'PATCH /products/{id}': [STAFF, product.id, {...PRODUCT, family: 'woody'}],
    'POST /notes': [STAFF, null, note],
    'PATCH /notes/{id}': [STAFF, 'peach', note],
    'PATCH /reviews/{id}': [STAFF, review.id, {status: 'published'}],
    'GET /admin/products': [STAFF],
    'GET /admin/orders': [STAFF],
    'GET /admin/reviews': [STAFF],
    'GET /admin/consultations': [STAFF],
    'GET /admin/subscriptions': [STAFF],
    'POST /admin/subscriptions/{id}/retry': [STAFF, retried],
    'POST /admin/subscriptions/{id}/skip': [STAFF, skipped],
    'POST /admin/reset-codes': [STAFF, null, {email: other.user.email}],
    'PATCH /admin/settings': [
      STAFF,
      null,
      {samplePriceEGP: 60, whatsappNumber: '+447700900123'},
    ],

    // Last, since they end sign-ins: the customers are gone by the time they sign out.
    'DELETE /me': [[401, 200, 200, 409]],
    'POST /auth/logout': [[401, 401, 401, 200]],
  };

  return {
    callers: [shop.guest, other, owner, staff],
    requests: Object.entries(requests).map(
      ([route, [statuses, param, payload, headers]]) => {
        const [method, path] = route.split(' ');
        return {
          route,
          statuses,
          path,
          options: {
            method,
            url: path.replace(/{\w+}/, param),
            payload,
            headers,
          },
        };
      },
    ),
  };
}
