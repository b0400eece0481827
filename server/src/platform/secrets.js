import {createHash, randomBytes, randomInt} from 'node:crypto';
import {CODE_ALPHABET, LIMITS} from '@fragrance-shop/rules';
import {hash, verify} from '@node-rs/argon2';

export const sha256 = data =>
  createHash('sha256').update(data).digest('base64url');

export const newToken = () => randomBytes(32).toString('base64url');

export const newCode = () =>
  Array.from(
    {length: LIMITS.codeLength},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');

// Keyboards differ in how they compose the same accented or Arabic letter.
export const hashPassword = password => hash(password.normalize('NFKC'));

export const passwordMatches = (passwordHash, password) =>
  verify(passwordHash, password.normalize('NFKC'));
