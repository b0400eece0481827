import {contactOf} from '@fragrance-shop/rules';
import {useController} from 'react-hook-form';
import {TextField} from '../../components/form/TextField';
import {useLocale} from '../../i18n/useLocale';

export const NO_CONTACT = {email: '', phone: ''};

/** One box for a form's `email` and `phone`: what is typed goes to the one that it looks like. */
export function ContactField({form: {control}, ...props}) {
  const {t, errorText} = useLocale();
  const email = useController({control, name: 'email'});
  const phone = useController({control, name: 'phone'});
  const value = email.field.value || phone.field.value;
  const code =
    email.formState.isSubmitted && !value
      ? 'contact_required'
      : (email.fieldState.error ?? phone.fieldState.error)?.message;

  function change(text) {
    const contact = {...NO_CONTACT, ...contactOf(text)};
    email.field.onChange(contact.email);
    phone.field.onChange(contact.phone);
  }

  return (
    <TextField
      ref={input => [email, phone].forEach(({field}) => field.ref(input))}
      label={t('account.contact')}
      kind="email"
      autoComplete="username"
      value={value}
      onChangeText={change}
      error={code ? errorText({code}) : undefined}
      {...props}
    />
  );
}
