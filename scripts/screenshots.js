// Remakes the README's pictures from the running app: `npm run screenshots`.
import {mkdirSync} from 'node:fs';
import sharp from 'sharp';
import {launchChromium, startPreview} from '../e2e/support/chromium.js';
import {chromiumPhone} from '../e2e/support/chromiumPhone.js';
import {
  NIGHT_NOTES,
  pickNotes,
  reachNotes,
} from '../e2e/support/createSteps.js';

const FOLDER = 'docs/pictures';
const SCALE = 1.5;
const GAP_PX = 24;
const SETTLE_MS = 1200;
const SLOW_TURN_MS = 5000;

async function productPage({phone, arabicPhone, shoot}) {
  await phone.open('/product/nile-dusk');
  await shoot(phone);
  await phone.page
    .getByText('How it unfolds')
    .evaluate(title => title.parentElement.scrollIntoView());
  await phone.nudge(/^Time since/, 6);
  await phone.page.evaluate(() => document.activeElement.blur());
  await shoot(phone, SLOW_TURN_MS);
  await arabicPhone.open('/product/rose-of-siwa');
  await shoot(arabicPhone);
}

async function builder({phone, shoot}) {
  const {base, ...upperLayers} = NIGHT_NOTES;
  await phone.open('/');
  await shoot(phone);
  await phone.open('/create');
  await reachNotes(phone);
  await pickNotes(phone, upperLayers);
  await shoot(phone);
  await pickNotes(phone, {base});
  await phone.tap('Next');
  await phone.type(/^Name/, 'Cairo After Dark');
  await phone.page.evaluate(() => document.activeElement.blur());
  await shoot(phone, SLOW_TURN_MS);
}

async function saveSideBySide(name, screens) {
  const {width, height} = await sharp(screens[0]).metadata();
  const pitch = width + GAP_PX;
  await sharp({
    create: {
      width: screens.length * pitch + GAP_PX,
      height: height + 2 * GAP_PX,
      channels: 3,
      background: '#E2E7E7',
    },
  })
    .composite(
      screens.map((input, index) => ({
        input,
        top: GAP_PX,
        left: GAP_PX + index * pitch,
      })),
    )
    .webp({quality: 88})
    .toFile(`${FOLDER}/${name}.webp`);
}

mkdirSync(FOLDER, {recursive: true});
const [browser, shop] = await Promise.all([
  launchChromium(),
  startPreview({photos: true}),
]);
try {
  const [phone, arabicPhone] = await Promise.all(
    ['en', 'ar'].map(language =>
      chromiumPhone(browser, shop, {language, deviceScaleFactor: SCALE}),
    ),
  );
  for (const [name, visit] of Object.entries({
    'product-page': productPage,
    builder,
  })) {
    const screens = [];
    const shoot = async ({page}, waitMs = SETTLE_MS) => {
      await page.waitForTimeout(waitMs);
      screens.push(await page.screenshot());
    };
    await visit({phone, arabicPhone, shoot});
    await saveSideBySide(name, screens);
  }
} finally {
  await Promise.all([browser.close(), shop.stop()]);
}
