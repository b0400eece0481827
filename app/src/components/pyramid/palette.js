import {channelsOf, colorOf} from '../notes/noteColors';

// Like the notes' colours, these picture a scent and are no part of the theme.
const CLEAR_GLASS = {tint: '#5CC3CC', rim: '#2F8F93'};
const FAMILY_GLASS = {
  oriental: {tint: '#F0A53A', rim: '#B06F1C'},
  floral: {tint: '#F08CB4', rim: '#BC5586'},
  woody: {tint: '#7FAE62', rim: '#557A3E'},
};
const CHARACTER_GLOW = {
  fresh: '#5FE0D2',
  bold: '#FF8A5C',
  elegant: '#B3A6F5',
  sensual: '#F573A6',
  playful: '#FFD83D',
};

export const LIGHT = '#FFFFFF';
// A warm shadow deepens the liquids, where black would grey them.
export const SHADE = '#4A0F00';
export const GROUND_SHADOW = '#0B4A48';

const LEAST_DIFFERENCE = 42;
const NUDGE = 0.26;

export const glassOf = family => FAMILY_GLASS[family] ?? CLEAR_GLASS;

export const glowOf = character => CHARACTER_GLOW[character] ?? LIGHT;

export function blend(color, other, share) {
  const target = channelsOf(other);
  return colorOf(
    channelsOf(color).map((value, at) => value + (target[at] - value) * share),
  );
}

export function colorDistance(color, other) {
  const target = channelsOf(other);
  return Math.hypot(
    ...channelsOf(color).map((value, at) => value - target[at]),
  );
}

/** The colour, made lighter or darker if it would merge with its neighbour. */
export function apartFrom(color, neighbour) {
  if (colorDistance(color, neighbour) >= LEAST_DIFFERENCE) {
    return color;
  }
  const [lighter, darker] = [LIGHT, SHADE].map(end => blend(color, end, NUDGE));
  return colorDistance(lighter, neighbour) > colorDistance(darker, neighbour)
    ? lighter
    : darker;
}
