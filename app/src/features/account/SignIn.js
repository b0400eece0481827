import {signInSchema, signUpSchema} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, LinkButton} from '../../components/Button';
import {FormFailure, FormField} from '../../components/form/FormField';
import {nextField} from '../../components/form/nextField';
import {useShopForm} from '../../components/form/useShopForm';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {signIn, signUp} from '../../queries/account';
import {selectHasExpired} from '../../store/account';
import {startSession} from '../../store/session';
import {space} from '../../theme';
import {ContactField, NO_CONTACT} from './ContactField';
import {newPasswordProps} from './newPassword';

const MODES = {
  signIn: {schema: signInSchema, endpoint: signIn},
  signUp: {schema: signUpSchema, endpoint: signUp},
};

/** Signing in and signing up, with the reason that `forScreen` asks for it. `children` follow the form. */
export function SignIn({forScreen, children}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasExpired = useSelector(selectHasExpired);
  const [isNew, setIsNew] = useState(false);
  const mode = isNew ? 'signUp' : 'signIn';
  const {schema, endpoint} = MODES[mode];
  const [send] = endpoint.useMutation();
  const form = useShopForm(schema, {...NO_CONTACT, name: '', password: ''});

  const submit = form.submit(async values =>
    dispatch(startSession(await send(values).unwrap())),
  );

  function switchMode() {
    form.reset(form.getValues());
    setIsNew(!isNew);
  }

  return (
    <Screen>
      {hasExpired ? <Notice text={t('common.sessionExpired')} /> : null}
      <View style={styles.intro}>
        <Text role="heading" aria-level={2} variant="display">
          {t(`account.${mode}.title`)}
        </Text>
        <Text color="secondary">
          {t([`account.why.${forScreen}`, 'account.why.other'])}
        </Text>
      </View>
      {isNew ? (
        <FormField
          form={form}
          name="name"
          label={t('account.name')}
          autoComplete="name"
          autoCapitalize="words"
          {...nextField(form, 'email')}
        />
      ) : null}
      <ContactField form={form} {...nextField(form, 'password')} />
      <View>
        <FormField
          form={form}
          name="password"
          label={t('account.password')}
          kind="password"
          enterKeyHint="go"
          onSubmitEditing={submit}
          {...(isNew && newPasswordProps(t))}
        />
        {isNew ? null : (
          <LinkButton
            role="link"
            title={t('account.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword')}
          />
        )}
      </View>
      <FormFailure form={form} />
      <View style={styles.intro}>
        <Button
          kind="submit"
          title={t(`account.${mode}.submit`)}
          busy={form.busy}
          onPress={submit}
        />
        <LinkButton
          role="link"
          title={t(`account.${mode}.switch`)}
          disabled={form.busy}
          onPress={switchMode}
          style={styles.switch}
        />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {gap: space.xs},
  switch: {alignSelf: 'center'},
});
