import {optional, wholeNumber} from './fields.js';

export const POINTS = {
  egpPerPointEarned: 10,
  step: 100,
  egpPerStep: 10,
  maxShareOfSubtotal: 0.5,
  inviterBonus: 200,
  friendBonus: 100,
};

export const pointsSchema = optional(
  wholeNumber({min: 0, max: 1e9}, 'points_step').refine(
    points => points % POINTS.step === 0,
    {
      error: 'points_step',
    },
  ),
  0,
);

export const pointsEarned = subtotal =>
  Math.floor(subtotal / POINTS.egpPerPointEarned);

export const pointsValueEGP = points =>
  Math.floor(points / POINTS.step) * POINTS.egpPerStep;

/** The most that may be spent on one order. */
export function redeemablePoints({subtotal, balance}) {
  const stepsAllowed =
    (subtotal * POINTS.maxShareOfSubtotal) / POINTS.egpPerStep;
  const stepsHeld = Math.max(0, balance) / POINTS.step;
  return Math.floor(Math.min(stepsAllowed, stepsHeld)) * POINTS.step;
}
