export const minutesAfter = (isoTime, minutes) =>
  new Date(Date.parse(isoTime) + minutes * 60000).toISOString();
