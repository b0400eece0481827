import {useCatalogueRead} from '../queries/catalogue';
import {useAccountWatch} from './account/useAccountWatch';
import {useOrderReplay} from './cart/useOrderReplay';
import {useFavouritesSync} from './favourites/useFavouritesSync';
import {useOrderWatch} from './orders/useOrderWatch';
import {useConnectionWatch} from './useConnectionWatch';

/** What goes on whichever screen is open. */
export function BackgroundWork() {
  useConnectionWatch();
  useCatalogueRead();
  useAccountWatch();
  useFavouritesSync();
  useOrderReplay();
  useOrderWatch();
  return null;
}
