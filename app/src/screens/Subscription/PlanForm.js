import {FAMILIES, LIMITS, subscriptionSchema} from '@fragrance-shop/rules';
import {useWatch} from 'react-hook-form';
import {Button} from '../../components/Button';
import {ChipsField} from '../../components/form/ChipsField';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {CheckFieldsHint, FormField} from '../../components/form/FormField';
import {SelectField} from '../../components/form/SelectField';
import {useShopForm} from '../../components/form/useShopForm';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {AddressChoice} from './AddressChoice';
import {monthlyTotalText} from './monthlyTotal';

const {min, max} = LIMITS.deliveryDay;
const DAYS = Array.from({length: max - min + 1}, (_, index) => min + index);

/** Starts a subscription or, given the `running` one, changes its choices. */
export function PlanForm({plan, running, service, header, onClose}) {
  const locale = useLocale();
  const {t, errorText} = locale;
  const {addresses} = plan;
  const form = useShopForm(subscriptionSchema, {
    families: running?.families ?? [],
    deliveryDay: running?.deliveryDay ?? '',
    addressId: running?.addressId ?? addresses[0]?.id ?? '',
  });
  const chosenId = useWatch({control: form.control, name: 'addressId'});
  const address = addresses.find(({id}) => id === chosenId);

  const submit = form.submit(async ({families, deliveryDay, addressId}) => {
    try {
      await service.start(families, deliveryDay, addressId);
    } catch (failure) {
      showToast(errorText(failure));
      throw failure;
    }
    showToast(t(`subscription.done.${running ? 'change' : 'start'}`));
    onClose();
  });

  return (
    <Screen
      footer={
        <>
          <CheckFieldsHint form={form} />
          {address ? (
            <Text variant="small" color="secondary" center>
              {monthlyTotalText({...plan, address}, locale)}
            </Text>
          ) : null}
          <Button
            title={t(`subscription.${running ? 'saveChanges' : 'start'}`)}
            busy={form.busy}
            onPress={submit}
          />
        </>
      }>
      {header}
      <FormField
        form={form}
        name="families"
        as={ChipsField}
        label={t('subscription.families')}
        hint={t('subscription.familiesHint')}
        options={FAMILIES.map(value => ({
          value,
          title: t(`common.family.${value}`),
        }))}
      />
      <FormField
        form={form}
        name="deliveryDay"
        as={SelectField}
        label={t('subscription.day')}
        hint={t('subscription.dayHint')}
        options={DAYS.map(day => ({
          value: day,
          title: t('subscription.dayOfMonth', {day}),
        }))}
      />
      <FormField
        form={form}
        name="addressId"
        as={AddressChoice}
        addresses={addresses}
      />
      {running ? (
        <Button
          kind="outline"
          title={t('subscription.discard')}
          onPress={onClose}
        />
      ) : null}
      <DiscardGuard when={form.formState.isDirty} />
    </Screen>
  );
}
