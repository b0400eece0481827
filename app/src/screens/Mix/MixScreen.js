import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogueRead} from '../../queries/catalogue';
import {MixForm} from './MixForm';

export function MixScreen({navigation}) {
  const {t} = useLocale();
  const read = useCatalogueRead();
  return (
    <Loaded read={read}>
      {catalogue =>
        catalogue.products.length >= 2 ? (
          <MixForm catalogue={catalogue} />
        ) : (
          <EmptyState
            icon="set-center"
            title={t('mix.none')}
            text={t('mix.noneText')}
            actionTitle={t('common.screen.CreateScent')}
            onAction={() => navigation.replace('CreateScent')}
          />
        )
      }
    </Loaded>
  );
}
