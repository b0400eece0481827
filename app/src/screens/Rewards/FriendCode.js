import {POINTS, referralSchema} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {FormFailure, FormField} from '../../components/form/FormField';
import {useShopForm} from '../../components/form/useShopForm';
import {Spinner} from '../../components/Loaded';
import {useLocale} from '../../i18n/useLocale';
import {enterFriendCode} from '../../queries/rewards';
import {space} from '../../theme';

export function FriendCode() {
  const {t} = useLocale();
  const form = useShopForm(referralSchema, {code: ''});
  const [enter] = enterFriendCode.useMutation();
  const apply = form.submit(values => enter(values).unwrap());
  return (
    <View style={styles.form}>
      <FormField
        form={form}
        name="code"
        kind="code"
        label={t('rewards.friend.label')}
        hint={t('rewards.friend.hint', {friendBonus: POINTS.friendBonus})}
        returnKeyType="done"
        onSubmitEditing={apply}
        trailing={
          form.busy ? (
            <Spinner />
          ) : (
            <LinkButton
              title={t('rewards.friend.apply')}
              onPress={apply}
              style={styles.inline}
            />
          )
        }
      />
      <FormFailure form={form} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: space.sm},
  inline: {alignSelf: 'center', justifyContent: 'flex-end'},
});
