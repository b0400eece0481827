export const FAMILIES = ['oriental', 'floral', 'woody'];
export const NOTE_FAMILIES = [...FAMILIES, 'neutral'];
export const LAYERS = ['top', 'heart', 'base'];
export const CHARACTERS = ['fresh', 'bold', 'elegant', 'sensual', 'playful'];
export const CONCENTRATIONS = ['edt', 'edp', 'extrait', 'oil'];
export const ACCORDS = [
  'amber',
  'aquatic',
  'citrus',
  'floral',
  'fruity',
  'green',
  'musky',
  'powdery',
  'smoky',
  'spicy',
  'sweet',
  'woody',
];
