import {useDispatch} from 'react-redux';
import {LinkButton} from '../../components/Button';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {favouriteAdded, favouriteRemoved} from '../../store/favourites';

export function RemoveButton({id, name, style}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  return (
    <LinkButton
      icon="heart-remove-outline"
      title={t('common.remove')}
      label={t('favourites.remove', {name})}
      style={style}
      onPress={() => {
        dispatch(favouriteRemoved(id));
        showToast(t('favourites.removed'), {
          title: t('common.undo'),
          onPress: () => dispatch(favouriteAdded(id)),
        });
      }}
    />
  );
}
