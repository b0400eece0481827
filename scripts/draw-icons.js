// Renders app/assets/icon.svg into the launcher icons of both phone projects.
import {readFileSync} from 'node:fs';
import sharp from 'sharp';
import {inRepository} from './repository.js';

const ANDROID_RESOURCES = 'app/android/app/src/main/res';
const IOS_ICON_SET = 'app/ios/FragranceShop/Images.xcassets/AppIcon.appiconset';
const PIXELS_PER_DP = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const icon = readFileSync(inRepository('app/assets/icon.svg'), 'utf8');

// iOS rounds the corners itself, and refuses an icon with transparency.
const squareIcon = icon.replace(/ rx="\d+"/, '');

// Android supplies the ground, and shows only the middle 72 dp of a 108 dp layer.
const adaptiveForeground = icon
  .replace(/<rect[^>]*>/, '')
  .replace('0 0 1024 1024', '-256 -256 1536 1536');

const render = (svg, sizePx) => sharp(Buffer.from(svg)).resize(sizePx).png();

await render(squareIcon, 1024)
  .removeAlpha()
  .toFile(inRepository(IOS_ICON_SET, 'AppIcon.png'));

for (const [density, scale] of Object.entries(PIXELS_PER_DP)) {
  const file = name =>
    inRepository(ANDROID_RESOURCES, `mipmap-${density}`, name);
  await render(icon, 48 * scale).toFile(file('ic_launcher.png'));
  await render(adaptiveForeground, 108 * scale).toFile(
    file('ic_launcher_foreground.png'),
  );
}
