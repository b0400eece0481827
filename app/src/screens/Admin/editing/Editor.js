import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../../../i18n/useLocale';
import {DiscardGuard} from '../../../components/form/DiscardGuard';
import {Screen} from '../../../components/Screen';
import {showToast} from '../../../components/Toast';
import {OnlineSubmit} from '../../../features/OnlineSubmit';

/** A long staff form: Save in the fixed bar, a question before losing changes, and back when saved. */
export function Editor({form, save, waitFor, children}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {isDirty} = form.formState;
  const submit = form.submit(async values => {
    await save(values).unwrap();
    showToast(t('common.saved'));
    navigation.goBack();
  });
  return (
    <Screen
      footer={
        <OnlineSubmit
          form={form}
          title={t('common.save')}
          onPress={waitFor ? () => showToast(waitFor) : submit}
        />
      }>
      {children}
      <DiscardGuard when={isDirty ? !form.busy : false} />
    </Screen>
  );
}
