// Node and Chromium have these and the phone's engine does not, so only lint can catch them.
const message = 'Hermes does not have this.';

export const hermesGaps = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'Iterator'].map(name => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    {property: 'toSorted', message},
    {property: 'groupBy', message},
    {object: 'Array', property: 'fromAsync', message},
    ...['ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
      object: 'Intl',
      property,
      message,
    })),
  ],
};
