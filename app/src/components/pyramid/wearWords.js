import {layerSpans, positionOf} from '@fragrance-shop/rules';

const MINUTES_STEP = 5;
const TICK_HOURS = [1, 4];
// The slider's middle: the words at its two ends need the rest.
const TICK_ROOM = {from: 0.345, to: 0.82, apart: 0.2};

/** "After 2 hours:", rounded as someone would say it. */
export function momentText(elapsedHours, t) {
  const minutes = Math.round((elapsedHours * 60) / MINUTES_STEP) * MINUTES_STEP;
  if (minutes === 0) {
    return t('pyramid.moment.start');
  }
  return minutes < 60
    ? t('pyramid.moment.minutes', {count: minutes})
    : t('pyramid.moment.hours', {count: Math.round(elapsedHours)});
}

/** The marks between the slider's ends, as `{position, text}`. */
export function hourTicks(hours, t) {
  const ticks = [];
  for (const count of TICK_HOURS) {
    const position = positionOf(count, hours);
    const from = Math.max(
      TICK_ROOM.from,
      (ticks.at(-1)?.position ?? 0) + TICK_ROOM.apart,
    );
    if (position >= from && position <= TICK_ROOM.to) {
      ticks.push({position, text: t('pyramid.tick.hours', {count})});
    }
  }
  return ticks;
}

export function stageTicks(hours, t) {
  const {from, to} = layerSpans(hours).heart;
  const position = (positionOf(from, hours) + positionOf(to, hours)) / 2;
  return [{position, text: t('pyramid.tick.heart')}];
}
