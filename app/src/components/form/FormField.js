import {useController, useFormState} from 'react-hook-form';
import {useLocale} from '../../i18n/useLocale';
import {Notice} from '../Notice';
import {Text} from '../Text';
import {TextField} from './TextField';

/** Binds a TextField, or the field named by `as`, to one value of a `useShopForm`. */
export function FormField({form, name, as: Field, ...props}) {
  const {errorText} = useLocale();
  const {field, fieldState} = useController({control: form.control, name});
  const error = fieldState.error && errorText({code: fieldState.error.message});
  return Field ? (
    <Field
      value={field.value}
      onChange={field.onChange}
      error={error}
      {...props}
    />
  ) : (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
      {...props}
    />
  );
}

/** A failure that belongs to no field, such as a lost connection. */
export function FormFailure({form}) {
  const {errorText} = useLocale();
  const {errors} = useFormState({control: form.control});
  return errors.root ? (
    <Notice tone="error" text={errorText({code: errors.root.message})} />
  ) : null;
}

/** Goes beside a fixed button, from where the field that was refused may be out of sight. */
export function CheckFieldsHint({form}) {
  const {t} = useLocale();
  const {root, ...fieldErrors} = useFormState({control: form.control}).errors;
  return Object.keys(fieldErrors).length > 0 ? (
    <Text color="burgundy" center>
      {t('common.checkFields')}
    </Text>
  ) : null;
}
