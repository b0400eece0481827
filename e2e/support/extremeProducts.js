import {STARTER_NOTES} from '@fragrance-shop/rules';

const noteIds = STARTER_NOTES.map(note => note.id);

/** Every limit at once, and no photo. */
export const MOST = {
  id: 'most',
  name: 'The Night the River Rose Over the Gardens of Gezira, Collector’s Edition in Cut Crystal, Number Nine',
  family: 'oriental',
  concentration: 'extrait',
  description: 'Smoke, roses and river water. '.repeat(33).trim(),
  topNotes: noteIds.slice(0, 24),
  heartNotes: noteIds.slice(15, 39),
  baseNotes: noteIds.slice(30),
  longevityHours: 24,
  sizes: [1, 5, 10, 30, 50, 100, 250, 1000].map(ml => ({
    ml,
    priceEGP: ml * 100,
  })),
};

export const LEAST = {
  id: 'least',
  name: '<b>&',
  family: 'woody',
  description: 'Mint.',
  topNotes: ['mint'],
  heartNotes: ['mint'],
  baseNotes: ['mint'],
  longevityHours: 1,
  sizes: [{ml: 3, priceEGP: 10}],
};

export async function addExtremeProducts(shop) {
  const staff = await shop.staff();
  await shop.call('POST', '/products', MOST, staff);
  await shop.call('POST', '/products', LEAST, staff);
}
