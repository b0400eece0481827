import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {get, useForm} from 'react-hook-form';

/**
 * A form checked by one of the rules' schemas. `submit(send)` makes the button's handler:
 * `send` gets the clean values, and a refusal that it throws lands beside its field.
 */
export function useShopForm(schema, defaultValues) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const sending = useRef(false);

  function showRefusal({code = 'other', field}) {
    const onForm = field && get(form.getValues(), field) !== undefined;
    form.setError(
      onForm ? field : 'root',
      {message: code},
      {shouldFocus: true},
    );
  }

  const submit = send => async () => {
    // A second tap can land before the button has drawn itself busy.
    if (sending.current) {
      return;
    }
    sending.current = true;
    await form.handleSubmit(async values => {
      try {
        await send(values);
      } catch (refusal) {
        showRefusal(refusal);
      }
    })();
    sending.current = false;
  };

  return {...form, submit, showRefusal, busy: form.formState.isSubmitting};
}
