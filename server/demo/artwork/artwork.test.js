import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {DEMO_PRODUCTS} from '../catalogue.js';
import {renderPictures} from './index.js';
import {packshot, stagedScene, withCarton} from './pictures.js';
import {SIDE, svgOf} from './svg.js';

// The renderer skips a bad number or colour in silence, so look at the markup.
test('every demo product can be drawn, with no value missing', () => {
  for (const product of DEMO_PRODUCTS) {
    for (const compose of [packshot, stagedScene, withCarton]) {
      const {backdrop, subject} = compose(product);
      const markup = svgOf(SIDE, [backdrop, subject]).toString();
      assert.ok(
        !/undefined|NaN|\[object/.test(markup),
        `${product.id}: ${compose.name}`,
      );
    }
  }
});

test('a product gets three different square pictures, none blank', async () => {
  const pictures = await renderPictures(DEMO_PRODUCTS[0]);
  assert.equal(
    new Set(pictures.map(picture => picture.toString('base64'))).size,
    3,
  );
  for (const picture of pictures) {
    const {width, height} = await sharp(picture).metadata();
    const {entropy} = await sharp(picture).stats();
    assert.deepEqual([width, height], [1200, 1200]);
    assert.ok(entropy > 4, `entropy ${entropy}`);
  }
});
