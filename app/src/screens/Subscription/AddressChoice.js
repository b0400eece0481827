import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {FieldFrame} from '../../components/form/FieldFrame';
import {Row} from '../../components/Row';
import {placeText} from '../../features/addresses/addressText';
import {useLocale} from '../../i18n/useLocale';

/** One of the saved `addresses`. One that is added from here is chosen when it arrives. */
export function AddressChoice({addresses, value, onChange, error}) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useNavigation();
  const label = t('subscription.address');

  const known = useRef(addresses);
  useEffect(() => {
    const added = addresses.find(
      ({id}) => !known.current.some(each => each.id === id),
    );
    known.current = addresses;
    if (added) {
      onChange(added.id);
    }
  }, [addresses, onChange]);

  return (
    <FieldFrame label={label} error={error}>
      {addresses.length ? (
        <View role="radiogroup" aria-label={label}>
          {addresses.map(address => (
            <Row
              key={address.id}
              role="radio"
              title={locale.isolate(address.recipient)}
              subtitle={placeText(address, locale)}
              checked={address.id === value}
              onPress={() => onChange(address.id)}
            />
          ))}
        </View>
      ) : null}
      <LinkButton
        icon="plus"
        title={t('account.addresses.add')}
        onPress={() => navigation.navigate('AddressEditor')}
      />
    </FieldFrame>
  );
}
