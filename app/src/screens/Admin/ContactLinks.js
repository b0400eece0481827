import {Linking, StyleSheet, View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {openWhatsApp} from '../../services/whatsApp';
import {space} from '../../theme';

export function ContactLinks({phone, message}) {
  const {t, ltr} = useLocale();
  const showNumber = () =>
    showToast(t('admin.contactFailed', {phone: ltr(phone)}));
  return (
    <View style={styles.links}>
      <LinkButton
        icon="phone-outline"
        title={t('admin.call')}
        onPress={() => Linking.openURL(`tel:${phone}`).catch(showNumber)}
      />
      <LinkButton
        icon="whatsapp"
        title={t('admin.whatsApp')}
        onPress={async () =>
          (await openWhatsApp(phone, message)) || showNumber()
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', gap: space.xl},
});
