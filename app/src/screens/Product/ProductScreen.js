import {useSelector} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {useLocale} from '../../i18n/useLocale';
import {
  getProduct,
  useCatalogue,
  useCatalogueRead,
} from '../../queries/catalogue';
import {useRead} from '../../queries/useRead';
import {openTab} from '../../services/navigator';
import {selectRepliesRestored} from '../../store/replies';
import {ProductPage} from './ProductPage';
import {ProductSkeleton} from './ProductSkeleton';

const NO_SUCH_PRODUCT = [400, 404];

/** From the saved catalogue at once, which refreshes behind it; else fetched alone. */
function useProductRead(id) {
  useCatalogueRead();
  const listed = useCatalogue().productsById.get(id);
  const isRestored = useSelector(selectRepliesRestored);
  const alone = useRead(getProduct, id, {skip: Boolean(listed) || !isRestored});
  return listed ? {data: listed} : alone;
}

export function ProductScreen({route}) {
  const {t} = useLocale();
  const read = useProductRead(route.params.id);
  if (NO_SUCH_PRODUCT.includes(read.error?.status)) {
    return (
      <EmptyState
        icon="spray"
        title={t('product.missing')}
        text={t('product.missingText')}
        actionTitle={t('product.browse')}
        onAction={() => openTab('Catalogue')}
      />
    );
  }
  return (
    <Loaded read={read} skeleton={<ProductSkeleton />}>
      {product => <ProductPage key={product.id} product={product} />}
    </Loaded>
  );
}
