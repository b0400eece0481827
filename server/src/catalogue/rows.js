export const toNote = ({id, details}) => ({id, ...JSON.parse(details)});

/** `starCounts` holds the number of published reviews with one star, two stars, and so on. */
export function toRating(row) {
  const starCounts = JSON.parse(row.starCounts);
  const ratingCount = starCounts.reduce((sum, count) => sum + count);
  const stars = starCounts.reduce(
    (sum, count, index) => sum + count * (index + 1),
    0,
  );
  const ratingAvg =
    ratingCount === 0 ? 0 : Math.round((stars / ratingCount) * 100) / 100;
  return {ratingAvg, ratingCount, starCounts};
}

export function toProduct(row) {
  const {ratingAvg, ratingCount} = toRating(row);
  return {
    id: row.id,
    ...JSON.parse(row.details),
    active: row.active === 1,
    ratingAvg,
    ratingCount,
  };
}
