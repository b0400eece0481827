import {
  ROUND_PETAL,
  SMOKE,
  SPARKLE,
  TEAR,
  TEAR_SHINE,
  WAVE,
  dots,
  leaf,
  oval,
  place,
  ring,
} from './pen.js';

// These also stand in for notes that staff add, so each shows a kind of smell
// and not one ingredient.
export const ACCORD_DRAWINGS = {
  amber: {
    body: place(TEAR, 12, 11.6, 0, 1.62),
    cuts: place(TEAR_SHINE, 12, 11.6, 0, 1.62),
  },
  aquatic: {
    lines: [6.6, 11.6, 16.6].map(y => place(WAVE, 12, y)).join(''),
  },
  citrus: {
    body: ring('M0 -1.6L-2.3 -7Q0 -8.2 2.3 -7Z', 12, 12, 8),
    lines: oval(12, 12, 9.4),
  },
  floral: {
    body: ring(ROUND_PETAL, 12, 12.4, 5),
    cuts: oval(12, 12.4, 2.5) + ring('M0 -2.6L0 -7', 12, 12.4, 5, 1, 36),
  },
  fruity: {
    body:
      'M2.6 13.4H21.4Q20.6 18.6 14.6 19.6L15.6 21.4H8.4L9.4 19.6Q3.4 18.6 2.6 13.4Z' +
      oval(6.6, 10.4, 2.8) +
      oval(12, 9, 3.6) +
      oval(17.6, 10.6, 2.6) +
      leaf(12, 5, 56, 4.6, 2.4),
    cuts: 'M3 13H21' + oval(12, 9, 3.9),
  },
  green: {
    body: leaf(6.6, 18, 42, 19, 11),
    cuts: 'M7.4 17L15.6 8M10.4 13.8L10 10M10.4 13.8L14.2 13.8',
    lines: 'M6.8 17.8L4.8 20',
  },
  musky: {
    body:
      oval(6.6, 13.8, 4) +
      oval(11.6, 10.4, 5.2) +
      oval(17.4, 13.4, 4.4) +
      'M6.6 13H17.4V17.8H6.6Z',
    cuts: 'M8.8 10.4Q9 7.8 11.6 7.6',
  },
  powdery: {
    body:
      'M3.6 16H20.4V18C20.4 22.4 3.6 22.4 3.6 18Z' +
      oval(12, 15.6, 8.4, 2.8) +
      place(SPARKLE, 12, 6.6, 0, 1.2),
    cuts: 'M3.6 16C5 19.4 19 19.4 20.4 16',
    lines: dots('6.4 9.6 17.6 9.6 6.8 5.6 17.2 5.2 9 10.8 15 10.6'),
  },
  smoky: {
    lines:
      place(SMOKE, 6.6, 18.6, 0, 1.8) +
      place(SMOKE, 12, 21, 0, 2.2, 2.6) +
      place(SMOKE, 17.4, 18.6, 0, 1.8),
  },
  spicy: {
    body: 'M3.4 11H20.6Q20.6 17 15.4 19L16.4 21H7.6L8.6 19Q3.4 17 3.4 11ZM11.4 10L16.4 3.2C18 1.6 20.4 3.6 19 5.4L14.6 10Z',
    cuts: 'M6.2 13.4Q6.8 15.8 9 16.8',
    lines: dots('6.4 8.4 9.2 7.8 7.6 5.6'),
  },
  sweet: {
    body: place(
      oval(0, 0, 5.6, 4.6) +
        'M-5 0L-9.6 4Q-11.4 0 -9.6 -4ZM5 0L9.6 -4Q11.4 0 9.6 4Z',
      12,
      12,
      -32,
    ),
    cuts: place('M-2.6 -3.8Q-.4 0 -1.6 4.4M1.2 -4.4Q3.2 0 2.2 4', 12, 12, -32),
  },
  woody: {
    body: oval(12, 12, 9.6, 9.2),
    cuts:
      oval(11.8, 12, 7, 6.6) +
      oval(11.4, 12, 4.4, 4) +
      oval(11.2, 12, 1.7, 1.5) +
      'M14.4 14L19.4 18',
  },
};
