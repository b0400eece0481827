import {priceSchema, sizeMlSchema, sizesSchema} from './catalogue.js';
import {whatsappNumberSchema} from './contact.js';
import {form, optional, wholeNumber} from './fields.js';
import {GOVERNORATES} from './governorates.js';
import {LIMITS} from './limits.js';

const ZONE_FEES_EGP = {
  cairo_giza: 60,
  alexandria: 70,
  delta_canal: 80,
  upper_egypt: 95,
  remote: 120,
};

const byGovernorate = valueOf =>
  Object.fromEntries(
    GOVERNORATES.map(governorate => [governorate.code, valueOf(governorate)]),
  );

export const STARTER_SETTINGS = {
  customScentSizes: [
    {ml: 30, priceEGP: 450},
    {ml: 50, priceEGP: 650},
    {ml: 100, priceEGP: 1100},
  ],
  samplePriceEGP: 60,
  subscriptionPriceEGP: 600,
  subscriptionSizeMl: 50,
  subscriptionCeilingEGP: 900,
  deliveryFeesEGP: byGovernorate(({zone}) => ZONE_FEES_EGP[zone]),
  whatsappNumber: null,
};

const deliveryFee = wholeNumber(LIMITS.deliveryFeeEGP, 'fee_range');

export const settingsSchema = form({
  customScentSizes: sizesSchema,
  samplePriceEGP: priceSchema,
  subscriptionPriceEGP: priceSchema,
  subscriptionSizeMl: sizeMlSchema,
  subscriptionCeilingEGP: priceSchema,
  deliveryFeesEGP: form(byGovernorate(() => deliveryFee)),
  whatsappNumber: optional(whatsappNumberSchema),
});
