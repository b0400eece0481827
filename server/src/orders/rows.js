const ERASED_ADDRESS = {
  recipient: '',
  phone: '',
  city: '',
  street: '',
  notes: null,
  erased: true,
};

const withScentName = (line, name) =>
  line.scent ? {...line, name, scent: {...line.scent, name}} : line;

/** Scent names are the customer's own words, so they are stored apart from the lines and can be erased. */
export const toLineColumns = lines => ({
  items: JSON.stringify(lines.map(line => withScentName(line, null))),
  scentNames: JSON.stringify(lines.map(line => line.scent?.name)),
});

export function toOrder(row) {
  const scentNames = JSON.parse(row.scentNames ?? '[]');
  return {
    id: row.id,
    number: row.number,
    userId: row.userId,
    items: JSON.parse(row.items).map((line, index) =>
      withScentName(line, scentNames[index] ?? null),
    ),
    subtotal: row.subtotal,
    deliveryFee: row.deliveryFee,
    pointsUsed: row.pointsUsed,
    discount: row.discount,
    total: row.total,
    addressSnapshot: row.address
      ? JSON.parse(row.address)
      : {...ERASED_ADDRESS, governorate: row.governorate},
    payment: 'cod',
    status: row.status,
    history: JSON.parse(row.history),
    subscriptionId: row.subscriptionId,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}
