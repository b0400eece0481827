// Building blocks of every form and request body. Each issue's message is a code in REFUSALS,
// and each schema accepts its own output, so the app may send either what was typed or what it parsed.
import {z} from 'zod';
import {LIMITS} from './limits.js';
import {
  characterCount,
  cleanParagraphs,
  cleanText,
  westernDigits,
} from './text.js';

// No keyboard types a NUL or half an emoji, and PostgreSQL cannot store them.
const UNSTORABLE = /[\0\p{Cs}]/u;

export function refuse(context, code, path = []) {
  context.issues.push({code: 'custom', message: code, input: null, path});
  return z.NEVER;
}

export const form = shape => z.object(shape, {error: 'invalid_request'});

export const choice = (values, code = 'choice_required') =>
  z.enum(values, {error: code});

export const flag = fallback =>
  z.boolean({error: 'invalid_request'}).default(fallback);

export const ID_PATTERN = /^[\w-]{1,64}$/;

export const id = (code = 'invalid_request') =>
  z.string({error: code}).regex(ID_PATTERN, {error: code});

export const list = (item, {min = 0, max}, code) =>
  z.array(item, {error: code}).min(min, {error: code}).max(max, {error: code});

export const distinct = (schema, code, keyOf = value => value) =>
  schema.refine(items => new Set(items.map(keyOf)).size === items.length, {
    error: code,
  });

/** A string that `read(text, refuseWith)` turns into its stored form. */
export const typed = (missingCode, read) =>
  z
    .string({error: missingCode})
    .transform((text, context) =>
      UNSTORABLE.test(text)
        ? refuse(context, 'text_invalid')
        : read(text, code => refuse(context, code)),
    );

/** Missing, null and blank all become `empty`; anything else must pass `schema`. */
export const optional = (schema, empty = null) =>
  z
    .preprocess(
      value =>
        typeof value === 'string' && cleanText(value) === '' ? null : value,
      schema.nullish(),
    )
    .transform(value => value ?? empty)
    .default(empty);

const boundedText = clean => (maxLength, tooLongCode) =>
  typed('required', (text, refuseWith) => {
    const cleaned = clean(text);
    if (cleaned === '') {
      return refuseWith('required');
    }
    return characterCount(cleaned) > maxLength
      ? refuseWith(tooLongCode)
      : cleaned;
  });

export const line = boundedText(cleanText);
export const paragraphs = boundedText(cleanParagraphs);

export const nameSchema = line(LIMITS.nameLength, 'name_too_long');

const WHOLE = /^-?(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.00?)?$/;
const AMBIGUOUS = /^-?\d+(?:(?:\.\d{3})+|(?:,\d+)+)$/;
const FRACTION = /^-?[\d,]*\.\d+$/;

function readNumber(text) {
  const plain = westernDigits(cleanText(text))
    .replace(/[ ٬،]/g, ',')
    .replace(/٫/g, '.');
  if (WHOLE.test(plain)) {
    return {value: Number(plain.replace(/,/g, ''))};
  }
  if (plain === '') {
    return {code: 'required'};
  }
  if (AMBIGUOUS.test(plain)) {
    return {code: 'number_ambiguous'};
  }
  return {code: FRACTION.test(plain) ? 'number_not_whole' : 'number_invalid'};
}

/** A whole number, given as a number or as typed text such as "1,250" or "٨٥٠". */
export const wholeNumber = ({min, max}, rangeCode) =>
  z
    .union([z.number(), z.string()], {
      error: issue => (issue.input == null ? 'required' : 'number_invalid'),
    })
    .transform((input, context) => {
      const {value, code} =
        typeof input === 'string' ? readNumber(input) : {value: input};
      if (code) {
        return refuse(context, code);
      }
      if (value < min || value > max) {
        return refuse(context, rangeCode);
      }
      return Number.isInteger(value)
        ? value
        : refuse(context, 'number_not_whole');
    });
