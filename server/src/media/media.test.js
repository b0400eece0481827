import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LIMITS} from '@fragrance-shop/rules';
import sharp from 'sharp';
import {refused} from '../testing/client.js';
import {openTestShop} from '../testing/testShop.js';
import {multipartFile, plainImage} from '../testing/uploads.js';

const upload = (shop, ...file) =>
  shop.staff.post('/media', ...multipartFile(...file));

test('a sideways camera photo is served upright, in three sizes, without its tags', async t => {
  const shop = await openTestShop(t);
  const photo = await plainImage(3000, 1500)
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '30/1 2/1 0/1'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const {photoKey} = await upload(shop, photo);
  for (const [query, sidePx] of [
    ['?size=small', 400],
    ['?size=medium', 800],
    ['', 1200],
  ]) {
    const reply = await shop.guest.inject({url: `/media/${photoKey}${query}`});
    const {width, height, exif, xmp} = await sharp(reply.rawPayload).metadata();
    assert.deepEqual(
      [width, height, exif, xmp],
      [sidePx / 2, sidePx, undefined, undefined],
    );
    assert.equal(reply.headers['content-type'], 'image/webp');
    assert.match(reply.headers['cache-control'], /immutable/);
  }
  assert.deepEqual(await upload(shop, photo), {photoKey});
  assert.deepEqual((await shop.product({photoKeys: [photoKey]})).photoKeys, [
    photoKey,
  ]);
});

test('grey, CMYK, see-through and 16-bit pictures all come out in their own colour', async t => {
  const shop = await openTestShop(t);
  for (const picture of [
    plainImage(40, 40).toColourspace('b-w').jpeg(),
    plainImage(40, 40).toColourspace('cmyk').jpeg(),
    plainImage(40, 40).ensureAlpha(0.9).webp(),
    plainImage(40, 40).toColourspace('rgb16').png(),
  ]) {
    const {photoKey} = await upload(shop, await picture.toBuffer());
    const {rawPayload} = await shop.guest.inject({url: `/media/${photoKey}`});
    const [red, green] = await sharp(rawPayload).raw().toBuffer();
    assert.ok(
      red <= green + 2 && green > 90 && green < 160,
      `${red}, ${green}`,
    );
  }
});

test('an upload is judged by its content and size, whatever its name', async t => {
  const shop = await openTestShop(t);
  const jpeg = await plainImage(400, 400).jpeg().toBuffer();
  for (const [bytes, status, code] of [
    ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 415, 'photo_heic'],
    [
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      415,
      'photo_format',
    ],
    ['', 415, 'photo_format'],
    [jpeg.subarray(0, 30), 400, 'photo_damaged'],
    [jpeg.subarray(0, jpeg.length / 2), 400, 'photo_damaged'],
    [Buffer.concat([jpeg], LIMITS.photoBytes + 1), 413, 'photo_too_large'],
    [
      await plainImage(7100, 7100).jpeg({optimiseCoding: false}).toBuffer(),
      413,
      'photo_too_many_pixels',
    ],
  ]) {
    await refused(upload(shop, bytes), status, code, 'file');
  }
});

test('an upload without a whole file is refused', async t => {
  const shop = await openTestShop(t);
  const [payload, headers] = multipartFile('bytes');
  for (const call of [
    upload(shop, 'bytes', 'picture'),
    shop.staff.post('/media', {file: 'bytes'}),
    shop.staff.post('/media', payload.subarray(0, -12), headers),
    shop.staff.post('/media', payload, {'content-type': 'multipart/form-data'}),
  ].map(pending => refused(pending, 400, 'photo_required', 'file'))) {
    await call;
  }
});
