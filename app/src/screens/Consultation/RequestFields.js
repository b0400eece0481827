import {FAMILIES, LIMITS, OCCASIONS, SLOTS} from '@fragrance-shop/rules';
import {ChipsField} from '../../components/form/ChipsField';
import {FormField} from '../../components/form/FormField';
import {useLocale} from '../../i18n/useLocale';

export const requestDefaults = user => ({
  family: '',
  occasions: [],
  notesToAvoid: '',
  slot: '',
  phone: user.phone ?? '',
});

export function RequestFields({form}) {
  const {t} = useLocale();
  const options = (values, key) =>
    values.map(value => ({value, title: t(`${key}.${value}`)}));
  return (
    <>
      <FormField
        form={form}
        name="family"
        as={ChipsField}
        label={t('consultation.family')}
        options={[
          ...options(FAMILIES, 'common.family'),
          {value: '', title: t('consultation.anyFamily')},
        ]}
      />
      <FormField
        form={form}
        name="occasions"
        as={ChipsField}
        label={t('consultation.occasions')}
        hint={t('consultation.occasionsHint')}
        options={options(OCCASIONS, 'consultation.occasion')}
      />
      <FormField
        form={form}
        name="notesToAvoid"
        label={t('consultation.notesToAvoid')}
        hint={t('consultation.notesToAvoidHint')}
        optional
        multiline
        countTo={LIMITS.shortTextLength}
      />
      <FormField
        form={form}
        name="slot"
        as={ChipsField}
        label={t('consultation.slotLabel')}
        options={options(SLOTS, 'consultation.slot')}
      />
      <FormField
        form={form}
        name="phone"
        kind="phone"
        label={t('consultation.phone')}
      />
    </>
  );
}
