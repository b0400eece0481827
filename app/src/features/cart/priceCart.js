import {orderTotals, priceLine} from '@fragrance-shop/rules';

/** A cart line as the server takes it. */
export const itemOf = ({type, refId, scent, sampleIds, sizeMl, qty}) => ({
  type,
  refId,
  scent,
  sampleIds,
  sizeMl,
  qty,
});

export const namesLine = refusal =>
  Boolean(refusal?.field?.startsWith('items.'));

const totalsOf = (entries, terms) =>
  orderTotals({...terms, lines: entries.filter(entry => !entry.problem)});

/**
 * Prices the cart at once from the saved catalogue, or from the lines' own prices without one.
 * The server's `quote` or `refusal`, when there is one, has the last word.
 */
export function priceCart({lines, catalogue, quote, refusal, ...terms}) {
  const onPhone = lines.map(line => ({
    line,
    qty: line.qty,
    unitPriceEGP: line.unitPriceEGP,
    ...(catalogue && priceLine(line, catalogue)),
  }));
  const entries = onPhone.map((entry, index) => {
    if (namesLine(refusal)) {
      const isRefused = refusal.field.split('.')[1] === String(index);
      return isRefused ? {...entry, problem: refusal} : entry;
    }
    return quote
      ? {...entry, unitPriceEGP: quote.items[index].unitPriceEGP, problem: null}
      : entry;
  });
  const totals = quote ?? totalsOf(entries, terms);
  return {
    entries,
    totals,
    isPhoneStale: totals.total !== totalsOf(onPhone, terms).total,
  };
}

export const isRepriced = ({line, unitPriceEGP, problem}) =>
  !problem && unitPriceEGP !== line.unitPriceEGP;
