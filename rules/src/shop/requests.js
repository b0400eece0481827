// What customers send besides orders: reviews, consultations and subscriptions.
import {FAMILIES} from '../vocabulary.js';
import {phoneSchema} from './contact.js';
import {
  choice,
  distinct,
  form,
  id,
  list,
  optional,
  paragraphs,
  wholeNumber,
} from './fields.js';
import {LIMITS} from './limits.js';

export const OCCASIONS = ['everyday', 'work', 'evening', 'wedding', 'gift'];
export const SLOTS = ['morning', 'afternoon', 'evening'];

const someOf = (values, code) =>
  distinct(
    list(choice(values, code), {min: 1, max: values.length}, code),
    code,
  );

export const reviewSchema = form({
  productId: id(),
  rating: wholeNumber(LIMITS.rating, 'rating_range'),
  text: optional(paragraphs(LIMITS.reviewLength, 'review_too_long'), ''),
});

export const consultationSchema = form({
  family: optional(choice(FAMILIES)),
  occasions: someOf(OCCASIONS, 'occasions_required'),
  notesToAvoid: optional(
    paragraphs(LIMITS.shortTextLength, 'text_too_long'),
    '',
  ),
  slot: choice(SLOTS),
  phone: phoneSchema,
});

export const subscriptionSchema = form({
  families: someOf(FAMILIES, 'families_required'),
  deliveryDay: wholeNumber(LIMITS.deliveryDay, 'delivery_day_range'),
  addressId: id('address_required'),
});
