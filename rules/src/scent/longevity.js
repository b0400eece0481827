const TYPICAL_WEIGHT = 2;
const LONGER_FROM_SCORE = 5;
const MAX_REASONS = 2;

const MODERATE_FROM_HOURS = 5;
const LONG_FROM_HOURS = 9;

export function longevityBand(hours) {
  if (hours >= LONG_FROM_HOURS) {
    return 'long';
  }
  return hours >= MODERATE_FROM_HOURS ? 'moderate' : 'light';
}

const stayingPower = note => note.weight - TYPICAL_WEIGHT;

export function weightClass(note) {
  if (stayingPower(note) < 0) {
    return 'light';
  }
  return stayingPower(note) > 1 ? 'heavy' : 'medium';
}

function estimateBand(score) {
  if (score >= LONGER_FROM_SCORE) {
    return 'longer';
  }
  return score > 0 ? 'typical' : 'lighter';
}

// The weights only rank perfumes against each other, so this gives no hours.
// `reasons` are the notes that pull hardest toward the band; there may be none.
export function estimateLongevity(notes) {
  const score = notes.reduce((sum, note) => sum + stayingPower(note), 0);
  const band = estimateBand(score);
  const pull = note => stayingPower(note) * (band === 'lighter' ? -1 : 1);
  const reasons = notes
    .filter(note => pull(note) > 0)
    .sort((a, b) => pull(b) - pull(a))
    .slice(0, MAX_REASONS);
  return {score, band, reasons};
}
