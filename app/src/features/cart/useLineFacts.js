import {mixLayers, mixVolumesMl, recipeLayers} from '@fragrance-shop/rules';
import {useMemo} from 'react';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue} from '../../queries/catalogue';

function factsOf(line, {productsById, notesById}, unknown) {
  const {type, refId, scent, sampleIds, sizeMl} = line;
  const named = id => productsById.get(id) ?? line.names?.[id] ?? unknown;
  if (type === 'product') {
    const {name, nameAr, photoKeys} = named(refId);
    return {name, nameAr, photoKey: photoKeys?.[0]};
  }
  if (type === 'discoveryBox') {
    return {samples: sampleIds.map(named)};
  }
  if (type === 'custom') {
    return {name: scent.name, notes: recipeLayers(scent.noteIds, notesById)};
  }
  const halves = [scent.mixA, scent.mixB].map(named);
  const volumes = mixVolumesMl(sizeMl, scent.ratioA);
  return {
    name: scent.name,
    parts: halves.map(({name, nameAr}, at) => ({
      name,
      nameAr,
      ml: volumes[at],
    })),
    mergedNotes: halves.every(half => half.topNotes)
      ? mixLayers(...halves, scent.ratioA, notesById)
      : undefined,
  };
}

/** Fills a cart line in from the catalogue, to the shape of an order's line. */
export function useLineFacts(line) {
  const {t} = useLocale();
  const catalogue = useCatalogue();
  return useMemo(
    () => ({
      ...line,
      ...factsOf(line, catalogue, {name: t('common.screen.Product')}),
    }),
    [line, catalogue, t],
  );
}
