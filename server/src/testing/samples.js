export const PASSWORD = 'jasmine and oud';

export const ADDRESS = {
  recipient: 'Mona Adel',
  phone: '+201001234567',
  governorate: 'EG-C',
  city: 'Maadi',
  street: '12 Road 9',
  notes: null,
};

export const PRODUCT = {
  name: 'Test Dusk',
  family: 'oriental',
  description: 'Saffron over rose and amber.',
  topNotes: ['saffron'],
  heartNotes: ['rose'],
  baseNotes: ['amber'],
  longevityHours: 8,
  sizes: [
    {ml: 6, priceEGP: 100},
    {ml: 50, priceEGP: 800},
  ],
  isSample: true,
};

export const CONSULTATION = {
  family: 'woody',
  occasions: ['work'],
  notesToAvoid: 'Patchouli',
  slot: 'evening',
  phone: '+201001234567',
};

export const bottle = (product, changes) => ({
  type: 'product',
  refId: product.id,
  sizeMl: 50,
  qty: 1,
  ...changes,
});

export const customScent = changes => ({
  type: 'custom',
  scent: {
    name: 'Cairo Nights',
    character: 'bold',
    family: 'oriental',
    noteIds: {top: ['saffron'], heart: ['rose'], base: ['amber', 'oud']},
    ...changes,
  },
  sizeMl: 50,
  qty: 1,
});

export const mix = (productA, productB, changes) => ({
  type: 'mix',
  scent: {
    name: 'Our Blend',
    mixA: productA.id,
    mixB: productB.id,
    ratioA: 30,
    ...changes,
  },
  sizeMl: 50,
  qty: 1,
});

export const discoveryBox = products => ({
  type: 'discoveryBox',
  sampleIds: products.map(({id}) => id),
  qty: 1,
});
