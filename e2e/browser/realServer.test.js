// These run the command itself, with its data on disk, in place of the stand-in.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sharp from 'sharp';
import {
  STAFF_EMAIL,
  testSandbox,
} from '../../server/src/commands/testing/cliProcess.js';
import {PASSWORD} from '../../server/src/testing/samples.js';
import {buyAsGuest} from '../support/buySteps.js';
import {launchChromium} from '../support/chromium.js';
import {chromiumPhone} from '../support/chromiumPhone.js';
import {describeProduct} from '../support/staffSteps.js';
import {openSignedIn} from '../support/steps.js';

const MONA = {user: {email: 'mona@example.com'}, password: 'jasmine by night'};

let browser;
before(async () => (browser = await launchChromium()));
after(() => browser.close());

const plainPhoto = background =>
  sharp({create: {width: 900, height: 900, channels: 3, background}})
    .jpeg()
    .toBuffer();

async function addPhoto(phone, buffer) {
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Add a photo');
  await (
    await choosing
  ).setFiles({name: 'bottle.jpg', mimeType: 'image/jpeg', buffer});
}

test('an order placed in the demo shop is still there after a restart', async t => {
  const sandbox = testSandbox(t);
  const first = await sandbox.start('demo');
  const phone = await chromiumPhone(browser, first);
  await buyAsGuest(phone);
  const order = await phone.page.getByText(/^Order \d+$/).innerText();
  await first.stop();

  // A second phone has nothing saved, so what it shows came from the server's disk.
  const otherPhone = await chromiumPhone(browser, await sandbox.start('demo'));
  await openSignedIn(otherPhone, MONA, '/orders');
  await otherPhone.tap(new RegExp(`^${order},`));
  await otherPhone.seeLabel('Total: 860 EGP');
  assert.deepEqual([...phone.errors, ...otherPhone.errors], []);
});

test('staff open an empty shop and take its first order through to a published review', async t => {
  const sandbox = testSandbox(t);
  await sandbox.addStaff();
  const server = await sandbox.start('serve', {WEB_PREVIEW: '1'});
  const [staff, shopper] = [
    await chromiumPhone(browser, server),
    await chromiumPhone(browser, server),
  ];

  await openSignedIn(
    staff,
    {user: {email: STAFF_EMAIL}, password: PASSWORD},
    '/admin/products',
  );
  await staff.tap('Add a product');
  await describeProduct(staff, 'Nile Dusk');
  await staff.type('Price 1 (EGP)', '800');
  await addPhoto(
    staff,
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
  );
  await staff.see('Use a JPEG, PNG or WebP photo.');
  for (const [index, color] of ['blue', 'green', 'red'].entries()) {
    await addPhoto(staff, await plainPhoto(color));
    await staff.seeControl(`Remove photo ${index + 1}`);
  }
  await staff.tap('Remove photo 1');
  await staff.tap('Move photo 2 earlier');
  await staff.tap('Save');
  await staff.seeControl('Nile Dusk, Woody');

  const {
    items: [product],
  } = await server.guest.get('/products');
  const cover = await fetch(`${server.url}/media/${product.photoKeys[0]}`);
  const {dominant} = await sharp(await cover.bytes()).stats();
  assert.equal(product.photoKeys.length, 2);
  assert.ok(dominant.r > 200 && dominant.g < 50, 'the red photo is the cover');

  await buyAsGuest(shopper);
  await staff.open('/admin/orders');
  await staff.tap(/^\d+ · Placed/);
  for (const step of [
    'Confirm order',
    'Start preparing',
    'Mark shipped',
    'Mark out for delivery',
    'Mark delivered',
    'Yes, delivered',
  ]) {
    await staff.tap(step);
  }
  await staff.seeControl('Mark returned');
  await staff.notSee('Collect 860 EGP');

  await shopper.open(`/product/${product.id}`);
  await shopper.scrollToEnd();
  await shopper.tap('Write review');
  await shopper.tap('5 stars');
  await shopper.type('Your review', 'Saffron all evening.');
  await shopper.tap('Send review');
  await shopper.see('Thank you for your review');

  await staff.open('/admin/reviews');
  await staff.tap('Publish');
  await staff.see('Nothing here');
  await staff.open(`/product/${product.id}`);
  await staff.scrollToEnd();
  await staff.see('Saffron all evening.');
  await staff.see('Mona');
  assert.deepEqual([...staff.errors, ...shopper.errors], []);
});
