import {changePasswordSchema} from '@fragrance-shop/rules';
import {FormField} from '../../components/form/FormField';
import {nextField} from '../../components/form/nextField';
import {useShopForm} from '../../components/form/useShopForm';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {newPasswordProps} from '../../features/account/newPassword';
import {OnlineSubmit} from '../../features/OnlineSubmit';
import {useLocale} from '../../i18n/useLocale';
import {changePassword} from '../../queries/account';

export function ChangePasswordScreen({navigation}) {
  const {t} = useLocale();
  const [change] = changePassword.useMutation();
  const form = useShopForm(changePasswordSchema, {
    currentPassword: '',
    newPassword: '',
  });

  const submit = form.submit(async values => {
    await change(values).unwrap();
    showToast(t('account.changePassword.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen>
      <Text color="secondary">{t('account.changePassword.intro')}</Text>
      <FormField
        form={form}
        name="currentPassword"
        label={t('account.changePassword.current')}
        kind="password"
        {...nextField(form, 'newPassword')}
      />
      <FormField
        form={form}
        name="newPassword"
        label={t('account.newPassword')}
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...newPasswordProps(t)}
      />
      <OnlineSubmit
        form={form}
        title={t('account.changePassword.submit')}
        onPress={submit}
      />
    </Screen>
  );
}
