import {LIMITS, resetPasswordSchema} from '@fragrance-shop/rules';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {FormField} from '../../components/form/FormField';
import {nextField} from '../../components/form/nextField';
import {useShopForm} from '../../components/form/useShopForm';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {ContactField, NO_CONTACT} from '../../features/account/ContactField';
import {newPasswordProps} from '../../features/account/newPassword';
import {OnlineSubmit} from '../../features/OnlineSubmit';
import {useSupport} from '../../features/support/useSupport';
import {useLocale} from '../../i18n/useLocale';
import {resetPassword} from '../../queries/account';
import {startSession} from '../../store/session';

export function ResetPasswordScreen({navigation}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const openSupport = useSupport();
  const [reset] = resetPassword.useMutation();
  const form = useShopForm(resetPasswordSchema, {
    ...NO_CONTACT,
    code: '',
    password: '',
  });

  const submit = form.submit(async values => {
    dispatch(startSession(await reset(values).unwrap()));
    showToast(t('account.changePassword.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen>
      <Section title={t('account.reset.askTitle')}>
        <Text color="secondary">
          {t('account.reset.askText', {minutes: LIMITS.resetCodeMinutes})}
        </Text>
        <Button
          kind="outline"
          icon="whatsapp"
          title={t('account.reset.ask')}
          onPress={() => openSupport(t('account.reset.message'))}
        />
      </Section>
      <Section title={t('account.reset.enterTitle')}>
        <ContactField form={form} {...nextField(form, 'code')} />
        <FormField
          form={form}
          name="code"
          label={t('account.reset.code')}
          kind="code"
          autoComplete="one-time-code"
          {...nextField(form, 'password')}
        />
        <FormField
          form={form}
          name="password"
          label={t('account.newPassword')}
          enterKeyHint="go"
          onSubmitEditing={submit}
          {...newPasswordProps(t)}
        />
      </Section>
      <OnlineSubmit
        form={form}
        title={t('account.changePassword.submit')}
        onPress={submit}
      />
    </Screen>
  );
}
