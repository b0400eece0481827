import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Row} from '../../components/Row';
import {Sheet} from '../../components/Sheet';
import {useSupport} from '../../features/support/useSupport';
import {LANGUAGES} from '../../i18n/i18n';
import {useLocale} from '../../i18n/useLocale';
import {preferencesChanged} from '../../store/preferences';

/** The rows that guests have too. */
export function GeneralRows() {
  const {t, language} = useLocale();
  const dispatch = useDispatch();
  const openSupport = useSupport();
  const [choosing, setChoosing] = useState(false);
  const title = t('account.language');

  function choose(chosen) {
    setChoosing(false);
    dispatch(preferencesChanged({language: chosen}));
  }

  return (
    <View>
      <Row
        icon="translate"
        title={title}
        detail={t(`account.languages.${language}`)}
        onPress={() => setChoosing(true)}
      />
      <Row
        icon="whatsapp"
        title={t('common.support')}
        onPress={() => openSupport()}
      />
      <Sheet
        visible={choosing}
        title={title}
        onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label={title}>
          {LANGUAGES.map(each => (
            <Row
              key={each}
              role="radio"
              title={t(`account.languages.${each}`)}
              checked={each === language}
              onPress={() => choose(each)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
