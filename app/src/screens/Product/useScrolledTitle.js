import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';
import {useLocale} from '../../i18n/useLocale';

const NAME_BELOW_PHOTO = 56;

/** Shows the name in the header once the page's own has scrolled away. Returns the scroll handler. */
export function useScrolledTitle(product, photoHeight) {
  const navigation = useNavigation();
  const title = useLocale().nameOf(product);
  const [isScrolled, setScrolled] = useState(false);
  useLayoutEffect(() => {
    // Setting options redraws the whole stack, so the first draw goes without it.
    if (!isScrolled) {
      return undefined;
    }
    navigation.setOptions({headerTitle: title});
    return () => navigation.setOptions({headerTitle: ''});
  }, [navigation, title, isScrolled]);
  return ({nativeEvent}) =>
    setScrolled(nativeEvent.contentOffset.y > photoHeight + NAME_BELOW_PHOTO);
}
