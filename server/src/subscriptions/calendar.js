// Dates are Cairo's, as YYYY-MM-DD text, which sorts and compares as it reads.

let cairoFormat;

export function cairoDate(time) {
  // Made on first use: loading the time zone data would slow every start.
  cairoFormat ??= new Intl.DateTimeFormat('en', {
    timeZone: 'Africa/Cairo',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const {year, month, day} = Object.fromEntries(
    cairoFormat
      .formatToParts(new Date(time))
      .map(({type, value}) => [type, value]),
  );
  return `${year}-${month}-${day}`;
}

const isSameMonth = (date, other) => date.slice(0, 7) === other?.slice(0, 7);

function dayOfMonth(date, day, monthsLater) {
  const [year, month] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthsLater, day))
    .toISOString()
    .slice(0, 10);
}

/** The first chosen day after `today`, passing over a month that has had its order. */
export function nextShipDate(today, {deliveryDay, lastShipDate}) {
  const thisMonth = dayOfMonth(today, deliveryDay, 0);
  return thisMonth > today && !isSameMonth(today, lastShipDate)
    ? thisMonth
    : dayOfMonth(today, deliveryDay, 1);
}
