import {LAYERS} from '@fragrance-shop/rules';

/** The pyramid in words, for a screen reader. */
export function describeLayers(layers, {t, list, nameOf}) {
  const sentences = LAYERS.map(layer =>
    layers[layer].length > 0
      ? t(`pyramid.holds.${layer}`, {notes: list(layers[layer].map(nameOf))})
      : t(`pyramid.isEmpty.${layer}`),
  );
  return [t('pyramid.name'), ...sentences].join(' ');
}
