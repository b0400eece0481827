import {LIMITS} from '@fragrance-shop/rules';
import {useFieldArray} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {IconButton, LinkButton} from '../../../components/Button';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {FormField} from '../../../components/form/FormField';
import {useLocale} from '../../../i18n/useLocale';
import {space} from '../../../theme';

export const BLANK_SIZE = {ml: '', priceEGP: ''};

export function SizesField({form, name}) {
  const {t, errorText} = useLocale();
  const {fields, append, remove} = useFieldArray({control: form.control, name});
  const errors = form.formState.errors[name];
  const code = errors?.root?.message ?? errors?.message;
  return (
    <FieldFrame error={code ? errorText({code}) : undefined}>
      {fields.map(({id}, index) => (
        <View key={id} style={styles.size}>
          {['ml', 'priceEGP'].map(part => (
            <FormField
              key={part}
              form={form}
              name={`${name}.${index}.${part}`}
              kind="number"
              label={t(`admin.sizes.${part}`, {position: index + 1})}
              style={styles.part}
            />
          ))}
          <IconButton
            icon="trash-can-outline"
            label={t('admin.sizes.remove', {position: index + 1})}
            disabled={fields.length === LIMITS.sizes.min}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </View>
      ))}
      {fields.length < LIMITS.sizes.max ? (
        <LinkButton
          icon="plus"
          title={t('admin.sizes.add')}
          onPress={() => append(BLANK_SIZE)}
        />
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  size: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  part: {flex: 1},
  remove: {marginTop: 28, marginHorizontal: -space.sm},
});
