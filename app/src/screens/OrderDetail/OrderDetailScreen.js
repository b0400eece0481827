export const OrderDetailScreen = () => null;
