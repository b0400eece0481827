import {
  ACCORDS,
  CONCENTRATIONS,
  FAMILIES,
  LAYERS,
  NOTE_FAMILIES,
} from '../vocabulary.js';
import {
  choice,
  distinct,
  flag,
  form,
  id,
  line,
  list,
  nameSchema,
  optional,
  paragraphs,
  wholeNumber,
} from './fields.js';
import {LIMITS} from './limits.js';

const AVERAGE_NOTE_WEIGHT = 2;

export const priceSchema = wholeNumber(LIMITS.priceEGP, 'price_range');
export const sizeMlSchema = wholeNumber(LIMITS.sizeMl, 'size_range');

export const sizesSchema = distinct(
  list(
    form({ml: sizeMlSchema, priceEGP: priceSchema}),
    LIMITS.sizes,
    'sizes_count',
  ),
  'size_repeated',
  size => size.ml,
).transform(sizes => [...sizes].sort((a, b) => a.ml - b.ml));

const layerNotes = distinct(
  list(id('note_unknown'), LIMITS.productNotesPerLayer, 'product_notes_count'),
  'note_repeated',
);

const description = paragraphs(
  LIMITS.descriptionLength,
  'description_too_long',
);
const noteLine = line(LIMITS.shortTextLength, 'text_too_long');

export const productSchema = form({
  id: id('id_invalid').optional(),
  name: nameSchema,
  nameAr: optional(nameSchema),
  family: choice(FAMILIES),
  concentration: choice(CONCENTRATIONS).default('edp'),
  description: optional(description, ''),
  descriptionAr: optional(description),
  topNotes: layerNotes,
  heartNotes: layerNotes,
  baseNotes: layerNotes,
  longevityHours: wholeNumber(LIMITS.longevityHours, 'longevity_range'),
  sizes: sizesSchema,
  photoKeys: distinct(
    list(id('photo_unknown'), {max: LIMITS.productPhotos}, 'photos_count'),
    'photo_repeated',
  ).default([]),
  isSample: flag(false),
  featured: flag(false),
  active: flag(true),
});

export const noteSchema = form({
  id: id('id_invalid').optional(),
  name: nameSchema,
  nameAr: optional(nameSchema),
  otherNames: list(
    nameSchema,
    {max: LIMITS.otherNames},
    'other_names_count',
  ).default([]),
  description: optional(noteLine, ''),
  descriptionAr: optional(noteLine),
  layer: choice(LAYERS),
  family: choice(NOTE_FAMILIES),
  accord: choice(ACCORDS),
  weight: wholeNumber(LIMITS.noteWeight, 'weight_range').default(
    AVERAGE_NOTE_WEIGHT,
  ),
  active: flag(true),
});
