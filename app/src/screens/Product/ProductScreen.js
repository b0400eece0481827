import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {useLocale} from '../../i18n/useLocale';
import {getProduct, useCatalogue} from '../../queries/catalogue';
import {useRead} from '../../queries/useRead';
import {openTab} from '../../services/navigator';
import {ProductPage} from './ProductPage';
import {ProductSkeleton} from './ProductSkeleton';

export function ProductScreen({route}) {
  const {t} = useLocale();
  const {id} = route.params;
  const listed = useCatalogue().productsById.get(id);
  // A link can name a product that is retired, or newer than the saved catalogue.
  const unlisted = useRead(getProduct, id, {skip: Boolean(listed)});

  if (!listed && unlisted.error?.status === 404) {
    return (
      <EmptyState
        icon="magnify"
        title={t('product.notFound')}
        actionTitle={t('product.browse')}
        onAction={() => openTab('Catalogue')}
      />
    );
  }
  return (
    <Loaded
      read={listed ? {data: listed} : unlisted}
      skeleton={<ProductSkeleton />}>
      {product => <ProductPage key={product.id} product={product} />}
    </Loaded>
  );
}
