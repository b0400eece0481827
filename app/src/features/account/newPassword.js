import {LIMITS} from '@fragrance-shop/rules';

/** Props for a field in which a password is chosen, not recalled. */
export const newPasswordProps = t => ({
  kind: 'password',
  autoComplete: 'new-password',
  hint: t('account.passwordHint', {min: LIMITS.passwordLength.min}),
});
