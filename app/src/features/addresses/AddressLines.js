import {View} from 'react-native';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {placeText} from './addressText';

export function AddressLines({address}) {
  const locale = useLocale();
  const {recipient, phone, notes} = address;
  return (
    <View>
      {recipient ? (
        <Text variant="heading" ownWords>
          {recipient}
        </Text>
      ) : null}
      <Text color="prose">{placeText(address, locale)}</Text>
      {phone ? <Text color="prose">{locale.ltr(phone)}</Text> : null}
      {notes ? (
        <Text color="muted" ownWords>
          {notes}
        </Text>
      ) : null}
    </View>
  );
}
