import {GOVERNORATES} from '@fragrance-shop/rules';

/** For a SelectField. Both functions take what `useLocale` returns. */
export const governorateOptions = ({nameOf}) =>
  GOVERNORATES.map(each => ({value: each.code, title: nameOf(each)}));

/** Street, city and governorate on one line. A deleted account's order keeps only the last. */
export function placeText({street, city, governorate}, {t, nameOf, isolate}) {
  const region = nameOf(GOVERNORATES.find(({code}) => code === governorate));
  return [street, city, region]
    .filter(Boolean)
    .map(isolate)
    .join(t('common.list.comma'));
}
