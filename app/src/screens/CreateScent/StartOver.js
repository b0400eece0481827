import {useState} from 'react';
import {Keyboard} from 'react-native';
import {IconButton} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useLocale} from '../../i18n/useLocale';

export function StartOver({isStarted, isEditing, onConfirm}) {
  const {t} = useLocale();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      {isStarted ? (
        <IconButton
          icon="trash-can-outline"
          size={22}
          color="teal"
          label={t('create.startOver.action')}
          onPress={() => {
            Keyboard.dismiss();
            setIsAsking(true);
          }}
        />
      ) : null}
      <ConfirmSheet
        visible={isAsking}
        title={t('create.startOver.title')}
        text={t(`create.startOver.${isEditing ? 'editText' : 'text'}`)}
        confirmTitle={t('create.startOver.confirm')}
        keepTitle={t('create.startOver.keep')}
        onConfirm={onConfirm}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
