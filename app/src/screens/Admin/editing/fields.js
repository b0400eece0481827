import {ChipsField} from '../../../components/form/ChipsField';
import {FormField} from '../../../components/form/FormField';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {Row} from '../../../components/Row';
import {useLocale} from '../../../i18n/useLocale';

/** One of a fixed set of `values`, each named by the string at `titleKey`. */
export function ChoiceField({values, titleKey, ...field}) {
  const {t} = useLocale();
  const options = values.map(value => ({
    value,
    title: t(`${titleKey}.${value}`),
  }));
  return <FormField as={ChipsField} options={options} {...field} />;
}

export function SwitchField({label, hint, value, onChange, error}) {
  return (
    <FieldFrame error={error}>
      <Row
        role="switch"
        title={label}
        subtitle={hint}
        checked={value}
        onPress={() => onChange(!value)}
      />
    </FieldFrame>
  );
}

/** The same text in English and in Arabic, as `name` and `nameAr` are. */
export function BilingualFields({name, label, optional, ...field}) {
  const {t} = useLocale();
  return (
    <>
      <FormField name={name} label={label} optional={optional} {...field} />
      <FormField
        name={`${name}Ar`}
        label={t('admin.inArabic', {label})}
        optional
        {...field}
      />
    </>
  );
}
