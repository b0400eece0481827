import {LIMITS} from '@fragrance-shop/rules';
import {Refusal} from '../platform/refusal.js';
import {sha256} from '../platform/secrets.js';

/** The longest side of each stored size. */
export const PHOTO_SIZES_PX = {small: 400, medium: 800, large: 1200};

const JPEG_PNG_OR_WEBP = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;
const HEIC = /^.{4}ftyp(?:hei|hev|mif1|msf1)/s;

// Judged by the first bytes, so that no other decoder, least of all SVG's, ever sees an upload.
function refuseOtherFormats(bytes) {
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('hex', 0, 12))) {
    throw new Refusal(
      HEIC.test(bytes.toString('latin1', 0, 12))
        ? 'photo_heic'
        : 'photo_format',
      'file',
    );
  }
}

function refuseAsDamaged() {
  throw new Refusal('photo_damaged', 'file');
}

const within = sidePx => ({
  width: sidePx,
  height: sidePx,
  fit: 'inside',
  withoutEnlargement: true,
});

/** Upright WebP copies in each size. They are drawn from bare pixels, so no camera or location tag survives. */
export async function preparePhoto(upload) {
  refuseOtherFormats(upload);
  // Slow to load and large in memory, and most runs of the server never need it.
  const {default: sharp} = await import('sharp');
  const {width, height} = await sharp(upload, {limitInputPixels: false})
    .metadata()
    .catch(refuseAsDamaged);
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal('photo_too_many_pixels', 'file');
  }
  const {data, info} = await sharp(upload, {autoOrient: true, failOn: 'error'})
    .resize(within(PHOTO_SIZES_PX.large))
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(refuseAsDamaged);
  const raw = {width: info.width, height: info.height, channels: info.channels};
  const copies = await Promise.all(
    Object.entries(PHOTO_SIZES_PX).map(async ([size, sidePx]) => ({
      size,
      bytes: await sharp(data, {raw})
        .resize(within(sidePx))
        .webp({quality: 85, effort: 2})
        .toBuffer(),
    })),
  );
  return {key: sha256(upload), copies};
}

/** The key comes from the content, so a repeated upload stores nothing more. */
export async function storePhoto(tx, {key, copies}) {
  await tx.db
    .insertInto('photos')
    .values(copies.map(copy => ({key, ...copy})))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export const findPhoto = (db, key, size) =>
  db
    .selectFrom('photos')
    .select('bytes')
    .where(eb => eb.and({key, size}))
    .executeTakeFirst();

export async function allPhotosExist(db, keys) {
  if (keys.length === 0) {
    return true;
  }
  const found = await db
    .selectFrom('photos')
    .select('key')
    .distinct()
    .where('key', 'in', keys)
    .execute();
  return found.length === keys.length;
}
