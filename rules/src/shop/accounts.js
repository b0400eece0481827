import {contactFields, phoneSchema, requireContact} from './contact.js';
import {
  choice,
  form,
  id,
  line,
  list,
  nameSchema,
  optional,
  paragraphs,
  typed,
} from './fields.js';
import {GOVERNORATES} from './governorates.js';
import {LIMITS} from './limits.js';
import {characterCount, cleanText, westernDigits} from './text.js';

/** Without 0, O, 1, I and L, which are easily mistaken for each other. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE = new RegExp(`^[${CODE_ALPHABET}]{${LIMITS.codeLength}}$`);

export const inviteCodeSchema = typed('code_invalid', (text, refuseWith) => {
  const code = westernDigits(cleanText(text))
    .replace(/[ \u2010-\u2015-]/g, '')
    .toUpperCase();
  return CODE.test(code) ? code : refuseWith('code_invalid');
});

export const passwordSchema = typed(
  'password_too_short',
  (text, refuseWith) => {
    const length = characterCount(text);
    if (length < LIMITS.passwordLength.min) {
      return refuseWith('password_too_short');
    }
    return length > LIMITS.passwordLength.max
      ? refuseWith('password_too_long')
      : text;
  },
);

const existingPassword = typed(
  'required',
  (text, refuseWith) => text || refuseWith('required'),
);

const withContact = shape =>
  form({...contactFields, ...shape}).check(requireContact);

export const contactSchema = withContact({});
export const signUpSchema = withContact({
  name: nameSchema,
  password: passwordSchema,
});
export const signInSchema = withContact({password: existingPassword});
export const resetPasswordSchema = withContact({
  code: inviteCodeSchema,
  password: passwordSchema,
});

export const changePasswordSchema = form({
  currentPassword: existingPassword,
  newPassword: passwordSchema,
});

export const referralSchema = form({code: inviteCodeSchema});

export const governorateSchema = choice(
  GOVERNORATES.map(({code}) => code),
  'governorate_required',
);

export const addressSchema = form({
  recipient: nameSchema,
  phone: phoneSchema,
  governorate: governorateSchema,
  city: nameSchema,
  street: line(LIMITS.streetLength, 'street_too_long'),
  notes: optional(paragraphs(LIMITS.shortTextLength, 'text_too_long')),
});

export const favouritesSchema = form({
  productIds: list(id(), {max: LIMITS.favourites}, 'invalid_request'),
});

export const deviceSchema = form({
  token: id(),
  platform: choice(['ios', 'android', 'web']),
});
