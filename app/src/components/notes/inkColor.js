import {channelsOf, colorOf} from './noteColors.js';

const LIGHT_INK = '#FFFDF8';
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
// Up to here the light ink keeps the 3:1 contrast that WCAG asks of graphics.
const MAX_LUMINANCE_FOR_LIGHT_INK = 0.29;
const DARK_INK_SHARE = 0.38;

// On a pale colour the ink is a deep shade of it, which is softer than black.
// Squaring each channel keeps that shade rich instead of grey.
export function inkColor(background) {
  const channels = channelsOf(background);
  if (luminance(channels) <= MAX_LUMINANCE_FOR_LIGHT_INK) {
    return LIGHT_INK;
  }
  return colorOf(
    channels.map(channel => (channel ** 2 / 255) * DARK_INK_SHARE),
  );
}

function luminance(channels) {
  return channels.reduce(
    (sum, channel, index) =>
      sum + LUMINANCE_WEIGHTS[index] * (channel / 255) ** 2.2,
    0,
  );
}
