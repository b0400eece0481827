import {FLOWER_DRAWINGS} from './flowers.js';
import {FRUIT_AND_TREAT_DRAWINGS} from './fruitsAndTreats.js';
import {GREEN_DRAWINGS} from './greens.js';
import {SPICE_DRAWINGS} from './spices.js';
import {WOOD_AND_RESIN_DRAWINGS} from './woodsAndResins.js';

export const STARTER_DRAWINGS = new Map(
  Object.entries({
    ...FLOWER_DRAWINGS,
    ...FRUIT_AND_TREAT_DRAWINGS,
    ...GREEN_DRAWINGS,
    ...SPICE_DRAWINGS,
    ...WOOD_AND_RESIN_DRAWINGS,
  }),
);
