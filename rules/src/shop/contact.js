import validator from 'validator';
import {optional, refuse, typed} from './fields.js';
import {LIMITS} from './limits.js';
import {cleanText, westernDigits} from './text.js';

const PHONE_PUNCTUATION = /[ .()\u2010-\u2015\u2212-]/g;

const dialled = text =>
  westernDigits(cleanText(text)).replace(PHONE_PUNCTUATION, '');

function egyptianMobile(text) {
  // People write the trunk 0 after the country code too: +20 (0) 100...
  const number = dialled(text).replace(/^(?:\+|00)?200?(?=1\d{9}$)/, '0');
  return validator.isMobilePhone(number, 'ar-EG')
    ? `+20${number.slice(-10)}`
    : null;
}

export const phoneSchema = typed(
  'phone_invalid',
  (text, refuseWith) => egyptianMobile(text) ?? refuseWith('phone_invalid'),
);

/** An Egyptian mobile, or any other country's number with its country code. */
export const whatsappNumberSchema = typed(
  'whatsapp_invalid',
  (text, refuseWith) => {
    const international = dialled(text).replace(/^00/, '+');
    return (
      egyptianMobile(text) ??
      (/^\+(?!20)[1-9]\d{7,14}$/.test(international)
        ? international
        : refuseWith('whatsapp_invalid'))
    );
  },
);

export const emailSchema = typed('email_invalid', (text, refuseWith) => {
  const email = westernDigits(cleanText(text)).toLowerCase();
  return email.length <= LIMITS.emailLength && validator.isEmail(email)
    ? email
    : refuseWith('email_invalid');
});

export const contactFields = {
  email: optional(emailSchema),
  phone: optional(phoneSchema),
};

export function requireContact(context) {
  if (!context.value.email && !context.value.phone) {
    refuse(context, 'contact_required', ['email']);
  }
}

/** Sorts what was typed into a single "email or mobile" field: `{email}` or `{phone}`. */
export const contactOf = text =>
  /[@a-z]/i.test(text) ? {email: text} : {phone: text};
