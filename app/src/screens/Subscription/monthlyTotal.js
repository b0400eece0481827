/** The plan's price with today's delivery fee to `address`, in words. */
export function monthlyTotalText({priceEGP, address, settings}, {t, money}) {
  const feeEGP = settings.deliveryFeesEGP[address.governorate];
  return t('subscription.total', {
    total: money(priceEGP + feeEGP),
    fee: money(feeEGP),
  });
}
