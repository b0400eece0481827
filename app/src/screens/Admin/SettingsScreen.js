import {GOVERNORATES, settingsSchema} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {FormField} from '../../components/form/FormField';
import {useShopForm} from '../../components/form/useShopForm';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {useLocale} from '../../i18n/useLocale';
import {getSettingsToEdit, saveSettings} from '../../queries/admin';
import {useRead} from '../../queries/useRead';
import {space} from '../../theme';
import {Editor} from './editing/Editor';
import {SizesField} from './editing/SizesField';

function SettingsForm({settings}) {
  const {t, nameOf} = useLocale();
  const form = useShopForm(settingsSchema, settings);
  const [save] = saveSettings.useMutation();
  const field = name => ({
    form,
    name,
    kind: 'number',
    label: t(`admin.settings.${name}`),
  });
  const hinted = name => ({
    ...field(name),
    hint: t(`admin.settings.${name}Hint`),
  });
  return (
    <Editor form={form} save={save}>
      <FormField {...hinted('whatsappNumber')} kind="phone" />
      <FormField {...field('samplePriceEGP')} />
      <Section title={t('admin.settings.customScents')}>
        <SizesField form={form} name="customScentSizes" />
      </Section>
      <Section title={t('common.screen.Subscription')}>
        <FormField {...hinted('subscriptionPriceEGP')} />
        <FormField {...field('subscriptionSizeMl')} />
        <FormField {...hinted('subscriptionCeilingEGP')} />
      </Section>
      <Section title={t('admin.settings.delivery')}>
        <View style={styles.fees}>
          {GOVERNORATES.map(governorate => (
            <FormField
              key={governorate.code}
              form={form}
              name={`deliveryFeesEGP.${governorate.code}`}
              kind="number"
              label={nameOf(governorate)}
              style={styles.fee}
            />
          ))}
        </View>
      </Section>
    </Editor>
  );
}

export function SettingsScreen() {
  return (
    <Loaded read={useRead(getSettingsToEdit)}>
      {settings => <SettingsForm settings={settings} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  fees: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  fee: {width: '48%'},
});
