import {LIMITS} from '@fragrance-shop/rules';
import {FormField} from '../../components/form/FormField';
import {nextField} from '../../components/form/nextField';
import {SelectField} from '../../components/form/SelectField';
import {useLocale} from '../../i18n/useLocale';
import {governorateOptions} from './addressText';

/** Form values for a saved `address` or, without one, for a new address of `user`'s. */
export const addressDefaults = (user, address) => ({
  recipient: address?.recipient ?? user.name,
  phone: address?.phone ?? user.phone ?? '',
  governorate: address?.governorate ?? '',
  city: address?.city ?? '',
  street: address?.street ?? '',
  notes: address?.notes ?? '',
});

/** `prefix`, such as "address.", says where the fields sit in a larger form. */
export function AddressFields({form, prefix = ''}) {
  const locale = useLocale();
  const {t} = locale;
  const field = name => ({
    form,
    name: prefix + name,
    label: t(`account.address.${name}`),
  });
  return (
    <>
      <FormField
        {...field('recipient')}
        autoComplete="name"
        autoCapitalize="words"
        {...nextField(form, `${prefix}phone`)}
      />
      <FormField
        {...field('phone')}
        kind="phone"
        hint={t('account.address.phoneHint')}
      />
      <FormField
        {...field('governorate')}
        as={SelectField}
        options={governorateOptions(locale)}
      />
      <FormField
        {...field('city')}
        autoCapitalize="words"
        {...nextField(form, `${prefix}street`)}
      />
      <FormField
        {...field('street')}
        autoComplete="street-address"
        hint={t('account.address.streetHint')}
        {...nextField(form, `${prefix}notes`)}
      />
      <FormField
        {...field('notes')}
        optional
        multiline
        countTo={LIMITS.shortTextLength}
        hint={t('account.address.notesHint')}
      />
    </>
  );
}
