import {z} from 'zod';
import {CHARACTERS, FAMILIES, LAYERS} from '../vocabulary.js';
import {addressSchema, governorateSchema} from './accounts.js';
import {sizeMlSchema} from './catalogue.js';
import {choice, form, id, optional, typed, wholeNumber} from './fields.js';
import {LIMITS} from './limits.js';
import {pointsSchema} from './points.js';
import {MIX_RATIOS} from './pricing.js';
import {ORDER_STATUSES} from './statuses.js';
import {characterCount, cleanText} from './text.js';

// Unicode counts the Arabic stretching stroke as a letter.
const LETTER = /(?!\u0640)\p{L}/u;

export const scentNameSchema = typed(
  'scent_name_length',
  (text, refuseWith) => {
    const name = cleanText(text);
    const {min, max} = LIMITS.scentNameLength;
    const length = characterCount(name);
    if (length < min || length > max) {
      return refuseWith('scent_name_length');
    }
    return LETTER.test(name) ? name : refuseWith('scent_name_letter');
  },
);

const qty = wholeNumber(LIMITS.qty, 'qty_range');
const layerNoteIds = z.array(id('note_unknown'), {error: 'layer_needs_notes'});

/** The shape of a line. Whether the shop can make it is for priceLine to say. */
export const orderItemSchema = z.discriminatedUnion(
  'type',
  [
    form({
      type: z.literal('product'),
      refId: id('product_unavailable'),
      sizeMl: sizeMlSchema,
      qty,
    }),
    form({
      type: z.literal('custom'),
      scent: form({
        name: scentNameSchema,
        character: choice(CHARACTERS),
        family: choice(FAMILIES),
        noteIds: form(
          Object.fromEntries(LAYERS.map(layer => [layer, layerNoteIds])),
        ),
      }),
      sizeMl: sizeMlSchema,
      qty,
    }),
    form({
      type: z.literal('mix'),
      scent: form({
        name: scentNameSchema,
        mixA: id('choice_required'),
        mixB: id('choice_required'),
        ratioA: z.literal(MIX_RATIOS, {error: 'mix_ratio'}),
      }),
      sizeMl: sizeMlSchema,
      qty,
    }),
    form({
      type: z.literal('discoveryBox'),
      sampleIds: z.array(id('sample_unavailable'), {error: 'box_size'}),
      qty,
    }),
  ],
  {error: 'invalid_request'},
);

const items = z
  .array(orderItemSchema, {error: 'cart_empty'})
  .min(1, {error: 'cart_empty'})
  .max(LIMITS.orderLines, {error: 'too_many_lines'});

export const quoteSchema = form({
  items,
  points: pointsSchema,
  governorate: optional(governorateSchema),
});

export const orderSchema = form({
  items,
  points: pointsSchema,
  address: addressSchema,
  expectedTotal: wholeNumber(
    {min: 0, max: Number.MAX_SAFE_INTEGER},
    'number_invalid',
  ),
});

export const statusChangeSchema = form({
  status: choice(ORDER_STATUSES),
  from: optional(choice(ORDER_STATUSES)),
});
