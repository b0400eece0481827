import {FAMILIES} from '@fragrance-shop/rules';
import {sortProducts} from '../../search/filters';

const RAIL_LENGTH = 10;

// Cards show a product's first photo, so banners take its second where there is one.
const bannerPhoto = product => product?.photoKeys[1] ?? product?.photoKeys[0];

/** One from each family in turn, so that neighbours look different. */
function alternating(products) {
  const byFamily = FAMILIES.map(family =>
    products.filter(product => product.family === family),
  );
  return Array.from({length: RAIL_LENGTH}, (_, turn) =>
    byFamily.map(members => members[turn]),
  )
    .flat()
    .filter(Boolean)
    .slice(0, RAIL_LENGTH);
}

/** Chooses what Home shows from whatever the shop has. Any photo may be undefined. */
export function shopWindow(products) {
  const featured = products.filter(product => product.featured);
  const pictured = sortProducts(products, 'featured').filter(
    product => product.photoKeys.length > 0,
  );
  const faces = FAMILIES.map(family =>
    pictured.find(product => product.family === family),
  );
  // The tiles prefer bottles that the shortcuts have not shown.
  const spare = [
    ...alternating(pictured.filter(product => !faces.includes(product))),
    ...faces.filter(Boolean),
  ];
  const at = place => spare[place % spare.length];
  const packshots = (...places) => places.map(place => at(place)?.photoKeys[0]);
  return {
    rail: alternating(featured.length > 0 ? featured : products),
    familyPhotos: Object.fromEntries(
      FAMILIES.map((family, place) => [family, bannerPhoto(faces[place])]),
    ),
    servicePhotos: {
      Mix: packshots(0, 1),
      DiscoveryBox: packshots(3, 4, 5, 6),
      Subscription: [bannerPhoto(at(2))],
      Consultation: [bannerPhoto(at(7))],
    },
  };
}
