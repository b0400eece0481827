import assert from 'node:assert/strict';
import {journey} from '#journey';
import {NINE_NOTES, composeScent} from '../support/createSteps.js';
import {probePyramid} from '../support/pyramidProbe.js';

const ARABIC = {language: 'ar'};

/** The x of the base's nearest corner, which is the lowest point of its last band. */
async function frontCornerX({pyramid}) {
  const bands = pyramid.locator('[data-testid^="band-base"]');
  const path = await bands.last().getAttribute('d');
  const points = path
    .match(/[\d.]+ [\d.]+/g)
    .map(pair => pair.split(' ').map(Number));
  return points.sort((a, b) => b[1] - a[1])[0][0];
}

async function openProduct(phone, id) {
  const probe = await probePyramid(phone);
  await phone.open(`/product/${id}`);
  await phone.scrollToEnd();
  await probe.pyramid.evaluate(root => root.scrollIntoView({block: 'center'}));
  await probe.atRest();
  return probe;
}

journey(
  'a drag turns the pyramid with no React render, and a tap picks a tier',
  async ({phone}) => {
    const probe = await probePyramid(phone);
    await composeScent(phone, NINE_NOTES);
    await probe.atRest();
    const [corner, commits] = [
      await frontCornerX(probe),
      await probe.commits(),
    ];
    await probe.drag({x: 200, speed: 900, fling: true});
    await probe.atRest();
    assert.notEqual(await frontCornerX(probe), corner);
    assert.ok(commits > 0);
    assert.equal(await probe.commits(), commits);
    await phone.seeControl('Base 3/3', {selected: true});

    await probe.pyramid.tap({position: {x: 120, y: 80}});
    await phone.seeControl('Top 3/3', {selected: true});
    const label = await phone.page
      .getByTestId('label-heart:rose')
      .boundingBox();
    await phone.page.touchscreen.tap(label.x + 40, label.y + label.height / 2);
    await phone.seeControl('Heart 3/3', {selected: true});
  },
);

for (const options of [{language: 'en'}, ARABIC]) {
  const calm = {...options, reducedMotion: 'reduce'};
  journey(
    `it follows the finger, and an upward drag scrolls the page (${options.language})`,
    async ({phone}) => {
      const probe = await openProduct(phone, 'nile-dusk');
      const start = await frontCornerX(probe);
      await probe.drag({from: 0.5, x: -45, speed: 900, fling: true});
      await probe.atRest();
      const turned = await frontCornerX(probe);
      assert.ok(
        turned < start - 15 && turned > start - 90,
        `${start} to ${turned}`,
      );

      const {y} = await probe.pyramid.boundingBox();
      await probe.dragUp(120);
      assert.ok((await probe.pyramid.boundingBox()).y < y - 60);
      assert.equal(await frontCornerX(probe), turned);
    },
    calm,
  );

  journey(
    `crowded, long labels neither overlap nor clip at 320 wide (${options.language})`,
    async ({phone, shop}) => {
      const staff = await shop.staff();
      const long = await shop.call(
        'POST',
        '/notes',
        {
          name: 'Wild Madagascan bourbon vanilla absolute',
          nameAr: 'خلاصة فانيليا بوربون البرية من مدغشقر',
          description: 'Dark and boozy.',
          layer: 'base',
          family: 'oriental',
          accord: 'sweet',
          weight: 5,
        },
        staff,
      );
      const ids = (await shop.get('/notes')).items
        .map(note => note.id)
        .filter(id => id !== long.id);
      const {id} = await shop.call(
        'POST',
        '/products',
        {
          name: 'Everything at Once',
          family: 'oriental',
          description: 'Every note on the shelf.',
          topNotes: ids.slice(0, 24),
          heartNotes: ids.slice(24, 48),
          baseNotes: [long.id, ...ids.slice(48)],
          longevityHours: 24,
          sizes: [{ml: 50, priceEGP: 900}],
        },
        staff,
      );
      const {pyramid} = await openProduct(phone, id);
      const frame = await pyramid.boundingBox();
      const texts = await pyramid
        .locator('[data-testid^=label-] > :last-child')
        .evaluateAll(nodes =>
          nodes.map(node => node.getBoundingClientRect().toJSON()),
        );
      assert.ok(texts.length >= 6);
      texts.forEach(({top, bottom, left, right}, at) => {
        assert.ok(top >= (texts[at - 1]?.bottom ?? frame.y) - 1);
        assert.ok(bottom <= frame.y + frame.height + 1);
        assert.ok(left >= 0 && right <= 320);
      });
      assert.equal(texts[0].left < 100, options === ARABIC);
    },
    {...options, width: 320, height: 568},
  );
}

journey('it asks for no frames once it is at rest', async ({phone}) => {
  const probe = await openProduct(phone, 'nile-dusk');
  await probe.drag({x: 150, speed: 900, fling: true});
  await probe.atRest();
  const requested = await phone.page.evaluate(async () => {
    const request = window.requestAnimationFrame;
    let requests = 0;
    window.requestAnimationFrame = callback => {
      requests += 1;
      return request(callback);
    };
    await new Promise(resolve => setTimeout(resolve, 500));
    return requests;
  });
  assert.equal(requested, 0);
});
